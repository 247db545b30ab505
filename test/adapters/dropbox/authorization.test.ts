import { openAuthSessionAsync } from 'expo-web-browser';
import { Linking } from 'react-native';

import { REDIRECT_URI, requestAuthorization } from '@/adapters/dropbox/authorization';

jest.mock('expo-crypto', () => jest.requireActual('../../support/expoCrypto').expoCrypto);
jest.mock('expo-web-browser');

/** `getBrowserResult` receives the state parameter of the request. */
function authorizeWith(getBrowserResult) {
  openAuthSessionAsync.mockImplementation(async (url) =>
    getBrowserResult(new URL(url).searchParams.get('state')),
  );
  return requestAuthorization('test-app-key');
}

function buildRedirect(query) {
  return { type: 'success', url: `${REDIRECT_URI}?${query}` };
}

beforeEach(() => Linking.addEventListener.mockReturnValue({ remove: jest.fn() }));

test('a redirect with another state parameter fails', async () => {
  const result = await authorizeWith(() => buildRedirect('code=abc&state=other'));

  expect(result).toEqual({ outcome: 'failed' });
});

test('refusing consent is a cancellation', async () => {
  const result = await authorizeWith((state) =>
    buildRedirect(`error=access_denied&state=${state}`),
  );

  expect(result).toEqual({ outcome: 'cancelled' });
});

test.each(['cancel', 'dismiss'])('the browser result %p is a cancellation', async (type) => {
  expect(await authorizeWith(() => ({ type }))).toEqual({ outcome: 'cancelled' });
});

test('a redirect that arrives after "dismiss" is accepted', async () => {
  const result = await authorizeWith((state) => {
    const [, emitUrl] = Linking.addEventListener.mock.lastCall;
    setTimeout(() => emitUrl(buildRedirect(`code=abc&state=${state}`)), 10);
    return { type: 'dismiss' };
  });

  expect(result).toMatchObject({ outcome: 'authorized', code: 'abc' });
});
