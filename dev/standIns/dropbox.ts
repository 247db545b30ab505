import type { DropboxClient, LinkResult } from '@/interfaces/dropbox';

import { getOption } from '../options';
import { showDialog } from './systemDialogs';

const TOKEN_KEY = 'fakeDropboxToken';
const mode = getOption('dropbox');
let shouldRefuseToken = mode === 'unauthorized';

function signIn(accountName: string): LinkResult {
  return navigator.onLine
    ? { outcome: 'linked', accountId: accountName, accountName }
    : { outcome: 'failed' };
}

export const dropbox: DropboxClient = {
  hasToken: async () => localStorage.getItem(TOKEN_KEY) !== null,
  unlinkAccount: async () => localStorage.removeItem(TOKEN_KEY),

  async linkAccount() {
    const result = await showDialog<LinkResult>('Dropbox sign-in', ['Test account: Jonas Weber'], {
      Allow: signIn('Jonas Weber'),
      'Use another account': signIn('Weber Consulting'),
      Cancel: { outcome: 'cancelled' },
    });
    if (result.outcome === 'linked') localStorage.setItem(TOKEN_KEY, 'linked');
    return result;
  },

  async uploadFile(remotePath) {
    if (mode === 'offline' || !navigator.onLine)
      return { outcome: 'transientFailure', error: 'network' };
    if (mode === 'refused') return { outcome: 'permanentFailure', error: 'insufficientSpace' };
    if (shouldRefuseToken) {
      shouldRefuseToken = false;
      localStorage.removeItem(TOKEN_KEY);
      return { outcome: 'unauthorized' };
    }
    return { outcome: 'done', remotePath };
  },
};
