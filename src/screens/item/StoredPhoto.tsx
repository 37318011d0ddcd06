import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { photoPath, type PhotoSize } from '../../core/home/storedFiles';
import type { Photo } from '../../core/home/types';
import { useShownFile } from '../../state/shownFile';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';

type Props = {
  photo: Photo;
  size: PhotoSize;
  /** Sets the frame. A thumbnail fills it; a larger size fits inside it, uncropped. */
  style: StyleProp<ViewStyle>;
  /** Leave it out where the control around the photo speaks for it. */
  label?: string;
};

export function StoredPhoto({ photo, size, style, label }: Props): ReactNode {
  const { t } = useTranslation();
  const { colours } = useTheme();
  const uri = useShownFile(photoPath(photo.id, size));
  const [brokenUri, setBrokenUri] = useState<string>();
  const isMissing = uri === null || (uri !== undefined && uri === brokenUri);
  return (
    <View
      {...(label
        ? { accessible: true, role: 'img', 'aria-label': label }
        : { 'aria-hidden': true })}
      style={[styles.frame, { backgroundColor: colours.sunken }, style]}
    >
      {uri && !isMissing ? (
        <Image
          source={{ uri }}
          resizeMode={size === 'thumbnail' ? 'cover' : 'contain'}
          accessibilityIgnoresInvertColors
          onError={() => setBrokenUri(uri)}
          style={StyleSheet.absoluteFill}
        />
      ) : null}
      {isMissing && size !== 'thumbnail' ? <Text>{t('common.photoMissing')}</Text> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
