import { createRemoteJWKSet, errors, type JWTPayload, jwtVerify, type JWTVerifyGetKey } from 'jose';

import { readEmail } from '@/domain/sync/email';

import { Refusal } from '../http/refusal';
import { logFault } from '../log';
import type { GoogleSettings } from '../settings';

export interface GoogleUser {
  sub: string;
  email: string;
  /** Google hosts the address. Any other it checked once, and it may have changed hands since. */
  ownsEmail: boolean;
}

const badToken = (): Refusal =>
  new Refusal('badGoogleToken', 'Google did not confirm that sign-in. Try again.');

function userOf({ sub, email: claimed, email_verified, hd }: JWTPayload): GoogleUser {
  if (typeof sub !== 'string' || !/^[!-~]{1,255}$/.test(sub)) throw badToken();
  const email = (typeof claimed === 'string' && readEmail(claimed)) || '';
  const isHosted = email.endsWith('@gmail.com') || (email !== '' && Boolean(hd));
  return { sub, email, ownsEmail: isHosted && email_verified === true };
}

/** Google's keys, cached. Failing to fetch them is no fault of the token's. */
function keysAt(url: string): JWTVerifyGetKey {
  const keys = createRemoteJWKSet(new URL(url));
  return (header, token) =>
    keys(header, token).catch((error: unknown) => {
      const namesNoKey =
        error instanceof errors.JWKSNoMatchingKey ||
        error instanceof errors.JWKSMultipleMatchingKeys;
      if (namesNoKey) throw error;
      logFault("Fetching Google's keys", error);
      throw new Refusal('unavailable', 'Google could not be reached. Try later, or use email.');
    });
}

export function googleChecker(
  google: GoogleSettings | undefined,
): (idToken: string) => Promise<GoogleUser> {
  if (!google) {
    return () => Promise.reject(new Refusal('notSetUp', 'This server has no Google sign-in.'));
  }
  const keys = keysAt(google.keysUrl);
  const checks = {
    algorithms: ['RS256'],
    issuer: google.issuers,
    audience: [google.webClientId, google.iosClientId ?? []].flat(),
    requiredClaims: ['exp'],
  };
  return async (idToken) => {
    const { payload } = await jwtVerify(idToken, keys, checks).catch((error: unknown) => {
      throw error instanceof Refusal ? error : badToken();
    });
    return userOf(payload);
  };
}
