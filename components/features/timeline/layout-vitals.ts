import type { VitalSnapshot } from '@/lib/domain/job/entry';
import { describeObservation, getObservationLabel } from '@/lib/domain/vitals/observations';

import {
  addLabel,
  addStroke,
  type ChartCanvas,
  createLabel,
  drawDot,
  type LabelStyle,
  measureText,
  moveTo,
} from './chart-canvas';
import { TITLE_X } from './layout-rows';
import { getX, isInViewport, type TimeScale } from './time-scale';

const VALUE_ROW_KEYS = ['spo2', 'etco2Kpa'] as const;
const GRID_STEP = 40;
const MIN_AXIS_SPAN = 2 * GRID_STEP;
/** The plot's height, in lines of text. */
const PLOT_LINE_COUNT = 9;
const PULSE_DOT_SIZE = 8;

function getPlottedValues({ pulse, sbp, dbp }: VitalSnapshot): number[] {
  return [pulse, sbp, dbp].filter((value) => value !== null);
}

/** Uses the whole job, so that the axis stays still while the user pans. */
function getAxisRange(snapshots: VitalSnapshot[]): { min: number; max: number } {
  const values = snapshots.flatMap(getPlottedValues);
  const min = Math.floor(Math.min(...values) / GRID_STEP) * GRID_STEP;
  return { min, max: Math.max(Math.max(...values) + GRID_STEP / 4, min + MIN_AXIS_SPAN) };
}

/** The marks of an anaesthetic chart: ∨ at the systolic and ∧ at the diastolic, joined by a line. */
function drawPressure(x: number, systolicY: number | null, diastolicY: number | null): string[] {
  return [
    systolicY !== null && `${moveTo(x - 4, systolicY - 5)}l4 5 4-5`,
    diastolicY !== null && `${moveTo(x - 4, diastolicY + 5)}l4-5 4 5`,
    systolicY !== null && diastolicY !== null && `${moveTo(x, systolicY)}V${diastolicY.toFixed(1)}`,
  ].filter((segment) => segment !== false);
}

function layOutLegend(canvas: ChartCanvas): void {
  const top = canvas.height;
  const pulseLabel = createLabel(
    canvas,
    'Pulse',
    { x: TITLE_X, top },
    { color: 'danger', weight: 'semibold' },
  );
  const pressureX = TITLE_X + measureText(canvas, 'Pulse  ');
  addLabel(canvas, pulseLabel);
  addLabel(
    canvas,
    createLabel(canvas, 'BP', { x: pressureX, top }, { color: 'foreground', weight: 'semibold' }),
  );
  canvas.height += canvas.lineHeight * 1.5;
}

/** Appends pulse and blood pressure, if there are any. Returns the horizontal lines of the grid. */
export function layOutPlot(
  canvas: ChartCanvas,
  scale: TimeScale,
  snapshots: VitalSnapshot[],
): string[] {
  if (snapshots.flatMap(getPlottedValues).length === 0) return [];
  layOutLegend(canvas);
  const { min, max } = getAxisRange(snapshots);
  const height = PLOT_LINE_COUNT * canvas.lineHeight;
  const bottom = canvas.height + height;
  const getY = (value: number): number => bottom - ((value - min) / (max - min)) * height;

  const gridLines: string[] = [];
  for (let value = min; value <= max; value += GRID_STEP) {
    const position = { x: TITLE_X, top: getY(value) - canvas.lineHeight / 2 };
    addLabel(canvas, createLabel(canvas, String(value), position, { color: 'muted' }));
    gridLines.push(`${moveTo(scale.left, getY(value))}H${scale.right}`);
  }

  const pressures: string[] = [];
  const pulseDots: string[] = [];
  const pulseLines: string[] = [];
  let previousPoint: string | null = null;
  for (const { time, pulse, sbp, dbp, unrecordable } of snapshots) {
    if (!isInViewport(scale, time.epochMs)) continue;
    const x = getX(scale, time.epochMs);
    pressures.push(
      ...drawPressure(x, sbp === null ? null : getY(sbp), dbp === null ? null : getY(dbp)),
    );
    // A line across an unrecordable pulse would claim a value for it.
    if (unrecordable.includes('pulse')) previousPoint = null;
    if (pulse === null) continue;
    pulseDots.push(drawDot(x, getY(pulse)));
    if (previousPoint)
      pulseLines.push(`${previousPoint}L${x.toFixed(1)} ${getY(pulse).toFixed(1)}`);
    previousPoint = moveTo(x, getY(pulse));
  }
  addStroke(canvas, pressures, { color: 'foreground', width: 1.75 });
  addStroke(canvas, pulseLines, { color: 'no-flow', width: 2 });
  addStroke(canvas, pulseDots, { color: 'no-flow', width: PULSE_DOT_SIZE });
  canvas.height = bottom + canvas.lineHeight * 0.75;
  return gridLines;
}

/** Appends a line of text with a value beneath each set. The latest has priority over a neighbour. */
function layOutValueRow(
  canvas: ChartCanvas,
  scale: TimeScale,
  title: string,
  values: { epochMs: number; text: string }[],
): void {
  if (values.length === 0) return;
  const top = canvas.height;
  const style: LabelStyle = { color: 'foreground', anchor: 'middle' };
  const titleLabel = createLabel(canvas, title, { x: TITLE_X, top }, { color: 'muted' });
  const labels = values
    .filter(({ epochMs }) => isInViewport(scale, epochMs))
    .map(({ epochMs, text }) => createLabel(canvas, text, { x: getX(scale, epochMs), top }, style));
  for (const label of [titleLabel, ...labels.reverse()]) addLabel(canvas, label);
  canvas.height += canvas.lineHeight + 2;
}

/** Appends SpO₂ and EtCO₂, each if it has a value. */
export function layOutValueRows(
  canvas: ChartCanvas,
  scale: TimeScale,
  snapshots: VitalSnapshot[],
): void {
  // The plot has no position for an unrecordable value, so it is written beneath.
  const unrecordableRows = [
    ['pulse', 'pulse'],
    ['bloodPressure', 'sbp'],
  ] as const;
  const rows = [
    ...unrecordableRows.map(([key, field]) => ({
      key,
      sets: snapshots.filter(({ unrecordable }) => unrecordable.includes(field)),
    })),
    ...VALUE_ROW_KEYS.map((key) => ({ key, sets: snapshots })),
  ];
  for (const { key, sets } of rows) {
    const values = sets.flatMap((snapshot) => {
      const text = describeObservation(key, snapshot)?.cell;
      return text ? { epochMs: snapshot.time.epochMs, text } : [];
    });
    layOutValueRow(canvas, scale, getObservationLabel(key), values);
  }
}
