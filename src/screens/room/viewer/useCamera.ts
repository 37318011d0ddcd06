import { useCallback, useMemo, useState, type Dispatch, type SetStateAction } from 'react';
import type { Size } from '../../../core/capabilities/photos';
import { spotOf, type Spot } from '../../../core/home/roomViews';
import { refocused, startCamera, turned, zoomed, type Camera } from '../../../core/scan/camera';
import type { Model } from '../../../core/scan/model';
import { cameraShowing, surfaceAt } from '../../../core/scan/pick';
import { minus, moved } from '../../../core/scan/vectors';
import { unproject, viewOf, type View } from '../../../core/scan/view';
import type { Gestures } from './gestures';

type Looking = { view: View; setCamera: Dispatch<SetStateAction<Camera>>; gestures: Gestures };

/** Radians for each point that a finger moves. */
const turnRate = 0.009;

/** A model that turns, tilts and zooms. It opens close on `focusSpot`, and the buttons zoom towards it. */
export function useCamera(model: Model, { width, height }: Size, focusSpot?: Spot | null): Looking {
  const [camera, setCamera] = useState(() =>
    focusSpot ? cameraShowing(model, spotOf(focusSpot)) : startCamera(model),
  );
  const view = useMemo(
    () => viewOf(model, camera, { width, height }),
    [model, camera, width, height],
  );
  return {
    view,
    setCamera,
    gestures: {
      takesDrags: true,
      isZoomed: camera.zoom > 1,
      onTap(at) {
        const hit = surfaceAt(view, at);
        if (hit && camera.zoom > 1) setCamera({ ...camera, focus: hit.point });
      },
      onDrag: ({ x, y }) => setCamera((now) => turned(now, -x * turnRate, y * turnRate)),
      onPinch: ({ factor, from, to }) =>
        setCamera((now) => {
          const seen = viewOf(model, now, view.size);
          const next = zoomed(
            model,
            now,
            factor,
            surfaceAt(seen, from)?.point ?? unproject(seen, from),
          );
          const shift = minus(unproject(seen, from), unproject(seen, to));
          return next.zoom > 1 ? refocused(model, next, moved(next.focus, shift, 1)) : next;
        }),
      onZoom: useCallback(
        (factor) =>
          setCamera((now) => zoomed(model, now, factor, focusSpot ? spotOf(focusSpot) : now.focus)),
        [model, focusSpot],
      ),
      onReset: useCallback(() => setCamera(startCamera(model)), [model]),
    },
  };
}
