import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Handles Android's back button, and the Escape key on the web, while `active`. */
export function useBack(active: boolean, onBack: () => void): void {
  const back = useEffectEvent(onBack);
  useEffect(() => {
    if (!active) return;
    if (Platform.OS === 'web') {
      // Text inputs stop key events from bubbling, so this listens on the way down.
      const onKey = ({ key }: KeyboardEvent): void => {
        if (key === 'Escape') back();
      };
      document.addEventListener('keydown', onKey, true);
      return () => document.removeEventListener('keydown', onKey, true);
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      back();
      return true;
    });
    return () => subscription.remove();
  }, [active]);
}
