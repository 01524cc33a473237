import type * as Phone from './google';

/** `web/googleIdentity.ts` does the rest. */
export const canUseGoogle: typeof Phone.canUseGoogle = () => true;
