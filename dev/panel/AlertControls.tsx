import { format } from 'date-fns/format';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { SectionLabel } from '@/components/primitives/display/SectionLabel';
import { Text } from '@/components/primitives/display/Text';
import { type Option, OptionGroup } from '@/components/primitives/form/OptionGroup';
import type { AlertPermission } from '@/lib/services/alerts';

import type { DevServices } from '../dev-services';
import { type BrowserAlertService, isBrowserAlertService } from '../fakes/browser-alerts';

const PERMISSION_OPTIONS: Option<AlertPermission>[] = [
  { value: 'notAsked', label: 'Notifications not asked' },
  { value: 'granted', label: 'Notifications allowed' },
  { value: 'denied', label: 'Notifications denied' },
  { value: 'muted', label: 'Notifications muted' },
  { value: 'exactAlarmsOff', label: 'Exact alarms off' },
];

function BrowserAlertControls({ service }: { service: BrowserAlertService }): ReactElement {
  const { permission, plan } = useStore(service.system);
  const [firstAlert] = plan.alerts;
  return (
    <>
      <SectionLabel>Notifications</SectionLabel>
      <OptionGroup
        label="Notification permission"
        options={PERMISSION_OPTIONS}
        columnCount={2}
        value={permission}
        onSelect={service.setPermission}
      />
      <Text color="muted" className="text-sm">
        {firstAlert
          ? `${plan.alerts.length} scheduled, from ${format(firstAlert.epochMs, 'HH:mm:ss')}`
          : 'None scheduled'}
      </Text>
    </>
  );
}

/** Renders nothing on a phone, which uses real notifications. */
export function AlertControls({ services }: { services: DevServices }): ReactElement | null {
  const { alerts } = services;
  return isBrowserAlertService(alerts) ? <BrowserAlertControls service={alerts} /> : null;
}
