import { getShownDrugs } from '../catalogue/catalogue-updates';
import { PHASE_LABELS } from '../job/labels';
import { formatCount } from '../text/text-format';
import type { Settings } from './settings';

export function formatAlertInterval({ alertMinutes }: Settings): string {
  return alertMinutes === 0 ? 'Off' : `Every ${formatCount(alertMinutes, 'minute')}`;
}

export function formatRequiredTimings({ requiredTimings }: Settings): string {
  return requiredTimings.map((phase) => PHASE_LABELS[phase]).join(', ') || 'None';
}

export function formatInductionDrugs({ drugs, inductionDrugCodes }: Settings): string {
  return (
    getShownDrugs(drugs, inductionDrugCodes)
      .map(({ label }) => label)
      .join(', ') || 'None'
  );
}

function countShown(items: { isHidden: boolean }[]): number {
  return items.filter(({ isHidden }) => !isHidden).length;
}

export function formatCatalogueSize({ drugs, interventions }: Settings): string {
  return `${formatCount(countShown(drugs), 'drug')}, ${formatCount(countShown(interventions), 'intervention')}`;
}
