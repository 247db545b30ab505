import type { DropboxClient, UploadResult } from '@/interfaces/dropbox';

import { type ApiConfig, createDropboxApi } from './api';
import { requestAuthorization } from './authorization';
import {
  accessTokenSchema,
  accountSchema,
  classifyFailure,
  codeExchangeSchema,
  fileMetadataSchema,
  parseSuccess,
  type UploadFailure,
} from './responses';
import { deleteRefreshToken, readRefreshToken, saveRefreshToken } from './tokenStore';

const EARLY_REFRESH_MS = 5 * 60_000;

interface Session {
  refreshToken: string;
  accessToken: string;
  refreshAtMs: number;
}

export function createDropboxClient(appKey: string, config: ApiConfig): DropboxClient {
  const api = createDropboxApi(appKey, config);
  // The access token stays in memory, because it can exceed the secure store's size limit.
  let session: Session | null = null;

  async function getAccessToken(refreshToken: string): Promise<string | UploadFailure> {
    if (session?.refreshToken === refreshToken && Date.now() < session.refreshAtMs) {
      return session.accessToken;
    }
    const response = await api.refreshAccessToken(refreshToken);
    const token = parseSuccess(response, accessTokenSchema);
    if (!token) return classifyFailure(response);

    const refreshAtMs = Date.now() + token.expires_in * 1000 - EARLY_REFRESH_MS;
    session = { refreshToken, accessToken: token.access_token, refreshAtMs };
    return token.access_token;
  }

  async function sendUpload(remotePath: string, bytes: Uint8Array): Promise<UploadResult> {
    const refreshToken = await readRefreshToken();
    if (!refreshToken) return { outcome: 'unauthorized' };
    const accessToken = await getAccessToken(refreshToken);
    if (typeof accessToken !== 'string') return accessToken;

    const response = await api.uploadFile(accessToken, remotePath, bytes);
    const file = parseSuccess(response, fileMetadataSchema);
    if (!file) return classifyFailure(response);

    const directory = remotePath.slice(0, remotePath.lastIndexOf('/'));
    return { outcome: 'done', remotePath: file.path_display ?? `${directory}/${file.name}` };
  }

  async function revokeToken(refreshToken: string): Promise<void> {
    const accessToken = await getAccessToken(refreshToken);
    session = null;
    if (typeof accessToken === 'string') await api.revokeToken(accessToken);
  }

  return {
    hasToken: async () => (await readRefreshToken()) !== null,

    async linkAccount() {
      const authorization = await requestAuthorization(appKey);
      if (authorization.outcome !== 'authorized') return authorization;

      const tokenResponse = await api.exchangeCode(authorization.code, authorization.codeVerifier);
      const tokens = parseSuccess(tokenResponse, codeExchangeSchema);
      if (!tokens) return { outcome: 'failed' };
      const account = parseSuccess(await api.getAccount(tokens.access_token), accountSchema);
      if (!account) return { outcome: 'failed' };

      await saveRefreshToken(tokens.refresh_token);
      return { outcome: 'linked', accountName: account.name.display_name };
    },

    async unlinkAccount() {
      const refreshToken = await readRefreshToken();
      if (!refreshToken) return;
      await deleteRefreshToken();
      void revokeToken(refreshToken);
    },

    async uploadFile(remotePath, bytes) {
      const firstResult = await sendUpload(remotePath, bytes);
      if (firstResult.outcome !== 'unauthorized') return firstResult;

      // The second attempt starts with a refresh.
      session = null;
      const secondResult = await sendUpload(remotePath, bytes);
      if (secondResult.outcome === 'unauthorized') await deleteRefreshToken();
      return secondResult;
    },
  };
}
