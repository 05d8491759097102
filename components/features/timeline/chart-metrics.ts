/** Sizes in points. */
export const PLOT_INSET = 22;
export const PHASE_ROW_HEIGHT = 32;
export const LANE_HEIGHT = 48;
export const AXIS_HEIGHT = 24;
export const CHART_FONT_SIZE = 12;

const AVERAGE_CHARACTER_WIDTH = 6.8;

/** SVG text cannot wrap, so a label is drawn only where it fits whole. The list has every label. */
export function canFitLabel(label: string, availableWidth: number): boolean {
  return label.length * AVERAGE_CHARACTER_WIDTH <= availableWidth;
}
