import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Photo } from '../../core/home/types';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Text } from '../../ui/Text';
import { space } from '../../ui/theme';
import type { OnPress } from '../../ui/Touchable';
import { StoredPhoto } from '../item/StoredPhoto';

type Props = {
  photo: Photo;
  number: number;
  pinCount?: number;
  onRemove: OnPress;
  children?: ReactNode;
};

export function PhotoCard({ photo, number, pinCount, onRemove, children }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <Card>
      <View style={styles.row}>
        <StoredPhoto photo={photo} size="thumbnail" style={styles.thumbnail} />
        <View style={styles.words}>
          <Text face="bold">{t('room.photos.numbered', { number })}</Text>
          {pinCount ? (
            <Text kind="small" tone="inkSoft">
              {t('room.pin.count', { count: pinCount })}
            </Text>
          ) : null}
        </View>
        <Button
          kind="danger"
          label={t('room.photos.remove')}
          spoken={t('room.photos.removeNumbered', { number })}
          onPress={onRemove}
        />
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.snug },
  thumbnail: { width: 96, height: 72, borderRadius: space.tight },
  words: { flexGrow: 1, maxWidth: '100%' },
});
