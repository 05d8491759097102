import { formatTimestamp } from '@/lib/domain/time/time-format';
import type { Timestamp } from '@/lib/domain/time/timestamp';
import {
  type ReportDocument,
  type ReportLine,
  type ReportSection,
  SIMULATION_BANNER,
} from '@/lib/reports/report-model';
import { formatReportLine, formatSectionTitle } from '@/lib/reports/report-text';

import { MODEL_LABELS, type SavedPrinter } from '../printer';
import { COLUMN_COUNT, wrapText } from './wrap-text';

const REPORT_END_LINE = 'End of report';
const TEST_PAGE_END_LINE = 'End of test page';

const DEFAULT_INDENT = 2;
const MAX_TIME_INDENT = 'HH:mm:ss '.length;
const HEAVY_RULE = '='.repeat(COLUMN_COUNT);
const LIGHT_RULE = '-'.repeat(COLUMN_COUNT);
const COLUMN_RULER = [
  '         1         2         3         4'.padEnd(COLUMN_COUNT - 1) + '|',
  '1234567890'.repeat(5).slice(0, COLUMN_COUNT),
];

function centerText(text: string): string {
  return ' '.repeat(Math.floor((COLUMN_COUNT - text.length) / 2)) + text;
}

function layOutHeader(title: string, headerLines: string[]): string[] {
  const lines = [`SceneStamp: ${title}`, ...headerLines];
  return [HEAVY_RULE, ...lines.flatMap((line) => wrapText(line, DEFAULT_INDENT)), HEAVY_RULE];
}

/** Continuation lines clear the clock time, so that times form a column. */
function getHangingIndent({ label }: ReportLine, layout: ReportSection['layout']): number {
  return layout === 'times' && label ? Math.min(label.length + 1, MAX_TIME_INDENT) : DEFAULT_INDENT;
}

function layOutSection(section: ReportSection): string[] {
  const { layout, lines } = section;
  return [
    '',
    ...wrapText(formatSectionTitle(section)),
    LIGHT_RULE,
    ...lines.flatMap((line) =>
      wrapText(formatReportLine(line, layout), getHangingIndent(line, layout)),
    ),
  ];
}

/** The last line is always `REPORT_END_LINE`, so that a reader can tell a truncated printout. */
export function layOutReport(document: ReportDocument): string[] {
  const banner = document.isSimulation ? [centerText(`*** ${SIMULATION_BANNER} ***`)] : [];
  return [
    ...banner,
    ...layOutHeader(document.title, document.headerLines),
    ...document.sections.flatMap(layOutSection),
    '',
    HEAVY_RULE,
    ...banner,
    centerText(REPORT_END_LINE),
  ];
}

export function layOutTestPage({ name, model }: SavedPrinter, now: Timestamp): string[] {
  const printedAt = formatTimestamp(now, 'EEEE d MMMM yyyy, HH:mm');
  return [
    ...layOutHeader('Test page', [`Name: ${name}`, `Model: ${MODEL_LABELS[model]}`, printedAt]),
    '',
    ...wrapText(`The ruler should show all ${COLUMN_COUNT} columns on one line, ending in 8.`),
    '',
    ...COLUMN_RULER,
    '',
    ...wrapText('Symbols: 50 µg, 1½, SpO₂ ≥ 94%, 38.5 °C, ×3'),
    '',
    HEAVY_RULE,
    centerText(TEST_PAGE_END_LINE),
  ];
}
