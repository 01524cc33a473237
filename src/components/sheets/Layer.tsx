import { createContext, type ReactElement, type ReactNode, useContext } from 'react';
import { Platform, type StyleProp, View, type ViewStyle } from 'react-native';

const InFront = createContext(true);

/** Whether the caller's screen is the one that the driver is looking at. */
export function useInFront(): boolean {
  return useContext(InFront);
}

interface Props {
  inFront: boolean;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Hides its content from screen readers and the Tab key unless it is in front. */
export function Layer({ inFront, style, children }: Props): ReactElement {
  const outerInFront = useInFront();
  return (
    <View
      collapsable={false}
      aria-hidden={!inFront}
      {...(Platform.OS === 'web' && { inert: !inFront })}
      style={style}
    >
      <InFront value={inFront && outerInFront}>{children}</InFront>
    </View>
  );
}
