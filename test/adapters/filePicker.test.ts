import { getDocumentAsync } from 'expo-document-picker';

import { filePicker } from '@/adapters/filePicker';

jest.mock('expo-document-picker');

const FILE = { uri: 'file:///cache/DocumentPicker/1.pdf', name: 'Rechnung.pdf' };

test('the picked file is a copy in the cache, with its display name', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ ...FILE, size: 12 }] });

  expect(await filePicker.pickFile('application/pdf')).toEqual(FILE);
  expect(getDocumentAsync).toHaveBeenCalledWith({
    type: 'application/pdf',
    copyToCacheDirectory: true,
  });
});

test('a cancel gives null', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await filePicker.pickFile('*/*')).toBeNull();
});
