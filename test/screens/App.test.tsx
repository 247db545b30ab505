import { render, screen } from '@testing-library/react-native';
import { unpackTar } from 'modern-tar';

import { createFakeAdapters } from '../support/fakeAdapters';
import { advanceTime, pressButtons, renderApp, renderRoot, runStep } from '../support/renderApp';
import { addSignedReceipt, createServices } from '../support/services';

let adapters;

beforeEach(async () => {
  adapters = await createFakeAdapters();
});

test('the splash screen is hidden when the list is ready', async () => {
  await renderRoot(adapters);

  expect(screen.getByText('No receipts yet')).toBeVisible();
  expect(adapters.system.hideSplashScreen).toHaveBeenCalled();
});

test('a German device gets the German interface', async () => {
  adapters.system.getLanguage.mockReturnValue('de');

  await renderRoot(adapters);

  expect(screen.getByRole('tab', { name: 'Belege' })).toBeSelected();
});

test('after a database error the start can be repeated', async () => {
  adapters.openSqlConnection.mockRejectedValueOnce(new Error('disk I/O error'));
  await renderRoot(adapters);
  expect(screen.getByText('Could not open your receipts')).toBeVisible();

  await pressButtons('Restart');

  expect(screen.getByText('No receipts yet')).toBeVisible();
});

test('after a database error the stored files can be exported', async () => {
  const { files, getContent } = adapters.fileStore;
  for (const path of ['receipts/1/a.pdf', 'overflow/receipts/2/b.pdf', 'SQLite/tischbeleg.db'])
    files.set(path, Buffer.from(path));
  adapters.openSqlConnection.mockRejectedValue(new Error('file is not a database'));
  await renderRoot(adapters);

  await pressButtons('Export stored files');

  const members = await unpackTar(
    new Uint8Array(getContent(adapters.shareSheet.shareFile.mock.lastCall[0])),
  );
  expect(members.map(({ header }) => header.name)).toEqual([
    'receipts/1/a.pdf',
    'receipts/2/b.pdf',
    'SQLite/tischbeleg.db',
  ]);
});

test('a database from a newer version asks for an update', async () => {
  await adapters.sql.execAsync('PRAGMA user_version = 99');

  await renderRoot(adapters);

  expect(screen.getByText('Please update Tischbeleg')).toBeVisible();
});

test('a change of the device language applies on return to the app', async () => {
  await renderApp(adapters);
  adapters.system.getLanguage.mockReturnValue('de');

  await runStep(adapters.system.enterForeground);

  expect(screen.getByRole('tab', { name: 'Belege' })).toBeSelected();
});

test('a repeated start reuses the connection of the failed one', async () => {
  jest.spyOn(adapters.sql, 'execAsync').mockRejectedValueOnce(new Error('disk is full'));
  await renderRoot(adapters);

  await pressButtons('Restart');

  expect(screen.getByText('No receipts yet')).toBeVisible();
  expect(adapters.openSqlConnection).toHaveBeenCalledTimes(1);
});

describe('a second mount in one runtime', () => {
  beforeEach(async () => {
    jest.spyOn(adapters.networkMonitor, 'subscribe');
    const Root = await renderRoot(adapters);
    screen.unmount();
    render(<Root />);
    await advanceTime();
  });

  test('shows the list without opening the database again', () => {
    expect(screen.getByText('No receipts yet')).toBeVisible();
    expect(adapters.openSqlConnection).toHaveBeenCalledTimes(1);
  });

  test('starts no second upload queue', () => {
    expect(adapters.networkMonitor.subscribe).toHaveBeenCalledTimes(1);
  });

  test('locks the orientation of the new activity', () => {
    expect(adapters.system.lockPhoneOrientation).toHaveBeenCalledTimes(2);
  });
});

describe('a render error', () => {
  let services;

  beforeEach(async () => {
    const logError = jest.spyOn(console, 'error').mockImplementation();
    services = await createServices();
    await addSignedReceipt(services);
    services.PdfView.mockImplementation(() => {
      throw new RangeError('injected fault');
    });
    await renderApp(services);
    await pressButtons(/^Trattoria/);
    logError.mockRestore();
  });

  test('is reported', () => {
    expect(services.crashReporter.reports).toEqual([{ error: expect.any(RangeError) }]);
  });

  test('shows a screen from which a restart leads to the list', async () => {
    expect(screen.getByText('Something went wrong')).toBeVisible();

    await pressButtons('Restart');

    expect(screen.getByRole('tab', { name: 'Receipts' })).toBeSelected();
  });
});
