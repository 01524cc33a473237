import type { ReactElement, ReactNode } from 'react';
import {
  Platform,
  Pressable,
  type StyleProp,
  useWindowDimensions,
  View,
  type ViewStyle,
} from 'react-native';
import Modal from 'react-native-modal';

import { duration, opacity, space, themedStyles } from '@/styles';

import { useInFront } from './Layer';
import { useBack } from './useBack';

const RISE = {
  from: { translateY: space.xxl },
  to: { translateY: 0 },
};

interface Props {
  title: string;
  place: 'page' | 'bottom' | 'centre';
  /** Back, Escape, or a tap outside a bottom sheet. */
  onDismiss: () => void;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/**
 * The one user of react-native-modal. It draws in the app's own view tree, not in a native modal:
 * Android opens no keyboard for a field that is focused as a native modal appears.
 */
export function Overlay({ title, place, onDismiss, style, children }: Props): ReactElement {
  const styles = useStyles();

  const { width, height } = useWindowDimensions();
  useBack(useInFront(), onDismiss);
  // The second half of a double tap must not dismiss the question that the first half raised.
  const backdrop = (
    <Pressable
      accessible={false}
      tabIndex={-1}
      onPress={place === 'bottom' ? onDismiss : undefined}
      style={styles.scrim}
    />
  );
  return (
    <Modal
      isVisible
      coverScreen={false}
      hasBackdrop={place !== 'page'}
      // The library's own backdrop logs a React 19 error on the web.
      customBackdrop={backdrop}
      backdropOpacity={opacity.scrim}
      backdropTransitionInTiming={duration.sheet}
      deviceWidth={width}
      deviceHeight={height}
      animationIn={RISE}
      animationInTiming={duration.sheet}
      useNativeDriver={Platform.OS !== 'web'}

      // Its default would take Android's back button from `useBack` and do nothing.
      onBackButtonPress={null as never}
      style={styles[place]}
    >
      <View role="dialog" aria-label={title} onAccessibilityEscape={onDismiss} style={style}>
        {children}
      </View>
    </Modal>
  );
}

const useStyles = themedStyles((colors) => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  page: { margin: 0 },
  bottom: { margin: 0, justifyContent: 'flex-end' },
  centre: { margin: space.xl, alignItems: 'center' },
}));
