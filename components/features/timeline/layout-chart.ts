import { PHASE_LABELS } from '@/lib/domain/job/labels';
import { formatTimestamp } from '@/lib/domain/time/time-format';
import { DAY_MS, type Timestamp } from '@/lib/domain/time/timestamp';

import {
  addLabel,
  addStroke,
  type ChartCanvas,
  createCanvas,
  createLabel,
  LABEL_GAP,
  measureText,
  moveTo,
} from './chart-canvas';
import { layOutRows } from './layout-rows';
import { layOutPlot, layOutValueRows } from './layout-vitals';
import {
  getAxisTicks,
  getExtent,
  getSpanMs,
  getX,
  isInViewport,
  type TimeRange,
  type TimeScale,
} from './time-scale';
import type { TimelineModel } from './timeline-model';

const DATE_AXIS_MIN_SPAN_MS = 3 * DAY_MS;
const MIN_BODY_HEIGHT = 48;
const BAND_GAP = 2;
const MIN_BAND_WIDTH = 3;
const BAND_PADDING = 6;
/** These three are in ems, so that they follow the size of the text. */
const LEFT_MARGIN = 5;
const RIGHT_MARGIN = 1.4;
const MIN_TICK_SPACING = 4;

interface ChartOptions {
  viewport: TimeRange;
  width: number;
  fontSize: number;
  getTimestamp: (epochMs: number) => Timestamp;
}

interface ChartLayout {
  /** The phases and the time axis, which stay in view while the body scrolls. */
  header: ChartCanvas;
  body: ChartCanvas;
}

function layOutPhaseBands(canvas: ChartCanvas, scale: TimeScale, model: TimelineModel): void {
  if (model.phaseBands.length === 0) return;
  const y = canvas.height;
  const height = canvas.lineHeight + BAND_PADDING;
  for (const band of model.phaseBands) {
    const extent = getExtent(scale, band);
    if (!extent) continue;
    const width = Math.max(extent.width - BAND_GAP, MIN_BAND_WIDTH);
    canvas.boxes.push({ x: extent.x, y, width, height });
    const text = PHASE_LABELS[band.phase];
    if (measureText(canvas, text) + LABEL_GAP > width) continue;
    const position = { x: extent.x + width / 2, top: y + BAND_PADDING / 2 };
    addLabel(
      canvas,
      createLabel(canvas, text, position, { color: 'card', weight: 'semibold', anchor: 'middle' }),
    );
  }
  canvas.height += height + LABEL_GAP;
}

function layOutAxis(
  canvas: ChartCanvas,
  scale: TimeScale,
  ticks: { epochMs: number; text: string }[],
  nowMs: number | null,
): void {
  const top = canvas.height;
  if (nowMs !== null && isInViewport(scale, nowMs)) {
    const position = { x: getX(scale, nowMs), top };
    addLabel(
      canvas,
      createLabel(canvas, 'Now', position, {
        color: 'success',
        weight: 'semibold',
        anchor: 'middle',
      }),
    );
  }
  for (const { epochMs, text } of ticks)
    addLabel(
      canvas,
      createLabel(
        canvas,
        text,
        { x: getX(scale, epochMs), top },
        { color: 'muted', anchor: 'middle' },
      ),
    );
  canvas.height += canvas.lineHeight + BAND_GAP;
}

/** A dashed line through the vitals, because their change after induction is what a debrief asks. */
function layOutInductions(canvas: ChartCanvas, scale: TimeScale, timesMs: number[]): void {
  const xs = timesMs
    .filter((epochMs) => isInViewport(scale, epochMs))
    .map((epochMs) => getX(scale, epochMs));
  const top = LABEL_GAP;
  const lines = xs.map((x) => `${moveTo(x, top + canvas.lineHeight)}V${canvas.height}`);
  addStroke(canvas, lines, { color: 'intervention', width: 1.5, isDashed: true });
  for (const x of xs)
    addLabel(
      canvas,
      createLabel(
        canvas,
        'PHEA',
        { x, top },
        { color: 'intervention', weight: 'semibold', anchor: 'middle' },
      ),
    );
}

export function layOutChart(model: TimelineModel, options: ChartOptions): ChartLayout {
  const { viewport, width, fontSize, getTimestamp } = options;
  const scale = { viewport, left: LEFT_MARGIN * fontSize, right: width - RIGHT_MARGIN * fontSize };
  const tickPattern = getSpanMs(viewport) >= DATE_AXIS_MIN_SPAN_MS ? 'd MMM' : 'HH:mm';
  const ticks = getAxisTicks(scale, MIN_TICK_SPACING * fontSize).map((epochMs) => ({
    epochMs,
    text: formatTimestamp(getTimestamp(epochMs), tickPattern),
  }));

  const header = createCanvas(width, fontSize);
  layOutPhaseBands(header, scale, model);
  layOutAxis(header, scale, ticks, model.nowMs);

  const body = { ...createCanvas(width, fontSize), height: LABEL_GAP };
  const plotLines = layOutPlot(body, scale, model.snapshots);
  if (plotLines.length > 0) layOutInductions(body, scale, model.inductionTimesMs);
  layOutValueRows(body, scale, model.snapshots);
  body.height += LABEL_GAP;
  const trackLines = layOutRows(body, scale, model.rows);
  body.height = Math.max(body.height, MIN_BODY_HEIGHT);
  const tickLines = ticks.map(({ epochMs }) => `${moveTo(getX(scale, epochMs), 0)}V${body.height}`);
  const gridPath = [...tickLines, ...plotLines, ...trackLines].join('');
  // First, so that everything else is drawn over it.
  if (gridPath) body.strokes.unshift({ path: gridPath, color: 'outline', width: 1, opacity: 0.25 });
  return { header, body };
}
