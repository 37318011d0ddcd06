import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Photo } from '../../core/home/types';
import { Button } from '../../ui/Button';
import { radius, space } from '../../ui/theme';
import { StoredPhoto } from './StoredPhoto';

type Props = { photos: readonly Photo[]; onRemove(photo: Photo): void };

export function EditorPhotos({ photos, onRemove }: Props): ReactNode {
  const { t } = useTranslation();
  if (photos.length === 0) return null;
  return (
    <View style={styles.photos}>
      {photos.map((photo, index) => (
        <View key={photo.id} style={styles.cell}>
          <StoredPhoto
            photo={photo}
            size="thumbnail"
            label={t('item.editor.photo', { number: index + 1 })}
            style={styles.photo}
          />
          <Button
            kind="quiet"
            label={t('item.editor.removePhoto')}
            spoken={t('item.editor.removePhotoSpoken', { number: index + 1 })}
            onPress={() => onRemove(photo)}
          />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  photos: { flexDirection: 'row', flexWrap: 'wrap', gap: space.snug },
  cell: { maxWidth: '100%' },
  photo: { width: 104, height: 104, borderRadius: radius },
});
