import type { TFunction } from 'i18next';
import Undo2 from 'lucide-react-native/icons/undo-2';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { zoomStep, type Gestures } from './gestures';
import type { Tool } from './Tools';

export function zoomTools(
  t: TFunction,
  { onZoom, onReset }: Pick<Gestures, 'onZoom' | 'onReset'>,
): Record<'zoomIn' | 'zoomOut' | 'reset', Tool> {
  return {
    zoomIn: { icon: ZoomIn, label: t('room.view.zoomIn'), onPress: () => onZoom(zoomStep) },
    zoomOut: { icon: ZoomOut, label: t('room.view.zoomOut'), onPress: () => onZoom(1 / zoomStep) },
    reset: { icon: Undo2, label: t('room.view.reset'), onPress: onReset },
  };
}
