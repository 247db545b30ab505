import times from 'lodash/times';

import { addLibraryPictures, addPdf, addPhoto } from '@/services/bill/addPages';
import { listCheckedPages, sharePdfPage, waitForPages } from '@/services/bill/pages';
import { retryPreparation } from '@/services/bill/preparePages';
import { createDraft, saveEntry } from '@/services/receipts/drafts';

import { buildEntry } from '../../support/builders';
import { createDeferred } from '../../support/deferred';
import { buildLibraryPicture, buildPhoto } from '../../support/fakeAdapters';
import { buildJpeg, buildPdf, readJpegLabel } from '../../support/sampleFiles';
import {
  addPreparedPhoto,
  createServices,
  offerFile,
  readPageLabels,
  readReceipt,
  restartServices,
} from '../../support/services';

jest.useFakeTimers();

let services;
let receiptId;

beforeEach(async () => {
  services = await createServices();
  receiptId = await createDraft(services);
});

async function readPageStates() {
  return (await listCheckedPages(services, receiptId)).map(({ state }) => state);
}

function stallConversion() {
  services.imageProcessor.preparePicture.mockReturnValueOnce(createDeferred().promise);
}

async function addStalledPhoto() {
  stallConversion();
  await addPhoto(services, receiptId, buildPhoto(services.fileStore));
  await jest.advanceTimersByTimeAsync(0);
}

async function pickPictures(pictures) {
  services.photoLibrary.pickPictures.mockResolvedValue(pictures);
  const refusals = await addLibraryPictures(services, receiptId);
  await waitForPages(services);
  return refusals;
}

describe('a camera photo', () => {
  test('is prepared after a restart if the app ended first', async () => {
    await addStalledPhoto();

    services = await restartServices(services);
    await waitForPages(services);

    expect(await readPageLabels(services, receiptId)).toEqual(['camera 0°']);
  });

  test('is not resumed again after the app ended twice', async () => {
    await addStalledPhoto();
    stallConversion();

    services = await restartServices(await restartServices(services));

    expect(await readPageStates()).toEqual(['failed']);
  });

  test('does not delay an autosave while its conversion stalls', async () => {
    await addStalledPhoto();

    await saveEntry(services, receiptId, buildEntry({ occasion: 'Messe' }));

    expect((await readReceipt(await restartServices(services), receiptId)).occasion).toBe('Messe');
  });

  test('fails after its conversion has stalled for a minute', async () => {
    await addStalledPhoto();

    await jest.advanceTimersByTimeAsync(60_000);

    expect(await readPageStates()).toEqual(['failed']);
  });

  test('is unreadable if the decoder refuses it', async () => {
    services.imageProcessor.preparePicture.mockResolvedValueOnce(null);

    await addPreparedPhoto(services, receiptId);

    expect(await readPageStates()).toEqual(['unreadable']);
  });

  test('is awaited from the moment of its Retry', async () => {
    services.imageProcessor.preparePicture.mockResolvedValueOnce(null);
    await addPreparedPhoto(services, receiptId);

    void retryPreparation(services, (await listCheckedPages(services, receiptId))[0].id);
    await waitForPages(services);

    expect(await readPageStates()).toEqual(['ready']);
  });

  test('leaves only its prepared file', async () => {
    await addPreparedPhoto(services, receiptId);

    expect([...services.fileStore.files.values()].map(readJpegLabel)).toEqual(['camera 0°']);
  });
});

describe('library pictures', () => {
  test('follow the existing pages in their order', async () => {
    await addPreparedPhoto(services, receiptId);

    await pickPictures(
      ['rest', 'slip'].map((label) => buildLibraryPicture(services.fileStore, label)),
    );

    expect(await readPageLabels(services, receiptId)).toEqual(['camera 0°', 'rest 0°', 'slip 0°']);
  });

  test('are awaited while they are still being checked', async () => {
    const { readBytes } = services.fileStore;
    const pendingRead = createDeferred();
    services.fileStore.readBytes = (uri) => pendingRead.promise.then(() => readBytes(uri));
    void addLibraryPictures(services, receiptId);
    await jest.advanceTimersByTimeAsync(0);

    await Promise.all([waitForPages(services), pendingRead.resolve()]);

    expect(await readPageStates()).toEqual(['ready']);
  });

  test('beyond the tenth page are refused', async () => {
    expect(await pickPictures(times(11, () => buildLibraryPicture(services.fileStore)))).toEqual([
      'tooManyPages',
    ]);
    expect(await readPageStates()).toHaveLength(10);
  });

  test('that are unusable are refused with their cause, and the others are added', async () => {
    const { fileStore } = services;

    const refusals = await pickPictures([
      buildLibraryPicture(fileStore, 'text', { isPicture: false }),
      buildLibraryPicture(fileStore, '', {
        uri: fileStore.addTemporaryFile(buildJpeg('truncated').subarray(0, -4)),
      }),
      buildLibraryPicture(fileStore, 'intact'),
    ]);

    expect(refusals).toEqual(['notPicture', 'pictureDamaged']);
    expect(await readPageLabels(services, receiptId)).toEqual(['intact 0°']);
  });

  test('picked after Android destroyed the app are added at the next start', async () => {
    await pickPictures([]);
    services.photoLibrary.getPendingPictures.mockResolvedValue([
      buildLibraryPicture(services.fileStore),
    ]);

    services = await restartServices(services);
    await waitForPages(services);

    expect(await readPageLabels(services, receiptId)).toEqual(['library 0°']);
  });
});

describe('a PDF', () => {
  test('is shared from its page byte for byte, under a safe name', async () => {
    const bytes = await buildPdf();
    offerFile(services, bytes, '../Rechnung März.PDF');
    await addPdf(services, receiptId);

    await sharePdfPage(services, (await listCheckedPages(services, receiptId))[0]);

    const [uri] = services.shareSheet.shareFile.mock.lastCall;
    expect(uri).toMatch(/\d\/rechnung-maerz\.pdf$/);
    expect(services.fileStore.getContent(uri).equals(bytes)).toBe(true);
  });

  test('above 10 MB is refused before it is read', async () => {
    const readBytes = jest.spyOn(services.fileStore, 'readBytes');
    offerFile(services, Buffer.alloc(10_000_001));

    expect(await addPdf(services, receiptId)).toEqual(['pdfTooLarge']);
    expect(readBytes).not.toHaveBeenCalled();
  });
});
