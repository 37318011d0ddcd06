import { useState, type ReactNode } from 'react';
import type { Size } from '../../../core/capabilities/photos';
import type { Photo } from '../../../core/home/types';
import type { ScreenPoint } from '../../../core/scan/view';
import { StoredPhoto } from '../../item/StoredPhoto';
import type { Gestures } from './gestures';
import { photoBox, placeOf, rezoomed, wholePhoto, type PhotoBox } from './photoZoom';

type Zooming = {
  box: PhotoBox;
  picture: ReactNode;
  gestures: Gestures;
  /** Brings a spot to the middle of the frame. */
  centreOn(spot: ScreenPoint): void;
};

const closeUp = 2;

/** A photo that zooms and pans. It opens close on `focus`, and the buttons zoom towards it. */
export function usePhotoZoom(photo: Photo, frame: Size, focus?: ScreenPoint | null): Zooming {
  const [zoom, setZoom] = useState(focus ? { level: closeUp, x: focus.x, y: focus.y } : wholePhoto);
  const box = photoBox(photo, frame, zoom);
  const middle = { x: frame.width / 2, y: frame.height / 2 };
  const isZoomed = zoom.level > 1;
  const onPinch: Gestures['onPinch'] = (pinch) =>
    setZoom((now) => rezoomed(photo, frame, now, pinch));
  return {
    box,
    picture: <StoredPhoto photo={photo} size="full" style={{ position: 'absolute', ...box }} />,
    centreOn: ({ x, y }) => setZoom(({ level }) => ({ level, x, y })),
    gestures: {
      takesDrags: isZoomed,
      isZoomed,
      onPinch,
      onTap: (at) => onPinch({ factor: isZoomed ? 1 : closeUp, from: at, to: middle }),
      onDrag: (by) => onPinch({ factor: 1, from: { x: 0, y: 0 }, to: by }),
      onZoom: (factor) =>
        onPinch({ factor, from: focus ? placeOf(box, focus) : middle, to: middle }),
      onReset: () => setZoom(wholePhoto),
    },
  };
}
