import type * as Phone from './defaultServer';

export const defaultServer: typeof Phone.defaultServer = () => {
  const folder = new URL('.', location.href);
  folder.port = process.env.EXPO_PUBLIC_SERVER_PORT ?? folder.port;
  return process.env.EXPO_PUBLIC_SERVER_URL || folder.href.replace(/\/$/, '');
};
