import { join, resolve } from 'node:path';

import { DEFAULT_PORT } from '@/domain/sync/protocol';

export interface GoogleSettings {
  webClientId: string;
  iosClientId: string | undefined;
  issuers: string[];
  keysUrl: string;
}

export interface Settings {
  host: string;
  port: number;
  databaseUrl: string | undefined;
  /** Used when there is no `databaseUrl`. */
  databaseFile: string;
  smtp: { url: string; from: string } | undefined;
  google: GoogleSettings | undefined;
  webDir: string;
  allowedOrigins: string[];
  trustedProxies: string[];
  codesPerClient: number;
  syncsPerMinute: number;
  accountRecords: number;
  accountBytes: number;
}

const GOOGLE_ISSUERS = ['https://accounts.google.com', 'accounts.google.com'];
const GOOGLE_KEYS_URL = 'https://www.googleapis.com/oauth2/v3/certs';

/** Throws, naming the setting, on a value that makes no sense. An empty one counts as unset. */
export function readSettings(env: Record<string, string | undefined>): Settings {
  const text = (name: string): string | undefined => env[name]?.trim() || undefined;
  const list = (name: string): string[] => text(name)?.split(/\s*,\s*/) ?? [];

  function count(name: string, otherwise: number): number {
    const value = text(name) ?? String(otherwise);
    if (!/^\d{1,15}$/.test(value)) throw new Error(`${name} must be a whole number.`);
    return Number(value);
  }

  // The value stays out of the message: it may hold a password.
  function address(name: string, schemes: string[], value = text(name)): string | undefined {
    if (value === undefined || schemes.some((scheme) => value.startsWith(`${scheme}://`))) {
      return value;
    }
    throw new Error(`${name} must start with ${schemes.join(':// or ')}://.`);
  }

  const smtpUrl = address('SMTP_URL', ['smtp', 'smtps']);
  const webClientId = text('GOOGLE_CLIENT_ID');
  const issuer = text('GOOGLE_ISSUER');
  return {
    host: text('HOST') ?? '127.0.0.1',
    port: count('PORT', DEFAULT_PORT),
    databaseUrl: address('DATABASE_URL', ['postgres', 'postgresql']),
    databaseFile: resolve(text('DATA_DIR') ?? 'data', 'fuel-ledger.db'),
    smtp: smtpUrl
      ? { url: smtpUrl, from: text('MAIL_FROM') ?? 'Fuel Ledger <fuel-ledger@localhost>' }
      : undefined,
    google: webClientId
      ? {
          webClientId,
          iosClientId: text('GOOGLE_IOS_CLIENT_ID'),
          issuers: issuer ? [issuer] : GOOGLE_ISSUERS,
          keysUrl: address('GOOGLE_KEYS_URL', ['https', 'http']) ?? GOOGLE_KEYS_URL,
        }
      : undefined,
    webDir: resolve(text('WEB_DIR') ?? join(__dirname, '../dist/web')),
    allowedOrigins: list('ALLOWED_ORIGINS').map(
      (origin) => new URL(address('ALLOWED_ORIGINS', ['https', 'http'], origin)!).origin,
    ),
    trustedProxies: list('TRUST_PROXY'),
    codesPerClient: count('CODES_PER_CLIENT', 100),
    syncsPerMinute: count('SYNCS_PER_MINUTE', 1_200),
    accountRecords: count('ACCOUNT_RECORDS', 500_000),
    accountBytes: count('ACCOUNT_MEGABYTES', 1_000) * 1e6,
  };
}
