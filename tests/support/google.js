import { fork } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';

export const CLIENT_ID = 'web.apps.example';

/** A local OIDC server in Google's place. Give its `env` to `startServer`. */
export async function startGoogle() {
  const child = fork(join(__dirname, 'googleProcess.mjs'), { execArgv: [] });
  const [url] = await once(child, 'message');
  let last = Promise.resolve();
  return {
    env: { GOOGLE_CLIENT_ID: CLIENT_ID, GOOGLE_ISSUER: url, GOOGLE_KEYS_URL: `${url}/jwks` },
    /** A signed ID token with these claims, and with none of those named in `without`. */
    idToken(claims, without = []) {
      last = last.then(async () => {
        child.send({ claims: { aud: CLIENT_ID, email_verified: true, ...claims }, without });
        return (await once(child, 'message'))[0];
      });
      return last;
    },
    async stop() {
      if (child.kill()) await once(child, 'exit');
    },
  };
}
