import {
  addLabel,
  addStroke,
  type ChartCanvas,
  type ChartLabel,
  createLabel,
  drawDot,
  isOverlapping,
  LABEL_GAP,
  moveTo,
  truncateText,
} from './chart-canvas';
import type { ChartRow } from './chart-rows';
import { getExtent, getX, isInViewport, type TimeScale } from './time-scale';

export const TITLE_X = 10;
const DOT_SIZE = 10;
const BAR_HEIGHT = 8;
const ROW_GAP = 8;
/** A mark's own text takes at most this part of the chart's width. */
const MAX_MARK_TEXT_RATIO = 0.5;

interface Cluster {
  firstX: number;
  lastX: number;
  markCount: number;
  label: ChartLabel;
}

function createMarkLabel(canvas: ChartCanvas, text: string, x: number): ChartLabel {
  return createLabel(
    canvas,
    text,
    { x, top: canvas.height },
    { color: 'foreground', anchor: 'middle' },
  );
}

function mergeClusters(
  canvas: ChartCanvas,
  { firstX, ...first }: Cluster,
  { lastX, ...second }: Cluster,
): Cluster {
  const markCount = first.markCount + second.markCount;
  const label = createMarkLabel(canvas, `×${markCount}`, (firstX + lastX) / 2);
  return { firstX, lastX, markCount, label: { ...label, color: 'muted', weight: 'semibold' } };
}

/** Marks whose dots or labels would touch get one label with their count, so none goes uncounted. */
function clusterMarks(canvas: ChartCanvas, marks: { x: number; text: string }[]): Cluster[] {
  const clusters: Cluster[] = [];
  for (const { x, text } of marks) {
    const shortText = truncateText(canvas, text, canvas.width * MAX_MARK_TEXT_RATIO);
    let cluster = {
      firstX: x,
      lastX: x,
      markCount: 1,
      label: createMarkLabel(canvas, shortText, x),
    };
    let previous = clusters.at(-1);
    while (previous && isCrowded(canvas, previous, cluster)) {
      cluster = mergeClusters(canvas, previous, cluster);
      clusters.pop();
      previous = clusters.at(-1);
    }
    clusters.push(cluster);
  }
  return clusters;
}

function isCrowded(canvas: ChartCanvas, previous: Cluster, next: Cluster): boolean {
  const areDotsMerged = previous.markCount === 1 && next.firstX - previous.lastX < DOT_SIZE / 2;
  return areDotsMerged || isOverlapping(canvas, previous.label, next.label);
}

function layOutRow(canvas: ChartCanvas, scale: TimeScale, row: ChartRow): string {
  const marks = row.marks
    .filter(({ epochMs }) => isInViewport(scale, epochMs))
    .map(({ epochMs, text }) => ({ x: getX(scale, epochMs), text }));
  const labels = clusterMarks(canvas, marks)
    .map(({ label }) => label)
    .filter(({ text }) => text);
  const title = createLabel(
    canvas,
    truncateText(canvas, row.title, canvas.width - TITLE_X - LABEL_GAP),
    { x: TITLE_X, top: canvas.height },
    { color: row.tone, weight: 'semibold' },
  );
  addLabel(canvas, title);
  // The title shares a line with the doses unless one is in its way.
  const isTitleAlone = labels.some((label) => isOverlapping(canvas, title, label));
  const labelTop = canvas.height + (isTitleAlone ? canvas.lineHeight : 0);
  for (const label of labels) addLabel(canvas, { ...label, top: labelTop });

  const y = labelTop + canvas.lineHeight + DOT_SIZE / 2;
  // CPR has the colour that low-flow has on the Arrest pane.
  const barColor = row.tone === 'warning' ? 'low-flow' : row.tone;
  const bars = row.bars
    .flatMap((bar) => getExtent(scale, bar) ?? [])
    .map(({ x, width }) => `${moveTo(x, y)}h${width.toFixed(1)}`);
  addStroke(canvas, bars, { color: barColor, width: BAR_HEIGHT, opacity: 0.5 });
  addStroke(
    canvas,
    marks.map(({ x }) => drawDot(x, y)),
    { color: row.tone, width: DOT_SIZE },
  );
  canvas.height = y + DOT_SIZE / 2 + ROW_GAP;
  return `${moveTo(TITLE_X, y)}H${scale.right}`;
}

/** Appends a titled track for each row. Returns the tracks' lines, which belong to the grid. */
export function layOutRows(canvas: ChartCanvas, scale: TimeScale, rows: ChartRow[]): string[] {
  return rows.map((row) => layOutRow(canvas, scale, row));
}
