import type { ReactElement } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';

import { ActionBar } from '@/components/ActionBar';
import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { ScrollPage } from '@/components/ScrollPage';
import { Text } from '@/components/Text';
import { useTask } from '@/components/useTask';
import { continueWithoutAccount } from '@/store/account/signIn';
import { useAppDispatch } from '@/store/hooks';
import { layout, radius, size, space, stroke, themedStyles } from '@/styles';

import { SignInForm } from './SignInForm';

/** What a new install opens on. */
export function Welcome(): ReactElement {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const task = useTask();
  return (
    <KeyboardAvoidingView behavior="padding" style={layout.fill}>
      <Screen>
        <ScrollPage>
          <View style={[layout.stack, styles.column]}>
            <View style={styles.sign}>
              <View style={[layout.row, styles.border]}>
                <Icon name="fuel" color="onSign" size={size.iconLarge} />
                <View style={layout.fill}>
                  <Text preset="figure" color="onSign" role="heading">
                    Fuel Ledger
                  </Text>
                  <Text preset="detail" color="onSignMuted">
                    What your vehicle really costs
                  </Text>
                </View>
              </View>
            </View>
            <SignInForm intro="Sign in to keep your garage the same on every device. No password needed." />
          </View>
        </ScrollPage>
        <ActionBar>
          <Notice message={task.failure} />
          <Button
            label="Continue without an account"
            kind="secondary"
            onPress={() =>
              task.run('That was not saved.', () => dispatch(continueWithoutAccount()))
            }
          />
        </ActionBar>
      </Screen>
    </KeyboardAvoidingView>
  );
}

const useStyles = themedStyles((colors) => ({
  column: { width: '100%', maxWidth: size.dialog, margin: 'auto', paddingTop: space.md },
  sign: { backgroundColor: colors.sign, borderRadius: radius.lg, padding: space.xs },
  border: {
    gap: space.md,
    padding: space.lg,
    borderRadius: radius.md,
    borderWidth: stroke.medium,
    borderColor: colors.onSign,
  },
}));
