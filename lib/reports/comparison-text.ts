import { joinParts } from '@/lib/domain/text/text-format';

import { type Comparison, type ComparisonColumn, ORIGIN_LABELS } from './comparison';
import { SIMULATION_BANNER } from './report-model';

export function isSimulationComparison({ columns }: Comparison): boolean {
  return columns.every(({ isSimulation }) => isSimulation);
}

/** Returns, for example, `Arrest has no time in Team B`, or null if every job has the origin. */
export function formatMissingOrigins({ origin, columns }: Comparison): string | null {
  const headings = columns.filter(({ hasOrigin }) => !hasOrigin).map(({ heading }) => heading);
  return headings.length > 0
    ? `${ORIGIN_LABELS[origin]} has no time in ${headings.join('; ')}`
    : null;
}

function formatHeading({ heading, isSimulation }: ComparisonColumn): string {
  return joinParts([heading, isSimulation && '(simulation)'], ' ');
}

export function getComparisonTitle({ columns }: Comparison): string {
  const hasSimulation = columns.some(({ isSimulation }) => isSimulation);
  return joinParts([hasSimulation && 'SIMULATION', 'Job comparison'], ' - ');
}

/** Separates cells with bars, because messaging apps use a font in which columns do not align. */
export function formatComparisonText(comparison: Comparison): string {
  const { origin, columns, rows } = comparison;
  const header = [
    'SceneStamp: Job comparison',
    `Time from ${ORIGIN_LABELS[origin].toLowerCase()} to the first of each event`,
    formatMissingOrigins(comparison),
  ];
  const table = [
    columns.map(formatHeading).join(' | '),
    ...rows.map(({ label, cells }) => `${label}: ${cells.join(' | ')}`),
  ];
  const banner = isSimulationComparison(comparison) && SIMULATION_BANNER;
  return `${joinParts([banner, joinParts(header, '\n'), table.join('\n'), banner], '\n\n')}\n`;
}
