import type { Account } from '@/domain/records/syncing';
import { parseJson } from '@/utils/json';
import { isText, shape } from '@/utils/shape';

import { secrets } from './secrets';

type Issuer = Pick<Account, 'server' | 'userId'>;

const KEY = 'session';
const isKept = shape({ server: isText, userId: isText, token: isText });

/** The token, only for the server and the user that it was issued by and to. */
export async function tokenFor({ server, userId }: Issuer): Promise<string | undefined> {
  const kept = parseJson(await secrets.getItem(KEY));
  return isKept(kept) && kept.server === server && kept.userId === userId ? kept.token : undefined;
}

export function keepToken({ server, userId }: Issuer, token: string): Promise<void> {
  return secrets.setItem(KEY, JSON.stringify({ server, userId, token }));
}

export function forgetToken(): Promise<void> {
  return secrets.removeItem(KEY);
}
