import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { layout, themedStyles } from '@/styles';

import { Button } from '../Button';
import { Header } from '../Header';
import { Screen } from '../Screen';
import { Overlay } from './Overlay';

export interface SheetProps {
  title: string;
  subtitle?: string;
  onClose: () => void;
  children: ReactNode;
}

export function SheetHeader({
  title,
  subtitle,
  onClose,
}: Omit<SheetProps, 'children'>): ReactElement {
  return (
    <Header title={title} subtitle={subtitle}>
      <Button label="Close" icon="close" iconOnly kind="plain" onPress={onClose} />
    </Header>
  );
}

/** A full-screen sheet, which ends above the keyboard. */
export function Page({ children, ...header }: SheetProps): ReactElement {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  return (
    <Overlay title={header.title} place="page" onDismiss={header.onClose} style={styles.page}>
      {/* Android draws edge to edge and no longer resizes for the keyboard, so both phones pad.
          The keyboard covers the bottom inset, which the offset takes back. */}
      <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-bottom} style={layout.fill}>
        <Screen>
          <SheetHeader {...header} />
          {children}
        </Screen>
      </KeyboardAvoidingView>
    </Overlay>
  );
}

const useStyles = themedStyles((colors) => ({
  page: { flex: 1, backgroundColor: colors.background },
}));
