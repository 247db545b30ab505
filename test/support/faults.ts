import isEqual from 'lodash/isEqual';
import { createHash } from 'node:crypto';

import { createServices, restartServices } from './services';

const STEP_METHODS = {
  sql: ['execAsync', 'runAsync', 'getAllAsync', 'getFirstAsync'],
  sqlSnapshots: ['createSnapshot', 'openSnapshot'],
  fileStore: [
    'importFile',
    'findFile',
    'listFiles',
    'deletePath',
    'readBytes',
    'openFile',
    'createTemporaryFile',
    'onWrite',
    'deleteTemporaryFiles',
  ],
  imageProcessor: ['preparePicture'],
  pdfRenderer: ['renderPdf'],
};

const TABLES = [
  'receipts',
  'revisions',
  'billPages',
  'usedValues',
  'dispatches',
  'favourites',
  'unreferencedPaths',
];

export const FAULT_KINDS = [
  ['one step fails', (stepIndex, faultIndex) => stepIndex === faultIndex],
  ['the process ends at a step', (stepIndex, faultIndex) => stepIndex >= faultIndex],
];

/** Runs `action` while `shouldFail` selects the steps that reject. Resolves to the step count. */
export async function runWithFaults(adapters, action, shouldFail) {
  let stepCount = 0;
  let isActive = true;
  for (const [adapterName, methodNames] of Object.entries(STEP_METHODS)) {
    for (const methodName of methodNames) {
      const method = adapters[adapterName][methodName];
      adapters[adapterName][methodName] = async (...parameters) => {
        if (isActive && shouldFail(stepCount++)) throw new Error(`${methodName}: injected fault`);
        return method(...parameters);
      };
    }
  }
  await Promise.allSettled([action()]);
  isActive = false;
  return stepCount;
}

/** Returns the rows of the user's data, and the path and the hash of every file. */
export async function readStorage({ sql, fileStore }) {
  const storage = {};
  for (const table of TABLES)
    storage[table] = await sql.getAllAsync(`SELECT * FROM ${table} ORDER BY 1`);
  const files = [...fileStore.files].map(([path, content]) => [
    path,
    createHash('md5').update(content).digest('hex'),
  ]);
  return { ...storage, files: files.sort() };
}

/** Like `readStorage`, but UUIDs are renumbered, because a repeat draws new ones. */
async function readComparableStorage(services) {
  const uuids = [];
  const json = JSON.stringify(await readStorage(services));
  return JSON.parse(
    json.replace(/[0-9a-f]{8}-[0-9a-f-]{27}/g, (uuid) => {
      if (!uuids.includes(uuid)) uuids.push(uuid);
      return `uuid${uuids.indexOf(uuid)}`;
    }),
  );
}

/**
 * Declares tests that `runAction` is atomic, whichever of its steps fails. `setUp` resolves to the
 * second argument of `runAction`.
 */
export function describeAtomicity(description, setUp, runAction) {
  async function runScenario(shouldFail) {
    const services = await createServices();
    const argument = await setUp(services);
    const oldState = await readComparableStorage(services);
    const stepCount = await runWithFaults(
      services,
      () => runAction(services, argument),
      shouldFail,
    );

    const restartedServices = await restartServices(services);
    const stateAfterRestart = await readComparableStorage(restartedServices);
    if (isEqual(stateAfterRestart, oldState)) await runAction(restartedServices, argument);
    return {
      stepCount,
      oldState,
      stateAfterRestart,
      finalState: await readComparableStorage(await restartServices(restartedServices)),
    };
  }

  describe(description, () => {
    let reference;

    beforeAll(async () => {
      reference = await runScenario(() => false);
    });

    test('changes the stored state in several steps', () => {
      expect(reference.stateAfterRestart).not.toEqual(reference.oldState);
      expect(reference.stepCount).toBeGreaterThan(4);
    });

    describe.each(FAULT_KINDS)('when %s', (_faultDescription, isFailing) => {
      const results = [];

      beforeAll(async () => {
        for (let faultIndex = 0; faultIndex < reference.stepCount; faultIndex++) {
          results.push(await runScenario((stepIndex) => isFailing(stepIndex, faultIndex)));
        }
      }, 120_000);

      test('a restart finds wholly the old or the new state', () => {
        for (const { stateAfterRestart } of results) {
          expect([reference.oldState, reference.stateAfterRestart]).toContainEqual(
            stateAfterRestart,
          );
        }
      });

      test('the rows point to exactly the files that exist', () => {
        for (const { revisions, billPages, files } of results.map(
          ({ stateAfterRestart }) => stateAfterRestart,
        )) {
          const paths = [
            ...revisions.map(({ pdfUri }) => pdfUri),
            ...billPages.map(({ path }) => path),
          ];
          expect(files.map(([path]) => path).sort()).toEqual(paths.sort());
        }
      });

      test('repeating an action that had no effect gives the new state', () => {
        for (const { finalState } of results)
          expect(finalState).toEqual(reference.stateAfterRestart);
      });
    });
  });
}
