import { act, screen } from '@testing-library/react-native';
import { GoogleOneTapSignIn } from 'react-native-nitro-google-signin';
import { Platform } from 'react-native';

import { startGoogle } from '../support/google';
import { startServer } from '../support/server';
import { disk } from '../support/storage';
import { addFillUp, addVehicle, button, figure, launch, tap, type, wait } from './driver';

const mockKeychain = new Map();
const mockNetwork = { online: true, requests: 0 };

jest.mock('expo-secure-store', () => ({
  getItemAsync: async (key) => mockKeychain.get(key) ?? null,
  setItemAsync: async (key, value) => void mockKeychain.set(key, value),
  deleteItemAsync: async (key) => void mockKeychain.delete(key),
}));
jest.mock('expo-network', () => ({ addNetworkStateListener: () => ({ remove() {} }) }));
jest.mock('react-native-nitro-google-signin', () => ({
  GoogleOneTapSignIn: { configure() {}, checkPlayServices() {}, presentExplicitSignIn: jest.fn() },
}));
// The presets have no XMLHttpRequest that reaches anything, so Node's client carries the requests.
jest.mock('@/services/account/http', () => ({
  send: (server, { method, path, query, body }, token) => {
    mockNetwork.requests++;
    const url = `${server}${path}${query ? `?since=${query.since}` : ''}`;
    const answer =
      mockNetwork.online && require('../support/http').call(method, url, { body, token });
    return answer ? answer.then(({ status, body: data }) => ({ status, data })) : null;
  },
}));

const realTimeout = setTimeout;
let google, server;

beforeAll(async () => {
  google = await startGoogle();
  server = await startServer({ env: { ...google.env, ACCOUNT_RECORDS: '2' } });
});
afterAll(async () => {
  jest.useRealTimers();
  await server.stop();
  await google.stop();
});
beforeEach(() => {
  // The SMTP server runs in this process, on its real clock and callbacks.
  jest.useFakeTimers({
    now: Date.now(),
    doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'],
  });
  mockKeychain.clear();
  Object.assign(mockNetwork, { online: true, requests: 0 });
});

/** Lets the app's timers and the real network run until the text is on screen. */
async function sees(text) {
  for (let tries = 0; tries < 600 && screen.queryAllByText(text).length === 0; tries++) {
    await act(() => new Promise((resolve) => realTimeout(resolve, 25)));
    await wait(100);
  }
  expect(screen.getAllByText(text)).not.toHaveLength(0);
}

async function launchOnServer() {
  await launch({ toSignIn: true });
  await tap('Choose a server');
  type({ 'Server address': server.url });
  await tap('Save');
}

async function askForCode(email) {
  type({ Email: email });
  await tap('Send code');
  await sees(/is on its way to/);
}

async function enterCode(code) {
  type({ Code: code });
  await tap('Sign in');
}

test('a new install opens on Sign-in once, and without an account asks no server', async () => {
  await launchOnServer();
  await tap('Continue without an account');
  await launch({ toSignIn: true });
  await addVehicle();
  await addFillUp(12000, 30);
  await wait(60_000);
  expect([button('Send code'), mockNetwork.requests]).toEqual([null, 0]);
});

test('a driver signs in, logs offline, signs out, and finds it all again', async () => {
  const email = 'driver@example.com';
  await launchOnServer();
  type({ Email: 'driver' });
  await tap('Send code');
  await sees(/Enter an email address/);
  await askForCode(' Driver@Example.com ');
  await enterCode(server.codeFor(email) === '000000' ? '000001' : '000000');
  await sees(/That code is not right/);
  await enterCode(server.codeFor(email));
  await sees('Your garage is empty');
  expect(JSON.stringify(disk.data)).not.toContain(JSON.parse(mockKeychain.get('session')).token);

  mockNetwork.online = false;
  await addVehicle();
  await addFillUp(12000, 30);
  await tap('Settings');
  await sees(/cannot be reached/);
  expect(figure('sync-waiting')).toHaveTextContent('2 changes');
  mockNetwork.online = true;
  await tap('Sync now');
  await sees('Nothing');

  await tap('Sign out');
  await sees(/It is all in your account/);
  await tap('Sign out');
  await sees('Continue without an account');
  expect(JSON.stringify(disk.data)).not.toContain('hatchback');
  await askForCode(email);
  await enterCode(server.codeFor(email));
  await sees('Blue hatchback');

  await tap('Settings');
  await tap('Delete account');
  await tap('Delete it, and this copy');
  await sees('Continue without an account');
  expect(mockKeychain.size).toBe(0);
});

test('a rejected entry stays, and is shown with the reason', async () => {
  const email = 'full@example.com';
  await launchOnServer();
  await askForCode(email);
  await enterCode(server.codeFor(email));
  await sees('Your garage is empty');
  await addVehicle();
  await addFillUp(12000, 30);
  await addFillUp(12450, 30);
  await sees('The server rejected 1 change.');
  await sees(/15\.0/);
  await tap('Review');
  await sees(/Fill-up of .*: An account may hold at most 2 records/);
});

test('Google is offered on Android, and not by an iOS build that has no client id', async () => {
  await launchOnServer();
  await tap('Other ways to sign in');
  if (Platform.OS === 'ios') return sees('This server signs in by email only.');
  await sees('Continue with Google');
  const idToken = await google.idToken({ sub: '7', email: 'driver@gmail.com' });
  GoogleOneTapSignIn.presentExplicitSignIn.mockResolvedValue({
    type: 'success',
    data: { idToken },
  });
  await tap('Continue with Google');
  await sees('Your garage is empty');
});
