import { useState } from 'react';

import { getSpanMs, getViewport } from './timeline-layout';
import type { TimelineModel, TimeRange } from './timeline-model';

interface ChartViewport {
  viewport: TimeRange;
  isZoomed: boolean;
  zoomIn: () => void;
  zoomOut: () => void;
  /** Moves by half the viewport, so that the previous view stays partly visible. */
  panViewport: (direction: -1 | 1) => void;
}

export function useChartViewport({ range, entries }: TimelineModel): ChartViewport {
  const [zoom, setZoom] = useState(1);
  const [pannedCenterMs, setPannedCenterMs] = useState<number | null>(null);
  // Until the user pans, zooming targets the median entry, where there is something to see.
  const medianMs = entries[Math.floor(entries.length / 2)]?.time.epochMs ?? range.startMs;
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
