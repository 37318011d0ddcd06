import Box from 'lucide-react-native/icons/box';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { clamp } from '../../../core/clamp';
import type { RoomView, Spot } from '../../../core/home/roomViews';
import { Icon } from '../../../ui/Icon';
import { Notice } from '../../../ui/Notice';
import { Text } from '../../../ui/Text';
import { radius, space, useColumnWidth, useTheme } from '../../../ui/theme';
import { Touchable } from '../../../ui/Touchable';
import { lazyScreen } from '../../app/lazyScreen';
import { StoredPhoto } from '../../item/StoredPhoto';
import { PhotoView } from './PhotoView';
import type { ViewerProps } from './types';

const ScanView = lazyScreen(async () => (await import('./ScanView')).ScanView);

type Props = Omit<ViewerProps, 'size' | 'label'> & {
  roomName: string;
  views: readonly RoomView[];
  view: RoomView;
  onView(id: string): void;
};

/** One of a room's photos or scans with its pins, and a way to the others. */
export function RoomViewer({ roomName: name, views, view, onView, ...props }: Props): ReactNode {
  const { t } = useTranslation();
  const width = useColumnWidth();
  const tallest = Math.max(240, useWindowDimensions().height * 0.5);
  const wanted =
    view.kind === 'photo' ? (width * view.photo.height) / view.photo.width : width * 0.9;
  const pins = useMemo(
    () => props.pins.filter(({ viewId }) => viewId === view.id),
    [props.pins, view.id],
  );
  const onThisView = <Each extends Spot>(spot?: Each | null): Each | undefined =>
    spot?.viewId === view.id ? spot : undefined;
  const shared = {
    ...props,
    size: { width, height: Math.round(clamp(wanted, 200, tallest)) },
    pins,
    shownPin: onThisView(props.shownPin),
    placing:
      props.placing && view.kind !== 'oldScan'
        ? { ...props.placing, spot: onThisView(props.placing.spot) ?? null }
        : undefined,
  };

  return (
    <View style={styles.viewer}>
      {view.kind === 'photo' ? (
        <PhotoView
          key={view.id}
          {...shared}
          photo={view.photo}
          label={t('room.photos.of', { number: view.number, name })}
        />
      ) : (
        <ScanView
          key={view.id}
          {...shared}
          scanId={view.id}
          label={t('room.view.model', { name })}
        />
      )}
      {props.placing && view.kind === 'oldScan' ? (
        <Notice kind="info" message={t('room.pin.oldScanOnly')} />
      ) : null}
      {views.length > 1 ? (
        <View role="radiogroup" aria-label={t('room.view.choose')} style={styles.strip}>
          {views.map((each) => (
            <ViewChoice
              key={each.id}
              view={each}
              pinCount={props.pins.filter(({ viewId }) => viewId === each.id).length}
              checked={each.id === view.id}
              onPress={() => onView(each.id)}
            />
          ))}
        </View>
      ) : null}
    </View>
  );
}

type ChoiceProps = { view: RoomView; pinCount: number; checked: boolean; onPress(): void };

function ViewChoice({ view, pinCount, checked, onPress }: ChoiceProps): ReactNode {
  const { t } = useTranslation();
  const { colours } = useTheme();
  const name =
    view.kind === 'photo'
      ? t('room.photos.numbered', { number: view.number })
      : t(`room.view.${view.kind}`);
  const pins = t('room.pin.count', { count: pinCount });
  return (
    <Touchable
      role="radio"
      aria-checked={checked}
      aria-label={`${name}, ${pins}`}
      onPress={onPress}
      style={[styles.choice, { borderColor: checked ? colours.primary : 'transparent' }]}
    >
      {view.kind === 'photo' ? (
        <StoredPhoto photo={view.photo} size="thumbnail" style={styles.thumbnail} />
      ) : (
        <View style={[styles.thumbnail, { backgroundColor: colours.sunken }]}>
          <Icon icon={Box} colour={colours.primary} size={32} />
        </View>
      )}
      <Text kind="small" face={checked ? 'bold' : 'regular'}>
        {name}
      </Text>
      {pinCount > 0 ? (
        <Text kind="small" tone="inkSoft">
          {pins}
        </Text>
      ) : null}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  viewer: { gap: space.tight },
  strip: { flexDirection: 'row', flexWrap: 'wrap' },
  choice: {
    minWidth: '25%',
    maxWidth: '100%',
    alignItems: 'center',
    padding: space.hair,
    borderWidth: 3,
    borderRadius: radius,
  },
  thumbnail: {
    width: 72,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: space.tight,
  },
});
