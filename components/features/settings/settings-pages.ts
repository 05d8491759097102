import type { ComponentType } from 'react';

import type { IconName } from '@/components/primitives/display/Icon';
import { formatCount, PHASE_LABELS } from '@/lib/domain/labels';
import type { Settings } from '@/lib/domain/settings';
import type { SettingsPageName } from '@/lib/navigation/routes';

import { AlertSettingsPage } from '../alerts/AlertSettingsPage';
import { GuidePage } from '../guide/GuidePage';
import { PrintersPage } from '../printers/PrintersPage';
import { WatchSettingsPage } from '../watch/WatchSettingsPage';
import { AtmistPage } from './AtmistPage';
import { CataloguePage } from './CataloguePage';
import { HeadingsPage } from './HeadingsPage';
import { RequiredTimingsPage } from './RequiredTimingsPage';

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
  guide: {
    title: 'Guide',
    icon: 'book-open-variant',
    getSummary: () => 'Every screen, setting and figure',
    Content: GuidePage,
  },
};
