const MARKER_PREFIX = 0xff;
const START_OF_IMAGE = 0xd8;
const END_OF_IMAGE = 0xd9;
const START_OF_SCAN = 0xda;

export function isJpeg(bytes: Uint8Array): boolean {
  return bytes[0] === MARKER_PREFIX && bytes[1] === START_OF_IMAGE;
}

/** Skips the header segments, in which a thumbnail can have its own markers. */
function findScanOffset(bytes: Uint8Array): number {
  let offset = 2;
  while (bytes[offset] === MARKER_PREFIX && bytes[offset + 1] !== START_OF_SCAN) {
    const [lengthHigh = 0, lengthLow = 0] = bytes.subarray(offset + 2, offset + 4);
    offset += 2 + lengthHigh * 256 + lengthLow;
  }
  return offset;
}

/** Decoders accept such a file and fill its missing part with one colour. */
export function isTruncatedJpeg(bytes: Uint8Array): boolean {
  if (!isJpeg(bytes)) return false;
  // Other data, such as a motion photo's video, can follow the end marker.
  let endOffset = bytes.lastIndexOf(END_OF_IMAGE);
  while (endOffset > 0 && bytes[endOffset - 1] !== MARKER_PREFIX) {
    endOffset = bytes.lastIndexOf(END_OF_IMAGE, endOffset - 1);
  }
  return endOffset < findScanOffset(bytes);
}
