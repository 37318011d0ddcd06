import { useAtomValue } from 'jotai';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View, type HostInstance } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import type { Photo } from '../../core/home/types';
import { itemsAtom, roomsAtom } from '../../state/home';
import { announce } from '../../ui/announce';
import { Button } from '../../ui/Button';
import { focusableByScript, moveFocusTo } from '../../ui/focus';
import { Text } from '../../ui/Text';
import { columnWidth, space, useTheme } from '../../ui/theme';
import { GoneScreen } from '../app/GoneScreen';
import { useNavigator, type PropsOf } from '../routes';
import { Stage } from './viewer/Stage';
import { Tools } from './viewer/Tools';
import { usePhotoZoom } from './viewer/usePhotoZoom';
import { zoomTools } from './viewer/zoomTools';

type Owner = { name: string; photos: readonly Photo[] };

/** An item's or a room's photos, one at a time, on the whole screen. */
export function PhotoViewerScreen({ route }: PropsOf<'PhotoViewer'>): ReactNode {
  const owners: Owner[] = [
    ...useAtomValue(roomsAtom).values(),
    ...useAtomValue(itemsAtom).values(),
  ];
  const isWanted = ({ id }: Photo): boolean => id === route.params.photoId;
  const owner = owners.find(({ photos }) => photos.some(isWanted));
  const photo = owner?.photos.find(isWanted);
  return owner && photo ? <Viewer owner={owner} photo={photo} /> : <GoneScreen />;
}

function Viewer({ owner: { name, photos }, photo }: { owner: Owner; photo: Photo }): ReactNode {
  const { t } = useTranslation();
  const { colours } = useTheme();
  const navigation = useNavigator();
  const { width, height } = useWindowDimensions();
  const [frame, setFrame] = useState({ width, height: height / 2 });
  const { picture, gestures } = usePhotoZoom(photo, frame);
  const heading = useRef<HostInstance>(null);
  useEffect(() => moveFocusTo(heading.current), []);

  const index = photos.indexOf(photo);
  const positionOf = (at: number): string =>
    t('room.photos.position', { number: at + 1, total: photos.length });
  const step = (by: number) => (): void => {
    const next = (index + by + photos.length) % photos.length;
    gestures.onReset();
    navigation.setParams({ photoId: photos[next]?.id });
    announce(positionOf(next));
  };
  const { zoomIn, zoomOut, reset } = zoomTools(t, gestures);
  const previous = { icon: ChevronLeft, label: t('room.photos.previous'), onPress: step(-1) };
  const next = { icon: ChevronRight, label: t('common.next'), onPress: step(1) };

  return (
    <SafeAreaView role="main" style={[styles.fill, { backgroundColor: colours.page }]}>
      <View style={styles.top}>
        <Text face="bold" role="heading" aria-level={1} ref={heading} {...focusableByScript}>
          {positionOf(index)}
        </Text>
        <Button
          label={t('common.close')}
          onPress={() => navigation.isFocused() && navigation.goBack()}
        />
      </View>
      <View
        style={styles.frame}
        onLayout={({ nativeEvent: { layout } }) =>
          layout.height > 0 && setFrame({ width: layout.width, height: layout.height })
        }
      >
        <Stage
          {...gestures}
          size={frame}
          picture={picture}
          label={t('room.photos.of', { number: index + 1, name })}
        />
      </View>
      <ScrollView style={styles.bottom} contentContainerStyle={styles.tools}>
        <Tools
          tools={photos.length > 1 ? [previous, zoomIn, zoomOut, next] : [zoomIn, zoomOut, reset]}
        />
      </ScrollView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  frame: { flex: 1, overflow: 'hidden' },
  top: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: space.gap,
    paddingVertical: space.tight,
  },
  bottom: { flexGrow: 0, maxHeight: '30%' },
  tools: { width: '100%', maxWidth: columnWidth, alignSelf: 'center', padding: space.snug },
});
