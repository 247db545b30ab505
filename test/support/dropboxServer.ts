import { createHash, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { buffer as readBuffer } from 'node:stream/consumers';

export const APP_KEY = 'test-app-key';

const REGISTERED_REDIRECT_URI = 'tischbeleg://dropbox';
const BLOCK_SIZE = 4 * 1024 * 1024;
const BAD_REQUEST = { status: 400, body: 'Error in call to API function' };
const INVALID_GRANT = { status: 400, body: { error: 'invalid_grant' } };

const CORS_HEADERS = {
  'Access-Control-Allow-Origin': '*',
  'Access-Control-Allow-Headers': 'Authorization, Content-Type, Dropbox-API-Arg',
  'Access-Control-Expose-Headers': 'Retry-After',
};

export function buildErrorResponse(status, tag, reasonTag?) {
  const reason = reasonTag && { '.tag': reasonTag };
  return { status, body: { error_summary: `${tag}/...`, error: { '.tag': tag, reason } } };
}

function computeSha256(content) {
  return createHash('sha256').update(content).digest();
}

function computeContentHash(content) {
  const digests = [];
  for (let offset = 0; offset < content.length; offset += BLOCK_SIZE) {
    digests.push(computeSha256(content.subarray(offset, offset + BLOCK_SIZE)));
  }
  return computeSha256(Buffer.concat(digests)).toString('hex');
}

/** A loopback HTTP server that enforces the documented rules of the Dropbox routes in use. */
export class DropboxServer {
  files = new Map();
  accessTokens = new Set();
  refreshTokens = new Set();
  accountId = 'dbid:1';
  refreshCount = 0;
  uploadCount = 0;
  /** The number of files to store without answering the request. */
  lostResponseCount = 0;
  /** Runs before each request is handled. */
  onRequest = async (_route) => undefined;
  /** Maps a route to the response for its next request, or to "stall". */
  nextResponses = new Map();

  private authorization;
  private httpServer = createServer((request, response) => this.handleRequest(request, response));

  /** Resolves to the base URL. */
  async start() {
    await once(this.httpServer.listen(0, '127.0.0.1'), 'listening');
    return `http://127.0.0.1:${this.httpServer.address().port}`;
  }

  stop() {
    this.httpServer.close().closeAllConnections();
  }

  /** Stands in for the consent page. Returns the URL to which it redirects. */
  grantAccess(authorizationUrl) {
    this.authorization = Object.fromEntries(new URL(authorizationUrl).searchParams);
    return `${REGISTERED_REDIRECT_URI}?code=test-code&state=${this.authorization.state}`;
  }

  private async handleRequest(request, response) {
    const content = await readBuffer(request);
    await this.onRequest(request.url);
    const result = request.method === 'OPTIONS' ? {} : this.routeRequest(request, content);
    if (result === 'stall') return;
    if (result === 'disconnect') return response.destroy();

    const { status = 200, headers, body = '' } = result;
    response.writeHead(status, { ...CORS_HEADERS, ...headers });
    response.end(typeof body === 'string' ? body : JSON.stringify(body));
  }

  private routeRequest({ url, headers }, content) {
    const nextResponse = this.nextResponses.get(url);
    if (this.nextResponses.delete(url)) return nextResponse;
    if (url === '/oauth2/token') return this.issueToken(headers, content);
    if (!this.accessTokens.has(headers.authorization?.replace('Bearer ', ''))) {
      return buildErrorResponse(401, 'expired_access_token');
    }
    if (url === '/2/files/upload') return this.storeFile(headers, content);
    if (headers['content-type'] || content.length > 0) return BAD_REQUEST;
    if (url === '/2/users/get_current_account') return this.getAccount();
    if (url === '/2/auth/token/revoke') return this.revokeTokens();
    return { status: 404 };
  }

  private issueToken(headers, content) {
    const form = Object.fromEntries(new URLSearchParams(content.toString()));
    const isForm = headers['content-type'].startsWith('application/x-www-form-urlencoded');
    if (!isForm || form.client_id !== APP_KEY) return BAD_REQUEST;

    const body = { access_token: randomUUID(), expires_in: 14_400 };
    if (form.grant_type === 'refresh_token') {
      if (!this.refreshTokens.has(form.refresh_token)) return INVALID_GRANT;
      this.refreshCount++;
    } else {
      if (!this.isValidCodeGrant(form)) return INVALID_GRANT;
      if (this.authorization.token_access_type === 'offline') {
        body.refresh_token = randomUUID();
        this.refreshTokens.add(body.refresh_token);
      }
    }
    this.accessTokens.add(body.access_token);
    return { body };
  }

  private isValidCodeGrant(form) {
    return (
      form.grant_type === 'authorization_code' &&
      form.code === 'test-code' &&
      form.redirect_uri === REGISTERED_REDIRECT_URI &&
      computeSha256(form.code_verifier).toString('base64url') === this.authorization.code_challenge
    );
  }

  private hasScope(scope) {
    return this.authorization.scope.split(' ').includes(scope);
  }

  private getAccount() {
    if (!this.hasScope('account_info.read')) return buildErrorResponse(401, 'missing_scope');
    return { body: { account_id: this.accountId, name: { display_name: 'Jonas Weber' } } };
  }

  revokeTokens() {
    this.accessTokens.clear();
    this.refreshTokens.clear();
    return { body: 'null' };
  }

  private storeFile(headers, content) {
    if (!this.hasScope('files.content.write')) return buildErrorResponse(401, 'missing_scope');
    const isAscii = /^[ -~]+$/.test(headers['dropbox-api-arg']);
    if (!isAscii || headers['content-type'] !== 'application/octet-stream') return BAD_REQUEST;

    const { path, mode, autorename, content_hash } = JSON.parse(headers['dropbox-api-arg']);
    if (!path.startsWith('/')) return BAD_REQUEST;
    if (content_hash !== computeContentHash(content)) {
      return buildErrorResponse(409, 'content_hash_mismatch');
    }

    let storedPath = path;
    const hasConflict = () =>
      mode !== 'overwrite' && this.files.get(storedPath)?.equals(content) === false;
    if (hasConflict() && !autorename) return buildErrorResponse(409, 'path', 'conflict');
    for (let copyNumber = 2; hasConflict(); copyNumber++) {
      storedPath = path.replace(/\.pdf$/, ` (${copyNumber}).pdf`);
    }
    this.files.set(storedPath, content);
    this.uploadCount++;
    if (this.lostResponseCount-- > 0) return 'disconnect';
    return { body: { name: storedPath.split('/').at(-1), path_display: storedPath } };
  }
}
