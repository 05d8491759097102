import type { ColorToken, FONT_FAMILIES } from '@/lib/design/tokens';

/** The least space between two labels, and between a label and the chart's edge. */
export const LABEL_GAP = 4;

/** Upper bounds of Inter's advance widths in ems, up to its semibold weight. */
const CHARACTER_WIDTHS: [pattern: RegExp, width: number][] = [
  [/[ijlI.,:;'! ]/, 0.3],
  [/[1frt/()\-₂]/, 0.45],
  [/[mwMW%@]/, 1.02],
  [/[\da-z×–]/, 0.66],
  [/[!-~]/, 0.79],
];
const OTHER_CHARACTER_WIDTH = 1.1;

export interface LabelStyle {
  color: ColorToken;
  weight?: keyof typeof FONT_FAMILIES;
  /** Which point of the label is at its `x`. */
  anchor?: 'start' | 'middle';
}

/** A line of text, and the box that it is certain to fit in. */
export interface ChartLabel extends LabelStyle {
  text: string;
  left: number;
  top: number;
  width: number;
}

/** Everything but text is a stroked path, so that any number of marks costs one native view. */
interface ChartStroke {
  path: string;
  color: ColorToken;
  width: number;
  opacity?: number;
  isDashed?: boolean;
}

interface ChartBox {
  x: number;
  y: number;
  width: number;
  height: number;
}

/** What to draw, in points. Layout functions append to it from the top down. */
export interface ChartCanvas {
  width: number;
  height: number;
  fontSize: number;
  lineHeight: number;
  boxes: ChartBox[];
  strokes: ChartStroke[];
  labels: ChartLabel[];
}

export function createCanvas(width: number, fontSize: number): ChartCanvas {
  const lineHeight = Math.ceil(fontSize * 1.3);
  return { width, height: 0, fontSize, lineHeight, boxes: [], strokes: [], labels: [] };
}

/** SVG text cannot be measured before it is drawn, so this overestimates a little. */
export function measureText({ fontSize }: ChartCanvas, text: string): number {
  let width = 0;
  for (const character of text)
    width +=
      CHARACTER_WIDTHS.find(([pattern]) => pattern.test(character))?.[1] ?? OTHER_CHARACTER_WIDTH;
  return width * fontSize;
}

export function truncateText(canvas: ChartCanvas, text: string, maxWidth: number): string {
  if (measureText(canvas, text) <= maxWidth) return text;
  let truncatedText = '';
  for (const character of text) {
    if (measureText(canvas, `${truncatedText}${character}…`) > maxWidth) break;
    truncatedText += character;
  }
  return `${truncatedText}…`;
}

/** Positions `text` at `x`, or as near to it as the edges of `canvas` allow. */
export function createLabel(
  canvas: ChartCanvas,
  text: string,
  { x, top }: { x: number; top: number },
  style: LabelStyle,
): ChartLabel {
  const width = measureText(canvas, text);
  const left = style.anchor === 'middle' ? x - width / 2 : x;
  const maxLeft = canvas.width - LABEL_GAP - width;
  return { ...style, text, top, width, left: Math.max(LABEL_GAP, Math.min(left, maxLeft)) };
}

export function isOverlapping(canvas: ChartCanvas, first: ChartLabel, second: ChartLabel): boolean {
  return (
    Math.abs(first.top - second.top) < canvas.lineHeight &&
    first.left < second.left + second.width + LABEL_GAP &&
    second.left < first.left + first.width + LABEL_GAP
  );
}

/** The only way to add text. It leaves out a label that would overlap an earlier one. */
export function addLabel(canvas: ChartCanvas, label: ChartLabel): void {
  if (label.text && !canvas.labels.some((other) => isOverlapping(canvas, label, other)))
    canvas.labels.push(label);
}

/** Draws each distinct segment once. */
export function addStroke(
  canvas: ChartCanvas,
  segments: string[],
  style: Omit<ChartStroke, 'path'>,
): void {
  if (segments.length > 0) canvas.strokes.push({ ...style, path: [...new Set(segments)].join('') });
}

/** Returns a path command that moves to the point, to the nearest half point. */
export function moveTo(x: number, y: number): string {
  return `M${Math.round(x * 2) / 2} ${Math.round(y * 2) / 2}`;
}

/** A very short stroke with round caps is a dot whose diameter is the stroke's width. */
export function drawDot(x: number, y: number): string {
  return `${moveTo(x, y)}h.01`;
}
