import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

const handlers = new Set<() => void>();

/** Does what Back does on the screen or sheet in front. False if that is to leave the app. */
export function goBack(): boolean {
  const front = [...handlers].at(-1);
  front?.();
  return front !== undefined;
}

/** Handles Android's back button, and the browser's Back and Escape key, while `active`. */
export function useBack(active: boolean, onBack: () => void): void {
  const back = useEffectEvent(onBack);
  useEffect(() => {
    if (!active) return;
    if (Platform.OS === 'web') {
      const handler = (): void => back();
      // Text inputs stop key events from bubbling, so this listens on the way down.
      const onKey = ({ key, repeat, isComposing }: KeyboardEvent): void => {
        if (key === 'Escape' && !repeat && !isComposing) back();
      };
      handlers.add(handler);
      document.addEventListener('keydown', onKey, true);
      return () => {
        handlers.delete(handler);
        document.removeEventListener('keydown', onKey, true);
      };
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      back();
      return true;
    });
    return () => subscription.remove();
  }, [active]);
}
