import { useState } from 'react';

import { getSpanMs, getViewport, type TimeRange } from './time-scale';
import type { TimelineModel } from './timeline-model';

interface ChartViewport {
  viewport: TimeRange;
  isZoomed: boolean;
  zoomIn: () => void;
  zoomOut: () => void;
  /** Moves by half the viewport, so that the previous view stays partly visible. */
  panViewport: (direction: -1 | 1) => void;
}

export function useChartViewport({ range, medianMs }: TimelineModel): ChartViewport {
  const [zoom, setZoom] = useState(1);
  const [pannedCenterMs, setPannedCenterMs] = useState<number | null>(null);
  const viewport = getViewport(range, zoom, pannedCenterMs ?? medianMs);
  const halfSpanMs = getSpanMs(viewport) / 2;
  return {
    viewport,
    isZoomed: zoom > 1,
    zoomIn: () => setZoom(zoom * 2),
    zoomOut: () => setZoom(zoom / 2),
    panViewport: (direction) =>
      setPannedCenterMs(viewport.startMs + halfSpanMs + direction * halfSpanMs),
  };
}
