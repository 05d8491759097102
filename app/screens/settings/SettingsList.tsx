import type { ReactElement } from 'react';

import { CallSignRow } from '@/components/features/job/CallSignRow';
import { AppLockRow } from '@/components/features/lock/AppLockRow';
import { StorageNotice } from '@/components/features/storage/StorageNotice';
import { Card } from '@/components/primitives/display/Card';
import { ListRow } from '@/components/primitives/display/ListRow';
import { SectionLabel } from '@/components/primitives/display/SectionLabel';
import { Text } from '@/components/primitives/display/Text';
import { type Option, OptionGroup } from '@/components/primitives/form/OptionGroup';
import { SwitchRow } from '@/components/primitives/form/SwitchRow';
import { ScreenHeader } from '@/components/primitives/layout/ScreenHeader';
import { ScrollColumn } from '@/components/primitives/layout/ScrollColumn';
import { useSettings } from '@/hooks/use-settings';
import { useUpdateSettings } from '@/hooks/use-update-settings';
import type { Settings, Theme } from '@/lib/domain/settings/settings';
import type { SettingsPageName } from '@/lib/navigation/routes';
import packageJson from '@/package.json';

import { SETTINGS_PAGES } from './settings-pages';

const THEME_OPTIONS: Option<Theme>[] = [
  { value: 'system', label: 'System', icon: 'theme-light-dark' },
  { value: 'light', label: 'Light', icon: 'white-balance-sunny' },
  { value: 'dark', label: 'Dark', icon: 'weather-night' },
];

interface SettingsListProps {
  /** The page displayed beside the list, if any. */
  selectedPage: SettingsPageName | null;
  onOpen: (page: SettingsPageName) => void;
}

export function SettingsList({ selectedPage, onOpen }: SettingsListProps): ReactElement {
  const settings = useSettings((current) => current);
  const updateSettings = useUpdateSettings();

  function applyChanges(changes: Partial<Settings>): void {
    updateSettings((current) => ({ ...current, ...changes }));
  }

  function renderPageRow(page: SettingsPageName): ReactElement {
    const { title, icon, getSummary } = SETTINGS_PAGES[page];
    return (
      <ListRow
        title={title}
        subtitle={getSummary(settings)}
        icon={icon}
        className={page === selectedPage ? 'bg-neutral-fill' : undefined}
        onPress={() => onOpen(page)}
      />
    );
  }

  return (
    <>
      <ScreenHeader title="Settings" />
      <ScrollColumn className="pt-0">
        <StorageNotice />
        <SectionLabel>Appearance</SectionLabel>
        <OptionGroup
          label="Theme"
          options={THEME_OPTIONS}
          value={settings.theme}
          onSelect={(theme) => applyChanges({ theme })}
        />
        <SectionLabel>During a job</SectionLabel>
        <Card>
          <CallSignRow />
          <SwitchRow
            title="Keep screen awake"
            subtitle="While a job is running"
            icon="cellphone"
            isOn={settings.keepAwake}
            onChange={(keepAwake) => applyChanges({ keepAwake })}
          />
          {renderPageRow('alert')}
          <SwitchRow
            title="Confirmation prompts"
            subtitle="Before End job, TOR and clearing a phase"
            icon="check-circle-outline"
            isOn={settings.confirmations}
            onChange={(confirmations) => applyChanges({ confirmations })}
          />
          {renderPageRow('requiredTimings')}
        </Card>
        <SectionLabel>Notes and lists</SectionLabel>
        <Card>
          {renderPageRow('headings')}
          {renderPageRow('atmist')}
          {renderPageRow('catalogue')}
          {renderPageRow('induction')}
          {renderPageRow('serviceSetup')}
        </Card>
        <SectionLabel>Devices</SectionLabel>
        <Card>
          {renderPageRow('printers')}
          {renderPageRow('watch')}
        </Card>
        <SectionLabel>Your data</SectionLabel>
        <Card>
          {renderPageRow('backup')}
          {renderPageRow('retention')}
          <AppLockRow />
        </Card>
        <SectionLabel>Help</SectionLabel>
        <Card>{renderPageRow('guide')}</Card>
        <Text color="muted" className="py-3 text-center text-sm">
          {`SceneStamp ${packageJson.version}`}
        </Text>
      </ScrollColumn>
    </>
  );
}
