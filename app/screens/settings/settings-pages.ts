import type { ComponentType } from 'react';

import { AlertSettingsPage } from '@/components/features/alerts/AlertSettingsPage';
import { BackupPage } from '@/components/features/backup/BackupPage';
import { GuidePage } from '@/components/features/guide/GuidePage';
import { PrintersPage } from '@/components/features/printers/PrintersPage';
import { formatRetention } from '@/components/features/retention/retention-period';
import { RetentionPage } from '@/components/features/retention/RetentionPage';
import { AtmistPage } from '@/components/features/settings/AtmistPage';
import { CataloguePage } from '@/components/features/settings/CataloguePage';
import { HeadingsPage } from '@/components/features/settings/HeadingsPage';
import {
  formatInductionDrugs,
  InductionDrugsPage,
} from '@/components/features/settings/InductionDrugsPage';
import { RequiredTimingsPage } from '@/components/features/settings/RequiredTimingsPage';
import { WatchSettingsPage } from '@/components/features/watch/WatchSettingsPage';
import type { IconName } from '@/components/primitives/display/Icon';
import { PHASE_LABELS } from '@/lib/domain/job/labels';
import type { Settings } from '@/lib/domain/settings/settings';
import { formatCount } from '@/lib/domain/text/text-format';
import type { SettingsPageName } from '@/lib/navigation/routes';

interface SettingsPage {
  title: string;
  icon: IconName;
  /** The subtitle of the page's row in the settings list. */
  getSummary: (settings: Settings) => string;
  Content: ComponentType;
}

function countVisible(items: { isHidden: boolean }[]): number {
  return items.filter(({ isHidden }) => !isHidden).length;
}

export const SETTINGS_PAGES: Record<SettingsPageName, SettingsPage> = {
  alert: {
    title: 'On-scene alert',
    icon: 'bell-ring',
    getSummary: ({ alertMinutes }) =>
      alertMinutes === 0 ? 'Off' : `Every ${formatCount(alertMinutes, 'minute')}`,
    Content: AlertSettingsPage,
  },
  requiredTimings: {
    title: 'Required timings',
    icon: 'timer-outline',
    getSummary: ({ requiredTimings }) =>
      requiredTimings.map((phase) => PHASE_LABELS[phase]).join(', ') || 'None',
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
    getSummary: ({ drugs, interventions }) =>
      `${formatCount(countVisible(drugs), 'drug')}, ${formatCount(countVisible(interventions), 'intervention')}`,
    Content: CataloguePage,
  },
  induction: {
    title: 'Induction drugs',
    icon: 'sleep',
    getSummary: formatInductionDrugs,
    Content: InductionDrugsPage,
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
