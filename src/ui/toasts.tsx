import { createContext, use, useCallback, useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { announce } from './announce';
import { Text } from './Text';
import { columnWidth, radius, space, useTheme } from './theme';

const ToastContext = createContext<(message: string) => void>(announce);

/** Says briefly that something happened. What needs acting on belongs in a `Notice`. */
export function useToast(): (message: string) => void {
  return use(ToastContext);
}

const leastMilliseconds = 3000;
const millisecondsPerCharacter = 60;

export function ToastProvider({ children }: { children: ReactNode }): ReactNode {
  const { colours } = useTheme();
  const { top } = useSafeAreaInsets();
  const [toast, setToast] = useState<{ message: string } | null>(null);
  const show = useCallback((message: string) => {
    announce(message);
    setToast({ message });
  }, []);

  useEffect(() => {
    if (!toast) return undefined;
    const time = leastMilliseconds + toast.message.length * millisecondsPerCharacter;
    const timer = setTimeout(() => setToast(null), time);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={show}>
      {children}
      {toast ? (
        <View aria-hidden testID="toast" style={[styles.place, { top: top + space.tight }]}>
          <View style={[styles.toast, { backgroundColor: colours.ink }]}>
            <Text face="bold" colour={colours.page}>
              {toast.message}
            </Text>
          </View>
        </View>
      ) : null}
    </ToastContext>
  );
}

const styles = StyleSheet.create({
  // In the corner opposite Back, where it covers no answer and no button.
  place: {
    position: 'absolute',
    start: space.gap,
    end: space.gap,
    alignItems: 'flex-end',
    pointerEvents: 'none',
  },
  toast: {
    maxWidth: columnWidth,
    paddingHorizontal: space.gap,
    paddingVertical: space.tight,
    borderRadius: radius,
  },
});
