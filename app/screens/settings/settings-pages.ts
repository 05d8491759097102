import type { ComponentType } from 'react';

import { AlertSettingsPage } from '@/components/features/alerts/AlertSettingsPage';
import { BackupPage } from '@/components/features/backup/BackupPage';
import { GuidePage } from '@/components/features/guide/GuidePage';
import { PrintersPage } from '@/components/features/printers/PrintersPage';
import { formatRetention } from '@/components/features/retention/retention-period';
import { RetentionPage } from '@/components/features/retention/RetentionPage';
import { ServiceSetupPage } from '@/components/features/service-setup/ServiceSetupPage';
import { formatLastSetup } from '@/components/features/service-setup/setup-text';
import { AtmistPage } from '@/components/features/settings/AtmistPage';
import { CataloguePage } from '@/components/features/settings/CataloguePage';
import { HeadingsPage } from '@/components/features/settings/HeadingsPage';
import { InductionDrugsPage } from '@/components/features/settings/InductionDrugsPage';
import { RequiredTimingsPage } from '@/components/features/settings/RequiredTimingsPage';
import { WatchSettingsPage } from '@/components/features/watch/WatchSettingsPage';
import type { IconName } from '@/components/primitives/display/Icon';
import type { Settings } from '@/lib/domain/settings/settings';
import {
  formatAlertInterval,
  formatCatalogueSize,
  formatInductionDrugs,
  formatRequiredTimings,
} from '@/lib/domain/settings/settings-format';
import { formatCount } from '@/lib/domain/text/text-format';
import type { SettingsPageName } from '@/lib/navigation/routes';

interface SettingsPage {
  title: string;
  icon: IconName;
  /** The subtitle of the page's row in the settings list. */
  getSummary: (settings: Settings) => string;
  Content: ComponentType;
}

export const SETTINGS_PAGES: Record<SettingsPageName, SettingsPage> = {
  alert: {
    title: 'On-scene alert',
    icon: 'bell-ring',
    getSummary: formatAlertInterval,
    Content: AlertSettingsPage,
  },
  requiredTimings: {
    title: 'Required timings',
    icon: 'timer-outline',
    getSummary: formatRequiredTimings,
    Content: RequiredTimingsPage,
  },
  headings: {
    title: 'Note headings',
    icon: 'note-text-outline',
    getSummary: ({ headings }) => formatCount(headings.length, 'heading'),
    Content: HeadingsPage,
  },
  atmist: {
    title: 'ATMIST mapping',
    icon: 'format-list-text',
    getSummary: ({ headings }) =>
      `${headings.filter(({ atmistSection }) => atmistSection).length} of ${headings.length} mapped`,
    Content: AtmistPage,
  },
  catalogue: {
    title: 'Drugs and interventions',
    icon: 'needle',
    getSummary: formatCatalogueSize,
    Content: CataloguePage,
  },
  induction: {
    title: 'Induction drugs',
    icon: 'sleep',
    getSummary: formatInductionDrugs,
    Content: InductionDrugsPage,
  },
  serviceSetup: {
    title: 'Service setup',
    icon: 'account-group',
    getSummary: formatLastSetup,
    Content: ServiceSetupPage,
  },
  printers: {
    title: 'Printers',
    icon: 'printer',
    getSummary: () => 'Set-up and shift check',
    Content: PrintersPage,
  },
  watch: {
    title: 'Watch',
    icon: 'watch',
    getSummary: () => 'Connection and drugs',
    Content: WatchSettingsPage,
  },
  backup: {
    title: 'Backup and import',
    icon: 'shield-lock-outline',
    getSummary: () => 'One encrypted file of your jobs',
    Content: BackupPage,
  },
  retention: {
    title: 'Retention',
    icon: 'calendar-remove-outline',
    getSummary: ({ retentionDays }) => formatRetention(retentionDays),
    Content: RetentionPage,
  },
  guide: {
    title: 'Guide',
    icon: 'book-open-variant',
    getSummary: () => 'Every screen, setting and figure',
    Content: GuidePage,
  },
};
