import { attachPhoto } from '@/services/bill/photos';
import { deleteReceipt } from '@/services/receipts/deleteReceipt';
import { saveEntry } from '@/services/receipts/drafts';
import { revertReceiptToDraft } from '@/services/receipts/revertReceipt';
import { signReceipt } from '@/services/receipts/signing';
import { startDispatch } from '@/services/sending/dispatches';

import { buildEntry, SIGNATURE } from '../support/builders';
import {
  addCompleteReceipt,
  addSignedReceipt,
  createServices,
  restartServices,
} from '../support/services';

jest.useFakeTimers();

const STEP_METHODS = {
  sql: ['execAsync', 'runAsync', 'getAllAsync'],
  fileStore: ['importFile', 'findUri', 'readBase64', 'deletePath', 'deleteTemporaryFiles'],
  imageProcessor: ['normalizePhoto'],
  pdfRenderer: ['renderPdf'],
};

async function addQueuedReceipt(services) {
  const receiptId = await addSignedReceipt(services);
  await startDispatch(services, { receiptId, channel: 'dropbox' });
  return receiptId;
}

const ACTIONS = [
  [
    'saving a draft',
    addCompleteReceipt,
    (services, id) => saveEntry(services, id, buildEntry({ occasion: 'Messe' })),
  ],
  [
    'attaching a photo',
    addCompleteReceipt,
    (services, id) => attachPhoto(services, id, { uri: 'new.jpg', rotationDegrees: 0 }),
  ],
  ['signing', addCompleteReceipt, (services, id) => signReceipt(services, id, SIGNATURE)],
  ['editing', addQueuedReceipt, revertReceiptToDraft],
  ['deleting', addQueuedReceipt, deleteReceipt],
];

const FAULTS = [
  ['one step fails', (stepIndex, faultIndex) => stepIndex === faultIndex],
  ['the process ends at a step', (stepIndex, faultIndex) => stepIndex >= faultIndex],
];

/** Runs `action` while `shouldFail` selects the steps that reject. Resolves to the step count. */
async function runWithFaults(services, action, shouldFail) {
  let stepCount = 0;
  let isActive = true;
  for (const [adapterName, methodNames] of Object.entries(STEP_METHODS)) {
    for (const methodName of methodNames) {
      const method = services[adapterName][methodName];
      services[adapterName][methodName] = async (...parameters) => {
        if (isActive && shouldFail(stepCount++)) throw new Error(`${methodName}: injected fault`);
        return method(...parameters);
      };
    }
  }
  await Promise.allSettled([action()]);
  isActive = false;
  return stepCount;
}

/** Returns all receipt rows and files. UUIDs are renumbered, because a repeat draws new ones. */
async function readStorage({ sql, fileStore }) {
  const storage = {};
  for (const table of ['receipts', 'historyEntries', 'dispatches', 'unreferencedPaths']) {
    storage[table] = await sql.getAllAsync(`SELECT * FROM ${table}`);
  }
  const uuids = [];
  const json = JSON.stringify({ ...storage, files: [...fileStore.files] });
  return JSON.parse(
    json.replace(/[0-9a-f]{8}-[0-9a-f-]{27}/g, (uuid) => {
      if (!uuids.includes(uuid)) uuids.push(uuid);
      return `uuid${uuids.indexOf(uuid)}`;
    }),
  );
}

describe.each(ACTIONS)('%s', (_description, addReceipt, runAction) => {
  async function runScenario(shouldFail) {
    const services = await createServices();
    const receiptId = await addReceipt(services);
    const oldState = await readStorage(services);
    const stepCount = await runWithFaults(
      services,
      () => runAction(services, receiptId),
      shouldFail,
    );

    const restartedServices = await restartServices(services);
    const stateAfterRestart = await readStorage(restartedServices);
    await runAction(restartedServices, receiptId);
    return {
      stepCount,
      oldState,
      stateAfterRestart,
      stateAfterRepeat: await readStorage(restartedServices),
    };
  }

  let reference;

  beforeAll(async () => {
    reference = await runScenario(() => false);
  });

  test('changes the stored state in several steps', () => {
    expect(reference.stateAfterRestart).not.toEqual(reference.oldState);
    expect(reference.stepCount).toBeGreaterThan(4);
  });

  describe.each(FAULTS)('when %s', (_faultDescription, isFailing) => {
    const results = [];

    beforeAll(async () => {
      for (let faultIndex = 0; faultIndex < reference.stepCount; faultIndex++) {
        results.push(await runScenario((stepIndex) => isFailing(stepIndex, faultIndex)));
      }
    });

    test('a restart finds wholly the old or the new state', () => {
      for (const { stateAfterRestart } of results) {
        expect([reference.oldState, reference.stateAfterRestart]).toContainEqual(stateAfterRestart);
      }
    });

    test('the rows point to exactly the files that exist', () => {
      for (const { receipts, files } of results.map(({ stateAfterRestart }) => stateAfterRestart)) {
        const paths = receipts.flatMap(({ billPhotoUri, pdfUri }) => [billPhotoUri, pdfUri]);
        expect(files.map(([path]) => path)).toEqual(paths.filter(Boolean));
      }
    });

    test('repeating the action gives the new state', () => {
      for (const { stateAfterRepeat } of results)
        expect(stateAfterRepeat).toEqual(reference.stateAfterRestart);
    });
  });
});
