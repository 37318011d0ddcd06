import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from './Text';
import { radius, space, target, useTheme } from './theme';
import { Touchable, type OnPress } from './Touchable';

type OptionProps = {
  role: 'radio' | 'checkbox' | 'switch';
  label: string;
  detail?: string;
  checked: boolean;
  onPress: OnPress;
};

/** A whole row that is one radio button, tick box or switch. */
function Option({ role, label, detail, checked, onPress }: OptionProps): ReactNode {
  const { colours, scale } = useTheme();
  const mark = role === 'switch' ? <SwitchMark on={checked} /> : <Mark {...{ role, checked }} />;
  const isCramped = scale >= 2.5 || (role === 'switch' && scale >= 1.5);
  return (
    <Touchable
      role={role}
      aria-checked={checked}
      aria-label={detail ? `${label}, ${detail}` : label}
      onPress={onPress}
      style={[
        styles.option,
        role === 'switch' && styles.markLast,
        isCramped && (role === 'switch' ? styles.markBelow : styles.markAbove),
        { backgroundColor: colours.card, borderColor: checked ? colours.primary : colours.edge },
      ]}
    >
      {mark}
      <View style={isCramped ? styles.fullWidth : styles.words}>
        <Text face={checked && role !== 'switch' ? 'bold' : 'regular'}>{label}</Text>
        {detail ? (
          <Text kind="small" tone="inkSoft">
            {detail}
          </Text>
        ) : null}
      </View>
    </Touchable>
  );
}

function Mark({ role, checked }: Pick<OptionProps, 'role' | 'checked'>): ReactNode {
  const { colours } = useTheme();
  return (
    <View
      aria-hidden
      style={[
        styles.mark,
        role === 'radio' && styles.round,
        checked
          ? { backgroundColor: colours.primary, borderColor: colours.primary }
          : { borderColor: colours.edge },
      ]}
    >
      {checked ? <Check color={colours.onPrimary} size={20} strokeWidth={3} /> : null}
    </View>
  );
}

/** The word is there because a knob's side is easy to misread. */
function SwitchMark({ on }: { on: boolean }): ReactNode {
  const { t } = useTranslation();
  const { colours } = useTheme();
  const ink = on ? colours.onPrimary : colours.inkSoft;
  return (
    <View
      aria-hidden
      style={[
        styles.track,
        on && styles.markLast,
        {
          backgroundColor: on ? colours.primary : colours.sunken,
          borderColor: on ? colours.primary : colours.edge,
        },
      ]}
    >
      <View style={[styles.knob, { backgroundColor: ink }]} />
      <Text kind="small" face="bold" colour={ink} style={styles.trackWord}>
        {t(on ? 'common.on' : 'common.off')}
      </Text>
    </View>
  );
}

type ToggleProps = {
  label: string;
  detail?: string;
  value: boolean;
  onChange(value: boolean): unknown;
};

export function Toggle({ value, onChange, ...words }: ToggleProps): ReactNode {
  return <Option role="switch" {...words} checked={value} onPress={() => onChange(!value)} />;
}

export function TickBox({ value, onChange, ...words }: ToggleProps): ReactNode {
  return <Option role="checkbox" {...words} checked={value} onPress={() => onChange(!value)} />;
}

type ChoiceProps<Value> = {
  label: string;
  labelHidden?: boolean;
  options: readonly { value: Value; label: string; detail?: string }[];
  value: Value | undefined;
  onChange(value: Value): unknown;
};

/** One of a few. */
export function Choice<Value>(props: ChoiceProps<Value>): ReactNode {
  const { label, labelHidden, options, value, onChange } = props;
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {labelHidden ? null : <Text face="bold">{label}</Text>}
      {options.map(({ value: own, ...words }) => (
        <Option
          key={String(own)}
          role="radio"
          {...words}
          checked={own === value}
          onPress={() => onChange(own)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: space.tight },
  option: {
    minHeight: target.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.snug,
    paddingHorizontal: space.snug,
    paddingVertical: space.tight,
    borderWidth: 1,
    borderRadius: radius,
  },
  markLast: { flexDirection: 'row-reverse' },
  markAbove: { flexDirection: 'column', alignItems: 'flex-start', gap: space.hair },
  markBelow: { flexDirection: 'column-reverse', alignItems: 'flex-start', gap: space.hair },
  words: { flex: 1 },
  fullWidth: { alignSelf: 'stretch' },
  mark: {
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: 6,
  },
  round: { borderRadius: 14 },
  track: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    padding: space.hair,
    borderWidth: 2,
    borderRadius: 999,
  },
  knob: { width: 24, height: 24, borderRadius: 12 },
  trackWord: { minWidth: 42, paddingHorizontal: space.hair, textAlign: 'center' },
});
