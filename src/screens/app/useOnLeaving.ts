import { NavigationContext } from '@react-navigation/native';
import { use, useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

/** Runs when the person leaves this screen or the app. A Face ID prompt is not leaving. */
export function useOnLeaving(leave: () => void): void {
  const navigation = use(NavigationContext);
  const onLeave = useEffectEvent(leave);
  useEffect(() => {
    const app = AppState.addEventListener('change', (state) => state === 'background' && onLeave());
    const stopListening = navigation?.addListener('blur', () => onLeave());
    return () => {
      app.remove();
      stopListening?.();
    };
  }, [navigation]);
}
