import type { ViewProps } from 'react-native';

/** Props for a layer that takes the keyboard's focus back when it is uncovered. Browsers only. */
export function useFocusReturn(_inFront: boolean): ViewProps {
  return {};
}
