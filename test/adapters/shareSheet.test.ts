import { shareAsync } from 'expo-sharing';

import { shareSheet } from '@/adapters/shareSheet';

jest.mock('expo-sharing');

const URI = 'file:///documents/Bewirtung.pdf';

test('the sheet gets the PDF type and an anchor for the iPad popover', async () => {
  await shareSheet.shareFile(URI, 'pdf');

  expect(shareAsync).toHaveBeenCalledWith(URI, {
    mimeType: 'application/pdf',
    UTI: 'com.adobe.pdf',
    anchor: { x: expect.any(Number), y: expect.any(Number) },
  });
});

test('the outcome is "unknown"', async () => {
  expect(await shareSheet.shareFile(URI, 'pdf')).toBe('unknown');
});
