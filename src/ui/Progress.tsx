import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from './Button';
import { Text } from './Text';
import { space, useTheme } from './theme';

type Props = {
  label: string;
  /** From 0 to 1. */
  share: number;
  onCancel?: () => void;
};

export function Progress({ label, share, onCancel }: Props): ReactNode {
  const { t } = useTranslation();
  const { colours } = useTheme();
  const percent = Math.round(100 * Math.min(1, Math.max(0, share || 0)));
  return (
    <View style={styles.progress}>
      <Text face="bold">{label}</Text>
      <View
        accessible
        role="progressbar"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={[styles.track, { backgroundColor: colours.sunken, borderColor: colours.edge }]}
      >
        <View style={[styles.bar, { width: `${percent}%`, backgroundColor: colours.primary }]} />
      </View>
      {onCancel ? <Button label={t('common.cancel')} onPress={onCancel} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { gap: space.tight },
  track: { height: 18, borderWidth: 1, borderRadius: 9, overflow: 'hidden' },
  bar: { height: '100%' },
});
