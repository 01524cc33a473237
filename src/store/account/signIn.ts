import { allOf, changeLocal, tombstoneOf } from '@/domain/garage/changes';
import type { Account } from '@/domain/records/syncing';
import { accountOf, arrivalOf, isEmpty, withAccount } from '@/domain/sync/account';
import { startAgain } from '@/domain/sync/position';
import { PATHS, type Session, type Setup } from '@/domain/sync/protocol';
import { isCodeSent, isNoContent, isPullReply, isSession, isSetup } from '@/domain/sync/replies';
import { callServer } from '@/services/account/api';
import { keepToken, tokenFor } from '@/services/account/tokens';
import { newRunId } from '@/services/ids';

import { commit, erase, inspect, write } from '../persistence';
import type { Thunk } from '../store';
import { accountChanged } from '../syncSlice';
import { callAs } from './call';
import { selectAccount, selectOpensOnSignIn } from './selectors';

export type Proof = { email: string; code: string } | { idToken: string };

/** Asks what becomes of another account's garage. Only a `deleted` one's may be kept. */
export type AskAboutCopy = (
  arrival: 'deleted' | 'foreign',
  owner: Account,
) => Promise<'keep' | 'remove' | undefined>;

export function fetchSetup(server: string): Promise<Setup> {
  return callServer(server, { method: 'GET', path: PATHS.setup, isReply: isSetup });
}

export async function sendCode(server: string, email: string): Promise<Setup['codesGoTo']> {
  const call = { path: PATHS.emailStart, body: { email }, isReply: isCodeSent };
  return (await callServer(server, { method: 'POST', ...call })).codesGoTo;
}

/** Ends a token that the device is not going to keep. Failing that, it lapses. */
export async function revoke(server: string, token: string): Promise<void> {
  const call = { path: PATHS.signOut, isReply: isNoContent };
  await callServer(server, { method: 'POST', ...call }, token).catch(() => {});
}

/** The old token's 401 says whether its account has been deleted, or lost, since it ended. */
const recheck =
  (owner: Account): Thunk<Promise<unknown>> =>
  (dispatch) =>
    dispatch(callAs(owner, { method: 'GET', path: PATHS.pull, isReply: isPullReply })).catch(
      () => {},
    );

type Outcome = 'resume' | 'keep' | 'remove';

/** False if the garage has changed hands, in another tab, since `outcome` was decided. */
const enter =
  (server: string, session: Session, outcome: Outcome, owner?: Account): Thunk<Promise<boolean>> =>
  async (dispatch) => {
    const account = { ...session, server };
    const entered = await dispatch(
      inspect(async (context, database) => {
        if (accountOf(context.garage)?.userId !== owner?.userId) return false;
        const earlier = owner && (await tokenFor(owner).catch(() => undefined));
        await keepToken(account, session.token);
        if (earlier && !owner.ended) void revoke(owner.server, earlier);
        const link = withAccount(account, context.now);
        if (outcome === 'remove') await dispatch(erase(link, database));
        else if (outcome === 'resume') await dispatch(write(link, context, database));
        else {
          const { pending, held } = context.garage.records;
          const build = allOf(
            () => ({ records: [...pending, ...held].map((each) => tombstoneOf(each, context)) }),
            () => startAgain(context, newRunId()),
            () => link,
          );
          await dispatch(write(build(context), context, database));
        }
        return true;
      }),
    );
    if (entered) dispatch(accountChanged());
    return entered;
  };

/** Resolves with whether the driver is now signed in. Sync then starts by itself. */
export const signIn =
  (server: string, proof: Proof, ask: AskAboutCopy): Thunk<Promise<boolean>> =>
  async (dispatch, getState) => {
    const path = 'idToken' in proof ? PATHS.google : PATHS.emailVerify;
    const call = { path, body: proof, isReply: isSession };
    const session = await callServer(server, { method: 'POST', ...call });

    const earlier = selectAccount(getState());
    if (earlier?.server === server && earlier.userId !== session.userId)
      await dispatch(recheck(earlier));

    for (;;) {
      const garage = await dispatch(inspect((context) => context.garage));
      const owner = accountOf(garage);
      const arrival = arrivalOf(owner, server, session);
      let outcome: Outcome | undefined;
      if (arrival === 'resume') outcome = 'resume';
      else if (arrival === 'adopt') outcome = 'keep';
      else outcome = isEmpty(garage) ? 'remove' : await ask(arrival, owner!);

      if (!outcome) {
        void revoke(server, session.token);
        return false;
      }
      if (await dispatch(enter(server, session, outcome, owner))) return true;
    }
  };

export const continueWithoutAccount = (): Thunk<Promise<void>> =>
  commit(changeLocal({ signInFirst: false }));

/** With no address, goes back to the build's own. */
export const chooseServer =
  (server: string | undefined): Thunk<Promise<void>> =>
  (dispatch, getState) =>
    dispatch(commit(changeLocal({ server, signInFirst: selectOpensOnSignIn(getState()) })));
