import type { DropboxClient, LinkResult } from '@/interfaces/dropbox';

import { getOption } from '../options';
import { showDialog } from './systemDialogs';

const TOKEN_KEY = 'fakeDropboxToken';
const mode = getOption('dropbox');
const sizeByRemotePath = new Map<string, number>();
let shouldRefuseToken = mode === 'unauthorized';

/** Mimics Dropbox's autorename, with the size standing in for the content. */
function storeFile(requestedPath: string, size: number): string {
  let remotePath = requestedPath;
  for (let copyNumber = 2; (sizeByRemotePath.get(remotePath) ?? size) !== size; copyNumber++) {
    remotePath = requestedPath.replace(/\.pdf$/, ` (${copyNumber}).pdf`);
  }
  sizeByRemotePath.set(remotePath, size);
  return remotePath;
}

export const dropbox: DropboxClient = {
  hasToken: async () => localStorage.getItem(TOKEN_KEY) !== null,
  unlinkAccount: async () => localStorage.removeItem(TOKEN_KEY),

  async linkAccount() {
    const result = await showDialog<LinkResult>('Dropbox sign-in', ['Test account: Jonas Weber'], {
      Allow: navigator.onLine
        ? { outcome: 'linked', accountName: 'Jonas Weber' }
        : { outcome: 'failed' },
      Cancel: { outcome: 'cancelled' },
    });
    if (result.outcome === 'linked') localStorage.setItem(TOKEN_KEY, 'linked');
    return result;
  },

  async uploadFile(remotePath, bytes) {
    if (mode === 'offline' || !navigator.onLine)
      return { outcome: 'transientFailure', error: 'network' };
    if (mode === 'refused') return { outcome: 'permanentFailure', error: 'insufficientSpace' };
    if (shouldRefuseToken) {
      shouldRefuseToken = false;
      localStorage.removeItem(TOKEN_KEY);
      return { outcome: 'unauthorized' };
    }
    return { outcome: 'done', remotePath: storeFile(remotePath, bytes.length) };
  },
};
