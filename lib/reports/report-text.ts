import { joinParts } from '@/lib/domain/text/text-format';

import {
  type ReportDocument,
  type ReportLine,
  type ReportSection,
  SIMULATION_BANNER,
} from './report-model';

const CONTINUATION_INDENT = '    ';

export function formatSectionTitle({ letter, title }: ReportSection): string {
  return joinParts([letter, title.toUpperCase()], ' - ');
}

/** Returns the line as plain text, with newlines where its text has them and before NEWS2 and details. */
export function formatReportLine(line: ReportLine, layout: ReportSection['layout']): string {
  const { label, heading, text, figure, remark, time, news2, details = [] } = line;
  const value = joinParts([heading && `${heading}:`, text, figure, remark && `(${remark})`], ' ');
  const body = joinParts([label, joinParts([value, time], ', ')], layout === 'fields' ? ': ' : ' ');
  return joinParts([body, news2?.text, ...details], '\n');
}

function formatSection(section: ReportSection): string {
  const lines = section.lines.map((line) =>
    formatReportLine(line, section.layout).replaceAll('\n', `\n${CONTINUATION_INDENT}`),
  );
  return [formatSectionTitle(section), ...lines].join('\n');
}

export function formatReportText(document: ReportDocument): string {
  const banner = document.isSimulation && SIMULATION_BANNER;
  const header = [`SceneStamp: ${document.title}`, ...document.headerLines].join('\n');
  return `${joinParts([banner, header, ...document.sections.map(formatSection), banner], '\n\n')}\n`;
}

/** The subject of a shared message, which may be all that its recipient sees at first. */
export function formatShareTitle({ title, isSimulation }: ReportDocument): string {
  return isSimulation ? `SIMULATION: ${title}` : title;
}
