import { Platform } from 'react-native';

/** Props for a radio or a tab. react-native-web presses only buttons with the space bar. */
export function pressOnSpace(onPress: () => void): object | false {
  return (
    Platform.OS === 'web' && {
      onKeyDown: (event: KeyboardEvent) => {
        if (event.key !== ' ') return;
        event.preventDefault();
        onPress();
      },
    }
  );
}
