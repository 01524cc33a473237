import { type ReactElement, type ReactNode, useEffect } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { ProgressBar } from '@/components/ProgressBar';
import { useInFront } from '@/components/sheets/Layer';
import { Text } from '@/components/Text';
import { useNavigate } from '@/components/useNavigate';
import { changeLocal } from '@/domain/garage/changes';
import { likeNamed, pairKey } from '@/domain/garage/mergeVehicles';
import type { LocalSettings } from '@/domain/records/settings';
import { changesText } from '@/domain/sync/wording';
import {
  selectAccount,
  selectCatchingUp,
  selectRejected,
  selectSync,
} from '@/store/account/selectors';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { commit } from '@/store/persistence';
import { selectLocal, selectLogs } from '@/store/selectors';
import { signInShown } from '@/store/syncSlice';
import { layout, size, space, themedStyles } from '@/styles';

function Banner({ text, children }: { text?: string; children?: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <View style={[layout.content, styles.room]}>
      <Card style={styles.card}>
        {text ? (
          <View style={[layout.spread, styles.line]}>
            <Text preset="detail" aria-live="polite" style={styles.text}>
              {text}
            </Text>
            <View style={layout.row}>{children}</View>
          </View>
        ) : (
          children
        )}
      </Card>
    </View>
  );
}

/** The one thing about the account that most needs saying on Home, if any does. */
export function SyncBanner(): ReactElement | null {
  const dispatch = useAppDispatch();
  const navigate = useNavigate();
  const account = useAppSelector(selectAccount);
  const { progress, failure, signInDue } = useAppSelector(selectSync);
  const catchingUp = useAppSelector(selectCatchingUp);
  const rejected = useAppSelector(selectRejected).length;
  const { keptApart = [], deletionSeen } = useAppSelector(selectLocal);
  const twins = likeNamed(useAppSelector(selectLogs), keptApart);
  // If this is not stored, the banner stays, and can be tapped again.
  const remember = (local: LocalSettings): void =>
    void dispatch(commit(changeLocal(local))).catch(() => {});

  // Only once Home is in front, so that no form is interrupted.
  const opensSignIn = useInFront() && signInDue;
  useEffect(() => {
    if (!opensSignIn) return;
    dispatch(signInShown());
    navigate.open('SignIn');
  }, [opensSignIn, dispatch, navigate]);

  if (account?.ended === 'accountDeleted') {
    return deletionSeen ? null : (
      <Banner text="Your account was deleted. This device keeps its copy, and no longer syncs.">
        <Button label="OK" kind="secondary" onPress={() => remember({ deletionSeen: true })} />
      </Banner>
    );
  }
  if (account?.ended) {
    return (
      <Banner text="Signed out. New entries wait on this device.">
        <Button label="Sign in" kind="secondary" onPress={() => navigate.open('SignIn')} />
      </Banner>
    );
  }
  if (catchingUp && failure)
    return <Banner text={`Some entries may not be here yet. ${failure}`} />;
  if (catchingUp || progress) {
    return (
      <Banner>
        <ProgressBar
          label={`${progress?.step ?? 'Syncing'} your garage`}
          done={progress?.done ?? 0}
        />
      </Banner>
    );
  }
  if (rejected > 0) {
    return (
      <Banner text={`The server rejected ${changesText(rejected)}.`}>
        <Button label="Review" kind="secondary" onPress={() => navigate.open('Settings')} />
      </Banner>
    );
  }
  return twins ? (
    <Banner text={`Two vehicles are called ${twins[0].vehicle.name}. Are they the same one?`}>
      <Button
        label="Keep both"
        kind="plain"
        onPress={() => remember({ keptApart: [...keptApart, pairKey(twins)] })}
      />
      <Button label="Merge" kind="secondary" onPress={() => navigate.open('Merge')} />
    </Banner>
  ) : null;
}

const useStyles = themedStyles(() => ({
  room: { paddingBottom: space.sm },
  card: { paddingVertical: space.md },
  line: { justifyContent: 'flex-end', rowGap: space.sm },
  text: { flexGrow: 1, flexShrink: 1, flexBasis: size.column + size.touch },
}));
