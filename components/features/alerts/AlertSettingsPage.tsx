import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/primitives/display/Card';
import { ListRow } from '@/components/primitives/display/ListRow';
import { SectionLabel } from '@/components/primitives/display/SectionLabel';
import { Text } from '@/components/primitives/display/Text';
import { Button } from '@/components/primitives/form/Button';
import { type Option, OptionGroup } from '@/components/primitives/form/OptionGroup';
import { ActionBar } from '@/components/primitives/layout/ActionBar';
import { ScrollColumn } from '@/components/primitives/layout/ScrollColumn';
import { useServices } from '@/hooks/use-app';
import { useErrorToast } from '@/hooks/use-error-toast';
import { useActiveJobId } from '@/hooks/use-job';
import { useSettings } from '@/hooks/use-settings';
import { useSheet } from '@/hooks/use-sheet';
import { useUpdateSettings } from '@/hooks/use-update-settings';
import { ALERT_INTERVAL_RANGE } from '@/lib/validations/alert-interval-form';

import { AlertIntervalSheet } from './AlertIntervalSheet';
import { AlertStatusNotice } from './AlertStatusNotice';
import { NOTIFICATION_STATUS_TEXT } from './notification-status-text';
import { useNotificationStatus } from './use-notification-status';

const INTERVAL_OPTIONS: Option<number>[] = [0, 5, 10, 15, 20, 30].map((minutes) => ({
  value: minutes,
  label: minutes === 0 ? 'Off' : `${minutes} min`,
}));

export function AlertSettingsPage(): ReactElement {
  const intervalMinutes = useSettings(({ alertMinutes }) => alertMinutes);
  const updateSettings = useUpdateSettings();
  const isJobActive = useActiveJobId() !== null;
  const { status, resolveStatus } = useNotificationStatus();
  const { alerts } = useServices();
  const { openSheet } = useSheet();
  const showError = useErrorToast();

  const actionLabel = intervalMinutes > 0 && status && NOTIFICATION_STATUS_TEXT[status].actionLabel;
  // The system's permission prompt must never appear during a job.
  const isRequestDeferred = status === 'notAsked' && isJobActive;
  const isPreset = INTERVAL_OPTIONS.some(({ value }) => value === intervalMinutes);

  function saveInterval(alertMinutes: number): boolean {
    return updateSettings((settings) => ({ ...settings, alertMinutes }));
  }

  function playSound(): void {
    alerts
      .playSound()
      .catch(() => showError('The sound could not play', 'End any call and try again.'));
  }

  return (
    <View className="flex-1">
      <ScrollColumn>
        {status && (
          <AlertStatusNotice
            status={status}
            isOff={intervalMinutes === 0}
            isRequestDeferred={isRequestDeferred}
          />
        )}
        <SectionLabel>Interval</SectionLabel>
        <OptionGroup
          label="Alert interval"
          options={INTERVAL_OPTIONS}
          columnCount={3}
          value={intervalMinutes}
          onSelect={saveInterval}
        />
        <Card>
          <ListRow
            title="Other interval"
            subtitle={isPreset ? ALERT_INTERVAL_RANGE : `Every ${intervalMinutes} min`}
            icon={isPreset ? 'timer-edit-outline' : 'check-circle'}
            tone={isPreset ? 'neutral' : 'success'}
            onPress={() =>
              openSheet(
                <AlertIntervalSheet initialMinutes={intervalMinutes} onSave={saveInterval} />,
              )
            }
          />
        </Card>
        <Text color="muted" className="px-1 text-sm">
          Counts from on scene until leaving scene or hospital arrival. With SceneStamp on screen it
          plays at media volume, even in silent mode.
        </Text>
      </ScrollColumn>
      <ActionBar>
        <Button label="Play the sound" icon="volume-high" onPress={playSound} />
        {actionLabel && !isRequestDeferred ? (
          <Button label={actionLabel} variant="primary" onPress={() => void resolveStatus()} />
        ) : null}
      </ActionBar>
    </View>
  );
}
