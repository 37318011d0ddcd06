import Maximize from 'lucide-react-native/icons/maximize';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { clamp } from '../../../core/clamp';
import type { Photo } from '../../../core/home/types';
import type { Direction } from '../../../core/scan/pick';
import type { ScreenPoint } from '../../../core/scan/view';
import { useNavigator } from '../../routes';
import { photoSpotInWords } from '../spotInWords';
import { isInFrame, markerSize, shownFirst, spreadMarkers } from './markers';
import { placeOf, spotAt } from './photoZoom';
import { PinLayer } from './PinLayer';
import { ShownPin, SpotControls } from './SpotControls';
import { Stage } from './Stage';
import { Tools } from './Tools';
import type { ViewerProps } from './types';
import { usePhotoZoom } from './usePhotoZoom';
import { zoomTools } from './zoomTools';

/** In points on screen, so that zooming in makes the steps finer. */
const steps = { left: [-10, 0], right: [10, 0], up: [0, -10], down: [0, 10] } as const;

export function PhotoView({ photo, ...props }: ViewerProps & { photo: Photo }): ReactNode {
  const { size, pins, shownPin, placing } = props;
  const { t } = useTranslation();
  const navigation = useNavigator();
  const spot = placing?.spot;
  const { box, picture, gestures, centreOn } = usePhotoZoom(photo, size, spot ?? shownPin);
  const inWords = (at: ScreenPoint): string => photoSpotInWords(t, at);

  function choose({ x, y }: ScreenPoint): ScreenPoint {
    const chosen = { viewId: photo.id, x: clamp(x, 0, 1), y: clamp(y, 0, 1), z: null };
    placing?.onSpot(chosen);
    return chosen;
  }

  function nudge(from: ScreenPoint, direction: Direction): boolean {
    const [x, y] = steps[direction];
    const to = choose({ x: from.x + x / box.width, y: from.y + y / box.height });
    if (!isInFrame(placeOf(box, to), size, markerSize / 2)) centreOn(to);
    return to.x !== from.x || to.y !== from.y;
  }

  const fullScreen = {
    icon: Maximize,
    label: t('room.view.fullScreen'),
    onPress: () => navigation.navigate('PhotoViewer', { photoId: photo.id }),
  };

  return (
    <>
      <Stage
        {...props}
        {...gestures}
        picture={picture}
        onTap={placing ? (at) => choose(spotAt(box, at)) : gestures.onTap}
      >
        <PinLayer
          {...props}
          markers={spreadMarkers(shownFirst(pins, shownPin), (pin) => placeOf(box, pin), size)}
          target={spot ? placeOf(box, spot) : null}
          inWords={inWords}
        />
      </Stage>
      {shownPin ? <ShownPin pin={shownPin} words={inWords(shownPin)} /> : null}
      {placing ? (
        <SpotControls
          spot={placing.spot}
          inWords={inWords}
          onStart={() => choose(spotAt(box, { x: size.width / 2, y: size.height / 2 }))}
          onNudge={nudge}
        />
      ) : null}
      <Tools tools={[...Object.values(zoomTools(t, gestures)), ...(placing ? [] : [fullScreen])]} />
    </>
  );
}
