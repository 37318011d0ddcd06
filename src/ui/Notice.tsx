import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { announce } from './announce';
import { Icon } from './Icon';
import { Text } from './Text';
import { radius, space, useTheme } from './theme';

const looks = {
  problem: { icon: CircleAlert, accent: 'brick' },
  done: { icon: CircleCheck, accent: 'green' },
  info: { icon: Info, accent: 'sand' },
} as const;

type Props = {
  kind?: keyof typeof looks;
  /** Nothing is drawn without one. */
  message: string | null | undefined;
  /** Buttons for what to do about it. */
  children?: ReactNode;
};

/** A message that stays on screen. A `problem` or `done` is also spoken when it appears. */
export function Notice({ kind = 'problem', message, children }: Props): ReactNode {
  const { accents, stacked } = useTheme();
  useEffect(() => {
    if (message && kind !== 'info') announce(message);
  }, [message, kind]);
  if (!message) return null;

  const { ink, tint } = accents[looks[kind].accent];
  return (
    <View style={[styles.notice, { backgroundColor: tint }]}>
      <View style={styles.line}>
        {stacked ? null : <Icon icon={looks[kind].icon} colour={ink} />}
        <Text colour={ink} face={kind === 'problem' ? 'bold' : 'regular'}>
          {message}
        </Text>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { gap: space.snug, padding: space.snug, borderRadius: radius },
  line: { flexDirection: 'row', gap: space.tight },
});
