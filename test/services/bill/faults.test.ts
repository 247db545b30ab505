import uniq from 'lodash/uniq';

import { addPdf } from '@/services/bill/addPages';
import { listCheckedPages, movePage, removePage, waitForPages } from '@/services/bill/pages';
import { editPicture, retryPreparation } from '@/services/bill/preparePages';
import { WHOLE_PICTURE } from '@/utils/pictureEdit';

import { describeAtomicity, FAULT_KINDS, readStorage, runWithFaults } from '../../support/faults';
import { buildPdf } from '../../support/sampleFiles';
import {
  addCorrection,
  addPreparedPhoto,
  createServices,
  offerFile,
  readPageLabels,
  restartServices,
} from '../../support/services';

jest.useFakeTimers();

/** Resolves to the second page of a receipt that has a signed revision. */
async function addSecondPage(services) {
  const receiptId = await addCorrection(services);
  await addPreparedPhoto(services, receiptId, 'slip');
  return (await listCheckedPages(services, receiptId))[1];
}

describeAtomicity('adding a PDF', addCorrection, async (services, receiptId) => {
  offerFile(services, await buildPdf());
  await addPdf(services, receiptId);
});

describeAtomicity('cropping', addSecondPage, (services, { id }) =>
  editPicture(services, id, { rotationDegrees: 90, crop: { ...WHOLE_PICTURE, width: 0.5 } }),
);
describeAtomicity('moving', addSecondPage, (services, page) => movePage(services, page, -1));
describeAtomicity('removing', addSecondPage, removePage);

describe.each(FAULT_KINDS)('adding a photo when %s', (_description, isFailing) => {
  const results = [];

  beforeAll(async () => {
    for (let faultIndex = 0, stepCount = Infinity; faultIndex <= stepCount; faultIndex++) {
      let services = await createServices();
      const receiptId = await addCorrection(services);
      const oldState = await readStorage(services);
      stepCount = await runWithFaults(
        services,
        () => addPreparedPhoto(services, receiptId, 'slip'),
        (stepIndex) => isFailing(stepIndex, faultIndex),
      );

      services = await restartServices(services);
      for (const { id } of await listCheckedPages(services, receiptId))
        await retryPreparation(services, id);
      await waitForPages(services);
      results.push({
        oldState,
        state: await readStorage(services),
        labels: await readPageLabels(services, receiptId),
      });
    }
  }, 120_000);

  test('after a restart and Retry the page is either absent or prepared', () => {
    expect(uniq(results.map(({ labels }) => labels.join()))).toEqual([
      'camera 0°',
      'camera 0°,slip 0°',
    ]);
  });

  test('the signed revision and the earlier files are unchanged', () => {
    for (const { oldState, state } of results) {
      expect(state).toMatchObject({
        revisions: oldState.revisions,
        files: expect.arrayContaining(oldState.files),
      });
    }
  });

  test('no file without a row is left', () => {
    for (const { state } of results)
      expect(state.files).toHaveLength(state.revisions.length + state.billPages.length);
  });
});
