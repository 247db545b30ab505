export const RECEIPTS_DIRECTORY = 'receipts';

/**
 * The rules in plugins/ exclude this directory from Android's cloud backup. A stored file is either
 * at its recorded path, or at that path below this directory.
 */
const OVERFLOW_DIRECTORY = 'overflow';

export function getReceiptDirectory(receiptId: string): string {
  return `${RECEIPTS_DIRECTORY}/${receiptId}`;
}

export function toOverflowPath(path: string): string {
  return `${OVERFLOW_DIRECTORY}/${path}`;
}

/** The inverse of `toOverflowPath`. It returns any other path unchanged. */
export function toRecordedPath(path: string): string {
  const prefix = toOverflowPath('');
  return path.startsWith(prefix) ? path.slice(prefix.length) : path;
}

/** Accepts only names of the kind that the app creates, which excludes "..". */
export function isPathSegment(name: string): boolean {
  return /^\w[\w.-]*$/.test(name);
}

/** Returns the receipt in whose directory `path` is, or `null` if it is in none. */
export function parseReceiptId(path: string): string | null {
  const segments = path.split('/');
  const [rootDirectory, receiptId = null, fileName] = segments;
  return rootDirectory === RECEIPTS_DIRECTORY && fileName && segments.every(isPathSegment)
    ? receiptId
    : null;
}
