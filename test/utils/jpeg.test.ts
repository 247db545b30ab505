import { isTruncatedJpeg } from '@/utils/jpeg';

import { buildJpeg } from '../support/sampleFiles';

const JPEG = buildJpeg('pixels');

/** An EXIF segment whose thumbnail has its own start and end markers. */
const WITH_THUMBNAIL = Buffer.concat([
  Buffer.from('ffd8ffe10006ffd8ffd9', 'hex'),
  JPEG.subarray(2),
]);

test.each([
  ['a whole JPEG', false, WITH_THUMBNAIL],
  ['a JPEG that a video follows', false, Buffer.concat([JPEG, Buffer.from('00d900', 'hex')])],
  ['another kind of file', false, Buffer.from('PNG')],
  ['a JPEG without its end', true, JPEG.subarray(0, -4)],
  ["a JPEG with only its thumbnail's end", true, WITH_THUMBNAIL.subarray(0, -4)],
])('for %s, isTruncatedJpeg returns %p', (_description, expected, bytes) => {
  expect(isTruncatedJpeg(bytes)).toBe(expected);
});
