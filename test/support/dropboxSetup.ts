import { deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';
import { openAuthSessionAsync } from 'expo-web-browser';

import { createDropboxClient } from '@/adapters/dropbox/dropboxClient';

import { APP_KEY, DropboxServer } from './dropboxServer';

/** Connects the mocked secure store and browser to a new loopback server. */
export async function startDropboxServer() {
  const server = new DropboxServer();
  const url = await server.start();

  const secureItems = new Map();
  getItemAsync.mockImplementation(async (key) => secureItems.get(key) ?? null);
  setItemAsync.mockImplementation(async (key, value) => secureItems.set(key, value));
  deleteItemAsync.mockImplementation(async (key) => secureItems.delete(key));
  openAuthSessionAsync.mockImplementation(async (authorizationUrl) => ({
    type: 'success',
    url: server.grantAccess(authorizationUrl),
  }));

  const createClient = (timeoutMs = 20_000) =>
    createDropboxClient(APP_KEY, { apiUrl: url, contentUrl: url, timeoutMs });
  return { server, secureItems, createClient };
}
