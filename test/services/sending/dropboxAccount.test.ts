import { getDropboxStatus, linkDropbox, unlinkDropbox } from '@/services/sending/dropboxAccount';

import { createServices, restartServices } from '../../support/services';

let services;

beforeEach(async () => {
  services = await createServices();
});

test('a new installation deletes the token of an earlier one', () => {
  expect(services.dropbox.unlinkAccount).toHaveBeenCalledTimes(1);
});

test('a restart keeps the token of a linked account', async () => {
  await linkDropbox(services);
  services.dropbox.unlinkAccount.mockClear();
  await restartServices(services);
  expect(services.dropbox.unlinkAccount).not.toHaveBeenCalled();
});

test('the status is "expired" after a backup is restored without the token', async () => {
  await linkDropbox(services);
  services.dropbox.hasToken.mockResolvedValue(false);
  expect(await getDropboxStatus(services)).toBe('expired');
});

test('the status is "unlinked" after unlinking', async () => {
  await linkDropbox(services);
  await unlinkDropbox(services);
  expect(await getDropboxStatus(services)).toBe('unlinked');
});
