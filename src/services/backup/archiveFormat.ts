import isEqual from 'lodash/isEqual';
import { z } from 'zod';

import { FORMAT_VERSION } from '@/database/migrations/migrations';
import type { ArchiveInfo } from '@/interfaces/backup';
import { writeTemporaryBytes } from '@/services/files/temporaryFiles';
import { getToday } from '@/utils/calendarDate';
import { parseReceiptId } from '@/utils/receiptPaths';

import { BackupError } from './BackupError';
import { readTar, type TarMember } from './readTar';
import { type Checksums, type TarContext, writeTar } from './writeTar';

// docs/backup.md describes the format.
const INFO_PATH = 'tischbeleg-backup.json';
const MANIFEST_PATH = 'manifest.json';
export const SNAPSHOT_PATH = 'tischbeleg.db';

/** Far above the manifest of 100,000 receipts. */
const MAX_JSON_BYTES = 100_000_000;

const infoSchema = z.object({ createdAt: z.iso.datetime(), receiptCount: z.int() });
const versionSchema = z.object({ formatVersion: z.int() });

export interface ArchivedFile {
  path: string;
  uri: string;
}

/** Like `TarMember.readContent`, it resolves to the member's sums. */
type ContentReader = (member: TarMember, info: ArchiveInfo) => Promise<string[]>;

/** Resolves to the URI of the archive. `files` include the database at `SNAPSHOT_PATH`. */
export function writeArchive(
  context: TarContext,
  info: ArchiveInfo,
  files: ArchivedFile[],
  onFile: (path: string) => void,
): Promise<string> {
  return writeTar(context, `Tischbeleg_${getToday()}.tar`, async ({ addFile, checksums }) => {
    async function addJson(path: string, value: object): Promise<void> {
      const bytes = new TextEncoder().encode(JSON.stringify(value));
      await addFile(path, await writeTemporaryBytes(context.fileStore, null, bytes));
    }

    await addJson(INFO_PATH, { formatVersion: FORMAT_VERSION, ...info });
    for (const { path, uri } of files) {
      onFile(path);
      await addFile(path, uri);
    }
    await addJson(MANIFEST_PATH, checksums);
  });
}

async function readJson(member: TarMember): Promise<{ value: unknown; blockSums: string[] }> {
  if (member.size > MAX_JSON_BYTES) throw new BackupError('damaged');
  let text = '';
  // The JSON members are ASCII, so no character spans two blocks.
  const blockSums = await member.readContent(
    async (block) => void (text += new TextDecoder().decode(block)),
  );
  try {
    return { value: JSON.parse(text), blockSums };
  } catch {
    throw new BackupError('damaged');
  }
}

function parseInfo(value: unknown): ArchiveInfo {
  const formatVersion = versionSchema.safeParse(value).data?.formatVersion ?? 0;
  if (formatVersion > FORMAT_VERSION) throw new BackupError('newerFormat');
  const { data: info } = infoSchema.safeParse(value);
  if (!info) throw new BackupError('damaged');
  return info;
}

/**
 * Reads the whole archive, and passes the database and each receipt file to `readContent`. Rejects
 * with a `BackupError` unless the members are exactly those of the manifest.
 */
export async function verifyArchive(
  context: TarContext,
  uri: string,
  readContent: ContentReader,
): Promise<ArchiveInfo> {
  const checksums: Checksums = {};
  let info: ArchiveInfo | undefined;
  let manifest: unknown;

  async function visitMember(member: TarMember): Promise<void> {
    const { path } = member;
    if (!info) {
      if (path !== INFO_PATH) throw new BackupError('notBackup');
      const { value, blockSums } = await readJson(member);
      checksums[path] = blockSums;
      info = parseInfo(value);
    } else if (path in checksums) {
      throw new BackupError('damaged');
    } else if (path === MANIFEST_PATH) {
      manifest = (await readJson(member)).value;
    } else if (path === SNAPSHOT_PATH || parseReceiptId(path)) {
      checksums[path] = await readContent(member, info);
    } else {
      throw new BackupError('unsafePath');
    }
  }

  await readTar(context, uri, visitMember).catch((error: unknown) => {
    const isAtStart = !(INFO_PATH in checksums);
    throw isAtStart && error instanceof BackupError ? new BackupError('notBackup') : error;
  });
  if (!info) throw new BackupError('notBackup');
  if (!isEqual(manifest, checksums)) throw new BackupError('damaged');
  return info;
}
