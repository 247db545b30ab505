import { createAutosaver } from '@/utils/autosaver';

jest.useFakeTimers();

let saveChanges;
let autosaver;

beforeEach(() => {
  saveChanges = jest.fn(async () => true);
  autosaver = createAutosaver(saveChanges);
});

test('changes in quick succession are saved once', async () => {
  autosaver.scheduleSave();
  autosaver.scheduleSave();
  await jest.runAllTimersAsync();
  expect(saveChanges).toHaveBeenCalledTimes(1);
});

test('continuous typing is saved within two seconds', async () => {
  for (let elapsedMs = 0; elapsedMs <= 2_000; elapsedMs += 100) {
    autosaver.scheduleSave();
    await jest.advanceTimersByTimeAsync(100);
  }
  expect(saveChanges).toHaveBeenCalledTimes(1);
});

test('a flush without changes saves nothing', async () => {
  await autosaver.flushChanges();
  expect(saveChanges).not.toHaveBeenCalled();
});

test('the next flush repeats a failed save', async () => {
  saveChanges.mockResolvedValueOnce(false);
  autosaver.scheduleSave();
  expect([await autosaver.flushChanges(), await autosaver.flushChanges()]).toEqual([false, true]);
});

test('discarded changes are never saved', async () => {
  autosaver.scheduleSave();
  autosaver.discardChanges();
  await autosaver.flushChanges();
  await jest.runAllTimersAsync();
  expect(saveChanges).not.toHaveBeenCalled();
});
