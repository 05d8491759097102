import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/primitives/display/Card';
import { IconTile } from '@/components/primitives/display/IconTile';
import { PageIntro } from '@/components/primitives/display/PageIntro';
import { SectionLabel } from '@/components/primitives/display/SectionLabel';
import { Text } from '@/components/primitives/display/Text';
import { Notice } from '@/components/primitives/feedback/Notice';
import { Button } from '@/components/primitives/form/Button';
import { ActionBar } from '@/components/primitives/layout/ActionBar';
import { ScrollColumn } from '@/components/primitives/layout/ScrollColumn';
import { useServices, useStores } from '@/hooks/use-app';
import { useGetNow } from '@/hooks/use-clock';
import { useErrorToast } from '@/hooks/use-error-toast';
import { useActiveJobId } from '@/hooks/use-job';
import { useSettings } from '@/hooks/use-settings';
import { useSheet } from '@/hooks/use-sheet';
import type { Settings } from '@/lib/domain/settings/settings';
import {
  formatAlertInterval,
  formatCatalogueSize,
  formatInductionDrugs,
  formatRequiredTimings,
} from '@/lib/domain/settings/settings-format';
import { formatCount } from '@/lib/domain/text/text-format';
import { formatIsoParts } from '@/lib/domain/time/time-format';
import { readSetupFile, serializeSetupFile } from '@/lib/validations/service-setup-file';

import { formatSetupDate } from './setup-text';
import { SetupPreviewSheet } from './SetupPreviewSheet';
import { ShareSetupSheet } from './ShareSetupSheet';

const CONTENTS: Record<string, (settings: Settings) => string> = {
  'Drugs and interventions': formatCatalogueSize,
  'Induction drugs': formatInductionDrugs,
  'Note headings and ATMIST mapping': ({ headings }) => formatCount(headings.length, 'heading'),
  'Required timings': formatRequiredTimings,
  'On-scene alert': formatAlertInterval,
};

export function ServiceSetupPage(): ReactElement {
  const settings = useSettings((current) => current);
  const { filePicking } = useServices();
  const { exportCache } = useStores();
  const { openSheet, closeSheet } = useSheet();
  const showError = useErrorToast();
  const getNow = useGetNow();
  const isJobActive = useActiveJobId() !== null;
  const [importError, setImportError] = useState<string | null>(null);
  const { serviceSetup } = settings;

  async function shareSetup(name: string): Promise<void> {
    const { date } = formatIsoParts(getNow());
    const bytes = new TextEncoder().encode(serializeSetupFile(settings, name, date));
    const file = await exportCache.writeFile(`${date}_service-setup.json`, (appendBytes) =>
      appendBytes(bytes),
    );
    closeSheet();
    await file.share('application/json');
  }

  async function previewFile(): Promise<void> {
    setImportError(null);
    const file = await filePicking.pickFile();
    if (!file) return;
    const result = await readSetupFile(file);
    if (result.setup) openSheet(<SetupPreviewSheet setup={result.setup} />);
    else setImportError(result.message);
  }

  function startSharing(name: string): void {
    shareSetup(name).catch(() =>
      showError('Could not share', 'Nothing was shared. This device’s storage may be full.'),
    );
  }

  function startImporting(): void {
    previewFile().catch(() =>
      setImportError('The file could not be read. Save it to this device, and try again.'),
    );
  }

  return (
    <>
      <ScrollColumn key={importError} className="pt-0">
        {importError && (
          <Notice
            tone="danger"
            icon="alert-circle"
            title="Nothing was imported"
            message={importError}
          />
        )}
        {isJobActive && (
          <Notice
            tone="warning"
            icon="lock-outline"
            title="Import when the job has ended"
            message="Buttons do not move during a job."
          />
        )}
        <PageIntro>
          Set up one device, share its file, and import it on the others, so that the whole team
          records with the same names and codes. It holds no jobs.
        </PageIntro>
        {serviceSetup && (
          <>
            <SectionLabel>Last imported</SectionLabel>
            <Card className="flex-row items-center gap-3 px-4 py-3">
              <IconTile name="account-group" tone="success" />
              <View className="flex-1">
                <Text className="font-semibold">{serviceSetup.name}</Text>
                <Text color="muted" className="text-sm">
                  {formatSetupDate(serviceSetup.date)}
                </Text>
              </View>
            </Card>
          </>
        )}
        <SectionLabel>What this device would share</SectionLabel>
        <Card className="gap-3 px-4 py-3">
          {Object.entries(CONTENTS).map(([title, getSummary]) => (
            <View key={title} accessible>
              <Text maxFontSizeMultiplier={1.7} className="font-semibold">
                {title}
              </Text>
              <Text color="muted" className="text-sm">
                {getSummary(settings)}
              </Text>
            </View>
          ))}
        </Card>
      </ScrollColumn>
      <ActionBar>
        <View className="flex-row gap-2">
          <Button
            label="Share setup"
            icon="share-variant"
            className="flex-1"
            onPress={() =>
              openSheet(
                <ShareSetupSheet initialName={serviceSetup?.name ?? ''} onSubmit={startSharing} />,
              )
            }
          />
          <Button
            label="Import file"
            icon="file-import-outline"
            variant="primary"
            isDisabled={isJobActive}
            className="flex-1"
            onPress={startImporting}
          />
        </View>
      </ActionBar>
    </>
  );
}
