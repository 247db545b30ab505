import type { DropboxClient, UploadResult } from '@/interfaces/dropbox';
import { addCopyNumber } from '@/pdf/buildPdfFileName';

import { type ApiConfig, type ApiResponse, createDropboxApi } from './api';
import { requestAuthorization } from './authorization';
import {
  accessTokenSchema,
  accountSchema,
  classifyFailure,
  codeExchangeSchema,
  fileMetadataSchema,
  isPathConflict,
  parseSuccess,
  type UploadFailure,
} from './responses';
import { deleteRefreshToken, readRefreshToken, saveRefreshToken } from './tokenStore';

const EARLY_REFRESH_MS = 5 * 60_000;

const MAX_COPY_NUMBER = 10;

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

  /**
   * Dropbox's own autorename would file another copy on each retry after a lost response. Trying
   * the same numbered paths in order arrives at the identical file instead.
   */
  async function uploadToFreePath(
    accessToken: string,
    remotePath: string,
    bytes: Uint8Array,
    signal: AbortSignal,
  ): Promise<ApiResponse> {
    for (let copyNumber = 1; ; copyNumber++) {
      const path = addCopyNumber(remotePath, copyNumber);
      const response = await api.uploadFile(accessToken, path, bytes, signal);
      if (!isPathConflict(response) || copyNumber === MAX_COPY_NUMBER) return response;
    }
  }

  async function sendUpload(
    remotePath: string,
    bytes: Uint8Array,
    signal: AbortSignal,
  ): Promise<UploadResult> {
    const refreshToken = await readRefreshToken();
    if (!refreshToken) return { outcome: 'unauthorized' };
    const accessToken = await getAccessToken(refreshToken);
    if (typeof accessToken !== 'string') return accessToken;

    const response = await uploadToFreePath(accessToken, remotePath, bytes, signal);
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
      return {
        outcome: 'linked',
        accountId: account.account_id,
        accountName: account.name.display_name,
      };
    },

    async unlinkAccount() {
      const refreshToken = await readRefreshToken();
      if (!refreshToken) return;
      await deleteRefreshToken();
      void revokeToken(refreshToken);
    },

    async uploadFile(remotePath, bytes, signal) {
      const firstResult = await sendUpload(remotePath, bytes, signal);
      if (firstResult.outcome !== 'unauthorized') return firstResult;

      // The second attempt starts with a refresh.
      session = null;
      const secondResult = await sendUpload(remotePath, bytes, signal);
      if (secondResult.outcome === 'unauthorized') await deleteRefreshToken();
      return secondResult;
    },
  };
}
