import memoize from 'lodash/memoize';

import { createArchive, restoreArchive } from '../../support/backups';
import { describeAtomicity, FAULT_KINDS, readStorage, runWithFaults } from '../../support/faults';
import {
  addSignedReceipt,
  createServices,
  restartServices,
  sendReceipts,
} from '../../support/services';

jest.useFakeTimers();

const getArchive = memoize(async () => {
  const source = await createServices();
  await sendReceipts(source, 'email', await addSignedReceipt(source));
  return createArchive(source);
});

async function setUpRestore(services) {
  const archive = await getArchive();
  await addSignedReceipt(services, { placeName: 'Kaito' });
  return archive;
}

describeAtomicity('restoring', setUpRestore, restoreArchive);

test.each(FAULT_KINDS)(
  'creating a backup changes nothing and can be repeated when %s',
  async (_description, isFailing) => {
    for (let faultIndex = 0, stepCount = Infinity; faultIndex <= stepCount; faultIndex++) {
      let services = await createServices();
      await addSignedReceipt(services);
      const expectedState = await readStorage(services);

      stepCount = await runWithFaults(
        services,
        () => createArchive(services),
        (stepIndex) => isFailing(stepIndex, faultIndex),
      );
      services = await restartServices(services);

      expect(await readStorage(services)).toEqual(expectedState);
      expect(services.fileStore.temporaryFiles.size).toBe(0);
      expect((await createArchive(services)).includes('<camera')).toBe(true);
    }
  },
);

describe.each([
  ['creating', (services, _archive, options) => createArchive(services, options), [1, 2, 3, 4, 5]],
  ['restoring', restoreArchive, [1, 2, 3]],
])('%s a backup', (_description, runOperation, fileNumbers) => {
  test.each(fileNumbers)(
    'leaves nothing behind if it is cancelled at file %d',
    async (fileNumber) => {
      const services = await createServices();
      const archive = await setUpRestore(services);
      const expectedState = await readStorage(services);
      const controller = new AbortController();
      let fileCount = 0;
      const onProgress = () => ++fileCount === fileNumber && controller.abort();

      await expect(
        runOperation(services, archive, { signal: controller.signal, onProgress }),
      ).rejects.toMatchObject({ failure: 'cancelled' });

      expect(await readStorage(services)).toEqual(expectedState);
      expect(services.fileStore.temporaryFiles.size).toBe(0);
    },
  );
});
