import type { LucideIcon } from 'lucide-react-native';
import { useEffect, useId, useState, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import {
  StyleSheet,
  TextInput,
  View,
  type TextInputInstance,
  type TextInputProps,
} from 'react-native';
import { announce } from './announce';
import { growsWithText } from './faces';
import { Icon } from './Icon';
import { Text, useTextStyle } from './Text';
import { radius, space, target, useTheme } from './theme';

export type FieldHandle = TextInputInstance;

type Props = Omit<TextInputProps, 'style' | 'maxLength' | 'multiline'> & {
  label: string;
  value: string;
  /** Hides the label from sight, where the screen's title already says it. */
  labelHidden?: boolean;
  hint?: string;
  error?: string | null;
  /** Text over this many characters is pointed out, and never cut. */
  limit?: number;
  /** With more than one, Enter starts a new line. Every field grows with its text. */
  lines?: number;
  /** A code or PIN: set in the code face, and kept from dictionaries and password managers. */
  secret?: 'hidden' | 'shown';
  icon?: LucideIcon;
  ref?: Ref<FieldHandle>;
};

const forSecrets: TextInputProps = {
  autoCapitalize: 'none',
  autoCorrect: false,
  spellCheck: false,
  autoComplete: 'one-time-code',
  importantForAutofill: 'no',
  // The only iPhone keyboard that leaves ' and -- as typed.
  keyboardType: 'ascii-capable',
  smartInsertDelete: false,
};

export function Field(props: Props): ReactNode {
  const { label, labelHidden, hint, error, limit, lines = 1, secret, icon, ...input } = props;
  const { t } = useTranslation();
  const { colours, dark, stacked } = useTheme();
  const textStyle = useTextStyle({ face: secret && 'code' });
  const hintId = useId();
  const [focused, setFocused] = useState(false);
  const excess = limit ? [...input.value.trim()].length - limit : 0;
  const problem = excess > 0 ? t('common.tooLong', { count: excess }) : error;
  const showsIcon = icon && !stacked;

  useEffect(() => {
    if (error) announce(error);
  }, [error]);

  return (
    <View style={styles.field}>
      {labelHidden ? null : (
        <Text face="bold" aria-hidden>
          {label}
        </Text>
      )}
      {hint ? (
        <Text kind="small" tone="inkSoft" id={hintId} aria-hidden>
          {hint}
        </Text>
      ) : null}
      <View>
        <TextInput
          aria-label={label}
          {...(hint && { accessibilityHint: hint, 'aria-describedby': hintId })}
          aria-invalid={Boolean(problem)}
          allowFontScaling={false}
          autoComplete="off"
          keyboardAppearance={dark ? 'dark' : 'light'}
          placeholderTextColor={colours.inkSoft}
          // Even a one-line answer wraps, so that large text is never scrolled out of sight.
          multiline={secret !== 'hidden'}
          secureTextEntry={secret === 'hidden'}
          {...(lines === 1 && { submitBehavior: 'blurAndSubmit' })}
          {...(secret && forSecrets)}
          {...input}
          onFocus={(event) => (setFocused(true), input.onFocus?.(event))}
          onBlur={(event) => (setFocused(false), input.onBlur?.(event))}
          style={[
            styles.input,
            textStyle,
            growsWithText,
            showsIcon && styles.besideIcon,
            {
              minHeight: Math.max(target.button, lines * Number(textStyle.lineHeight) + 30),
              backgroundColor: colours.card,
              borderColor: problem ? colours.danger : focused ? colours.primary : colours.edge,
            },
          ]}
        />
        {showsIcon ? (
          <View style={styles.icon}>
            <Icon icon={icon} />
          </View>
        ) : null}
      </View>
      {problem ? (
        <Text face="bold" kind="small" tone="danger">
          {problem}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.hair },
  input: {
    width: '100%',
    paddingHorizontal: space.snug,
    paddingTop: 13,
    paddingBottom: 13,
    borderWidth: 2,
    borderRadius: radius,
    textAlignVertical: 'top',
  },
  besideIcon: { paddingStart: 56 },
  icon: {
    position: 'absolute',
    start: space.gap,
    top: 0,
    bottom: 0,
    justifyContent: 'center',
    pointerEvents: 'none',
  },
});
