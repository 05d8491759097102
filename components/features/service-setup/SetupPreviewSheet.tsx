import { Fragment, type ReactElement, useState } from 'react';

import { Card } from '@/components/primitives/display/Card';
import { SectionLabel } from '@/components/primitives/display/SectionLabel';
import { Text } from '@/components/primitives/display/Text';
import { Notice } from '@/components/primitives/feedback/Notice';
import { SheetLayout } from '@/components/primitives/feedback/SheetLayout';
import { Button } from '@/components/primitives/form/Button';
import { useStores } from '@/hooks/use-app';
import { useConfirmation } from '@/hooks/use-confirmation';
import { useActiveJobId } from '@/hooks/use-job';
import { useSheet } from '@/hooks/use-sheet';
import { applyServiceSetup, type ServiceSetup } from '@/lib/domain/settings/service-setup';
import { describeSettingsChanges } from '@/lib/domain/settings/settings-changes';

import { formatSetupDate } from './setup-text';

export function SetupPreviewSheet({ setup }: { setup: ServiceSetup }): ReactElement {
  const { settings } = useStores();
  const { closeSheet } = useSheet();
  const showConfirmation = useConfirmation();
  // A job can start from the watch while this is open.
  const isJobActive = useActiveJobId() !== null;
  const [hasFailed, setHasFailed] = useState(false);
  const [{ data: current }] = useState(settings.getState);
  const sections = describeSettingsChanges(current, applyServiceSetup(current, setup));
  const isOlder = setup.date < (current.serviceSetup?.date ?? '');

  async function importSetup(): Promise<void> {
    if (!(await settings.commit((data) => applyServiceSetup(data, setup))))
      return setHasFailed(true);
    closeSheet();
    showConfirmation('Setup imported');
  }

  return (
    <SheetLayout
      title={setup.name}
      subtitle={`${formatSetupDate(setup.date)} · what will change`}
      icon="account-group"
      footer={
        <>
          {hasFailed && (
            <Notice
              tone="danger"
              title="Nothing was changed"
              message="The setup could not be saved. This device’s storage may be full."
            />
          )}
          {isJobActive && (
            <Notice tone="warning" icon="lock-outline" title="Import when the job has ended" />
          )}
          <Button
            label="Import"
            icon="check"
            variant="primary"
            isDisabled={isJobActive}
            onPress={() => void importSetup()}
          />
        </>
      }
    >
      {isOlder && <Notice tone="warning" title="This is older than the setup last imported" />}
      {sections.length === 0 && (
        <Notice tone="success" icon="check-circle" title="This device already matches it" />
      )}
      {sections.map(({ title, lines }) => (
        <Fragment key={title}>
          <SectionLabel>{title}</SectionLabel>
          <Card className="gap-2 px-3 py-2.5">
            {lines.map((line, index) => (
              <Text key={index} maxFontSizeMultiplier={1.5}>
                {line}
              </Text>
            ))}
          </Card>
        </Fragment>
      ))}
      <Text color="muted" className="px-1 text-sm">
        Your jobs, call sign, printers and personal settings stay as they are.
      </Text>
    </SheetLayout>
  );
}
