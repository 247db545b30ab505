import axios from 'axios';

import { REDIRECT_URI } from './authorization';
import { computeContentHash } from './contentHash';

export interface ApiConfig {
  apiUrl: string;
  contentUrl: string;
  /** For a request without a file. */
  timeoutMs: number;
}

export const PRODUCTION_API_CONFIG: ApiConfig = {
  apiUrl: 'https://api.dropboxapi.com',
  contentUrl: 'https://content.dropboxapi.com',
  timeoutMs: 90_000,
};

/** 32 kbit/s, the speed of a German mobile plan whose data volume is used up. */
const MIN_UPLOAD_BYTES_PER_MS = 4;

export const NO_RESPONSE_STATUS = 0;

export interface ApiResponse {
  /** `NO_RESPONSE_STATUS` after a network error or a timeout. */
  status: number;
  /** Parsed JSON, or the text of any other body. */
  body?: unknown;
  retryAfterHeader?: string;
}

interface DropboxApi {
  exchangeCode(code: string, codeVerifier: string): Promise<ApiResponse>;
  refreshAccessToken(refreshToken: string): Promise<ApiResponse>;
  getAccount(accessToken: string): Promise<ApiResponse>;
  revokeToken(accessToken: string): Promise<ApiResponse>;
  uploadFile(
    accessToken: string,
    path: string,
    bytes: Uint8Array,
    signal: AbortSignal,
  ): Promise<ApiResponse>;
}

/** Header values are ASCII. axios would silently drop characters such as "€". */
function encodeHeaderJson(value: object): string {
  return JSON.stringify(value).replace(
    /[\u007f-\uffff]/g,
    (character) => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );
}

export function createDropboxApi(appKey: string, config: ApiConfig): DropboxApi {
  async function postRequest(
    url: string,
    body: string | ArrayBuffer | undefined,
    headers: Record<string, string>,
    signal?: AbortSignal,
  ): Promise<ApiResponse> {
    // On Android the timeout covers the whole call, including the transfer of the body.
    const transferMs =
      typeof body === 'object' ? Math.ceil(body.byteLength / MIN_UPLOAD_BYTES_PER_MS) : 0;
    try {
      const response = await axios.post<unknown>(url, body, {
        adapter: 'xhr',
        headers,
        signal,
        timeout: config.timeoutMs + transferMs,
        validateStatus: null,
      });
      const retryAfterHeader = response.headers['retry-after'] as string | undefined;
      return { status: response.status, body: response.data, retryAfterHeader };
    } catch {
      // An AxiosError holds the request with its token, so it must not leave this function.
      return { status: NO_RESPONSE_STATUS };
    }
  }

  function requestToken(fields: Record<string, string>): Promise<ApiResponse> {
    const form = new URLSearchParams({ ...fields, client_id: appKey }).toString();
    return postRequest(`${config.apiUrl}/oauth2/token`, form, {
      'Content-Type': 'application/x-www-form-urlencoded',
    });
  }

  // Only an undefined body makes axios omit Content-Type. Dropbox refuses the default one.
  function callWithoutArguments(route: string, accessToken: string): Promise<ApiResponse> {
    return postRequest(`${config.apiUrl}/2/${route}`, undefined, {
      Authorization: `Bearer ${accessToken}`,
    });
  }

  return {
    exchangeCode: (code, codeVerifier) =>
      requestToken({
        grant_type: 'authorization_code',
        code,
        code_verifier: codeVerifier,
        redirect_uri: REDIRECT_URI,
      }),

    refreshAccessToken: (refreshToken) =>
      requestToken({ grant_type: 'refresh_token', refresh_token: refreshToken }),

    getAccount: (accessToken) => callWithoutArguments('users/get_current_account', accessToken),

    revokeToken: (accessToken) => callWithoutArguments('auth/token/revoke', accessToken),

    async uploadFile(accessToken, path, bytes, signal) {
      const headers = {
        Authorization: `Bearer ${accessToken}`,
        'Content-Type': 'application/octet-stream',
        'Dropbox-API-Arg': encodeHeaderJson({
          path,
          mode: 'add',
          content_hash: await computeContentHash(bytes),
        }),
      };
      // axios sends a typed array's whole buffer, so the body is a copy of the exact size.
      const body = new Uint8Array(bytes).buffer;
      return postRequest(`${config.contentUrl}/2/files/upload`, body, headers, signal);
    },
  };
}
