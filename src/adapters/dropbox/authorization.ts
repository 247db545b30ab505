import { AuthRequest, type AuthSessionResult } from 'expo-auth-session';
import pTimeout from 'p-timeout';
import { Linking } from 'react-native';

/** Registered with the Dropbox app. Its scheme is the one in app.config.ts. */
export const REDIRECT_URI = 'tischbeleg://dropbox';

const AUTHORIZATION_ENDPOINT = 'https://www.dropbox.com/oauth2/authorize';
const LATE_REDIRECT_TIMEOUT_MS = 1_000;

type AuthorizationResult =
  | { outcome: 'authorized'; code: string; codeVerifier: string }
  | { outcome: 'cancelled' }
  | { outcome: 'failed' };

/** On Android the app can become active before the redirect arrives, which reports "dismiss". */
async function promptForRedirect(request: AuthRequest): Promise<AuthSessionResult> {
  let resolveRedirect: (result: AuthSessionResult) => void;
  const redirectResult = new Promise<AuthSessionResult>((resolve) => {
    resolveRedirect = resolve;
  });
  const subscription = Linking.addEventListener('url', ({ url }) => {
    // parseReturnUrl verifies the state parameter.
    if (url.startsWith(REDIRECT_URI)) resolveRedirect(request.parseReturnUrl(url));
  });

  try {
    const result = await request.promptAsync({ authorizationEndpoint: AUTHORIZATION_ENDPOINT });
    if (result.type !== 'dismiss') return result;
    return await pTimeout(redirectResult, {
      milliseconds: LATE_REDIRECT_TIMEOUT_MS,
      fallback: () => result,
    });
  } finally {
    subscription.remove();
  }
}

/** Runs the browser part of the OAuth code flow with PKCE. */
export async function requestAuthorization(appKey: string): Promise<AuthorizationResult> {
  const request = new AuthRequest({
    clientId: appKey,
    redirectUri: REDIRECT_URI,
    scopes: ['account_info.read', 'files.content.write'],
    // Without this parameter Dropbox issues no refresh token.
    extraParams: { token_access_type: 'offline' },
  });
  const result = await promptForRedirect(request);

  if (result.type === 'success' && result.params.code && request.codeVerifier) {
    return { outcome: 'authorized', code: result.params.code, codeVerifier: request.codeVerifier };
  }
  const isCancelled = !('params' in result) || result.params.error === 'access_denied';
  return { outcome: isCancelled ? 'cancelled' : 'failed' };
}
