import { useEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  KeyboardAvoidingView,
  Modal,
  ScrollView,
  StyleSheet,
  View,
  type HostInstance,
  type ScrollViewInstance,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from './Button';
import { flowing } from './direction';
import { focusableByScript, LastPressedContext, moveFocusTo } from './focus';
import { Text } from './Text';
import { columnWidth, radius, space, useTheme } from './theme';
import { useFieldInView } from './useFieldInView';

type Props = {
  title: string;
  cancelLabel?: string;
  /** Leaves focus with a field that takes it itself. */
  keepsFocus?: boolean;
  onCancel(): void;
  children: ReactNode;
};

/** A question over the screen. A shaky tap outside it does nothing. Show one with `useSheet`. */
export function Sheet({ title, cancelLabel, keepsFocus, onCancel, children }: Props): ReactNode {
  const { t } = useTranslation();
  const { colours } = useTheme();
  const insets = useSafeAreaInsets();
  const heading = useRef<HostInstance>(null);
  const scroll = useRef<ScrollViewInstance>(null);
  useFieldInView(() => scroll.current);
  const focusHeading = (): void => (keepsFocus ? undefined : moveFocusTo(heading.current));
  useEffect(focusHeading, [title, keepsFocus]);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      aria-label={title}
      onShow={focusHeading}
      onRequestClose={onCancel}
    >
      <LastPressedContext value={null}>
        <KeyboardAvoidingView
          {...flowing(t('common.direction'))}
          behavior="padding"
          onAccessibilityEscape={onCancel}
          style={[
            styles.scrim,
            keepsFocus && styles.clearOfKeyboard,
            { backgroundColor: colours.scrim, paddingTop: insets.top },
          ]}
        >
          <View
            style={[styles.sheet, keepsFocus && styles.floating, { backgroundColor: colours.page }]}
          >
            <ScrollView
              ref={scroll}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={styles.content}
            >
              <Text kind="heading" ref={heading} {...focusableByScript}>
                {title}
              </Text>
              {children}
            </ScrollView>
            <View
              style={[
                styles.cancel,
                { borderColor: colours.hairline, marginBottom: insets.bottom },
              ]}
            >
              <Button label={cancelLabel ?? t('common.cancel')} onPress={onCancel} />
            </View>
          </View>
        </KeyboardAvoidingView>
      </LastPressedContext>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  // Android may never tell a modal of its keyboard, so a sheet that opens on a field goes on top.
  clearOfKeyboard: { justifyContent: 'flex-start' },
  floating: { borderRadius: radius },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: columnWidth,
    marginTop: space.section,
    borderTopLeftRadius: radius,
    borderTopRightRadius: radius,
  },
  content: { gap: space.snug, padding: space.gap, paddingTop: space.section },
  cancel: { paddingHorizontal: space.gap, paddingVertical: space.snug, borderTopWidth: 1 },
});
