import { attachPhoto, pickLibraryPhoto } from '@/services/bill/photos';
import { createDraft } from '@/services/receipts/drafts';

import {
  addCompleteReceipt,
  createServices,
  readReceipt,
  restartServices,
} from '../../support/services';

test('a new photo replaces the file of the previous one', async () => {
  const services = await createServices();
  await attachPhoto(services, await addCompleteReceipt(services), {
    uri: 'second.jpg',
    rotationDegrees: 0,
  });
  expect([...services.fileStore.files.values()]).toEqual(['JPEG of second.jpg']);
});

test('a photo picked after Android destroyed the app is attached at the next start', async () => {
  const services = await createServices();
  const receiptId = await createDraft(services);
  await pickLibraryPhoto(services, receiptId);
  services.photoLibrary.getPendingPhoto.mockResolvedValue('pending.jpg');

  const { billPhotoUri } = await readReceipt(await restartServices(services), receiptId);

  expect(services.fileStore.files.get(billPhotoUri)).toBe('JPEG of pending.jpg');
});
