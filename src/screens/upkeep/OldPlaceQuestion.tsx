import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Photo } from '../../core/home/types';
import { Button } from '../../ui/Button';
import { TickBox } from '../../ui/Choice';
import { Notice } from '../../ui/Notice';
import { Text } from '../../ui/Text';
import { radius, space } from '../../ui/theme';
import { StoredPhoto } from '../item/StoredPhoto';

type Props = {
  photos: readonly Photo[];
  /** How many old photos fit beside the new ones. */
  mostKept: number;
  pinCount: number;
  onAnswer(removedPhotoIds: string[]): void;
};

/** Says what a move removes, and lets each old photo stay. */
export function OldPlaceQuestion({ photos, mostKept, pinCount, onAnswer }: Props): ReactNode {
  const { t } = useTranslation();
  const [keptIds, setKeptIds] = useState<readonly string[]>([]);
  const removedIds = photos.map(({ id }) => id).filter((id) => !keptIds.includes(id));
  const keepsTooMany = keptIds.length > mostKept;
  const count = photos.length;

  return (
    <>
      {pinCount > 0 ? <Text>{t('upkeep.move.pins', { count: pinCount })}</Text> : null}
      {count > 0 ? <Text>{t('upkeep.move.photos', { count })}</Text> : null}
      {photos.map((photo, index) => (
        <View key={photo.id} style={styles.choice}>
          <StoredPhoto
            photo={photo}
            size="guide"
            label={t('upkeep.move.oldPhoto', { number: index + 1 })}
            style={styles.photo}
          />
          <TickBox
            label={t('upkeep.move.keepPhoto', { count, number: index + 1 })}
            value={keptIds.includes(photo.id)}
            onChange={(keeps) =>
              setKeptIds(keeps ? [...keptIds, photo.id] : keptIds.filter((id) => id !== photo.id))
            }
          />
        </View>
      ))}
      <Notice message={keepsTooMany ? t('problems.tooManyPhotos') : null} />
      <Button
        kind="filled"
        label={
          removedIds.length > 0
            ? t('upkeep.move.saveRemoving', { count: removedIds.length })
            : t('upkeep.move.saveMove')
        }
        onPress={() => keepsTooMany || onAnswer(removedIds)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  choice: { gap: space.hair },
  photo: { height: 160, borderRadius: radius },
});
