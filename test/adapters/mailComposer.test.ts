import { composeAsync, isAvailableAsync } from 'expo-mail-composer';

import { mailComposer } from '@/adapters/mailComposer';

import { describeOnPlatform } from '../support/platform';

jest.mock('expo-mail-composer');

const FIELDS = { recipients: ['belege@kanzlei.example'], subject: 'Beleg', body: 'Guten Tag' };
const MESSAGE = { ...FIELDS, attachmentUris: ['file:///cache/1.pdf', 'file:///cache/2.pdf'] };

function composeWithStatus(status) {
  composeAsync.mockResolvedValue({ status });
  return mailComposer.composeMail(MESSAGE);
}

test('the composer gets the fields and the attachments', async () => {
  await composeWithStatus('sent');

  expect(composeAsync).toHaveBeenCalledWith({ ...FIELDS, attachments: MESSAGE.attachmentUris });
});

test('an error without a mail account is reported as that', async () => {
  composeAsync.mockRejectedValue(new Error('no activity found'));
  isAvailableAsync.mockResolvedValue(false);

  expect(await mailComposer.composeMail(MESSAGE)).toBe('noMailAccount');
});

test('any other error is passed on', async () => {
  composeAsync.mockRejectedValue(new Error('sending failed'));
  isAvailableAsync.mockResolvedValue(true);

  await expect(mailComposer.composeMail(MESSAGE)).rejects.toThrow('sending failed');
});

describeOnPlatform('ios', () => {
  test.each([
    ['sent', 'done'],
    ['saved', 'cancelled'],
    ['cancelled', 'cancelled'],
  ])('the status %p has the outcome %p', async (status, expectedOutcome) => {
    expect(await composeWithStatus(status)).toBe(expectedOutcome);
  });
});

describeOnPlatform('android', () => {
  test('the status "sent" has the outcome "unknown"', async () => {
    expect(await composeWithStatus('sent')).toBe('unknown');
  });
});
