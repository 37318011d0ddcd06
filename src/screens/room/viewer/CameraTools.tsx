import ChevronsDown from 'lucide-react-native/icons/chevrons-down';
import ChevronsUp from 'lucide-react-native/icons/chevrons-up';
import LayoutPanelLeft from 'lucide-react-native/icons/layout-panel-left';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { planCamera, turned, type Camera } from '../../../core/scan/camera';
import type { Model } from '../../../core/scan/model';
import type { Gestures } from './gestures';
import { Tools } from './Tools';
import { zoomTools } from './zoomTools';

type Props = Pick<Gestures, 'onZoom' | 'onReset'> & {
  model: Model;
  setCamera(change: (camera: Camera) => Camera): void;
};

const turnStep = Math.PI / 6;
const tiltStep = Math.PI / 14;

/** Memoised, since the model above it renders on every frame of a drag. */
export const CameraTools = memo(function CameraTools({
  model,
  setCamera,
  ...zooming
}: Props): ReactNode {
  const { t } = useTranslation();
  const { zoomIn, zoomOut, reset } = zoomTools(t, zooming);
  const turn = (round: number, tilt: number) => (): void =>
    setCamera((now) => turned(now, round, tilt));
  return (
    <Tools
      tools={[
        { icon: RotateCcw, label: t('room.view.turnLeft'), onPress: turn(-turnStep, 0) },
        { icon: RotateCw, label: t('room.view.turnRight'), onPress: turn(turnStep, 0) },
        zoomIn,
        zoomOut,
        { icon: ChevronsUp, label: t('room.view.tiltUp'), onPress: turn(0, tiltStep) },
        { icon: ChevronsDown, label: t('room.view.tiltDown'), onPress: turn(0, -tiltStep) },
        {
          icon: LayoutPanelLeft,
          label: t('room.view.fromAbove'),
          onPress: () => setCamera((now) => planCamera(model, now)),
        },
        reset,
      ]}
    />
  );
});
