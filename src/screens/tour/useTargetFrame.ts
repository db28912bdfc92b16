import { useEffect, useState } from 'react';
import type { Frame } from './tourGeometry';
import { useTourTargets, type TourTargetName } from './tourTargets';

/** No event reports that a target has moved, as it does while its tab mounts and loads its data. */
const MEASURE_INTERVAL_MS = 100;

/** The frame, in the window, of the first mounted target. Null until one has been measured. */
export function useTargetFrame(targetNames: readonly TourTargetName[]): Frame | null {
  const targets = useTourTargets();
  const [frame, setFrame] = useState<Frame | null>(null);

  useEffect(() => {
    function measureTarget(): void {
      const view = targetNames.map((name) => targets?.get(name)).find(Boolean);
      view?.measureInWindow((x, y, width, height) => {
        // A tab that is not shown yet has no size.
        if (width === 0) return;
        const nextFrame = { x, y, width, height };
        setFrame((current) =>
          JSON.stringify(current) === JSON.stringify(nextFrame) ? current : nextFrame,
        );
      });
    }
    measureTarget();
    const interval = setInterval(measureTarget, MEASURE_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [targets, targetNames]);

  return frame;
}
