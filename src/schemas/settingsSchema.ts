import { cleanText } from '@/utils/text';

import { optionalTextSchema, toMessage } from './fields';

/** Dropbox or its Windows client refuses these characters, emoji and a trailing dot. */
const INVALID_FOLDER_PATTERN = /[<>:"|?*\u007f\ud800-\udfff]|\.(\/|$)/;
const EMAIL_PATTERN = /^[^\s@,;<>]+@[^\s@,;<>.]+(\.[^\s@,;<>.]+)+$/;

/** Returns the path segments joined by "/", without a leading or trailing separator. */
function normalizeFolder(folder: string): string {
  return folder.split(/[/\\]/).map(cleanText).filter(Boolean).join('/');
}

/** Mail apps copy an address as "Name <address>" or "mailto:address". */
function extractEmailAddress(text: string): string {
  return text.replace(/^[^<]*<([^<>]+)>$/, '$1').replace(/^mailto:/i, '');
}

export const settingSchemas = {
  hostName: optionalTextSchema,
  hostCompany: optionalTextSchema,
  defaultEmail: optionalTextSchema
    .overwrite(extractEmailAddress)
    .refine((email) => email === '' || EMAIL_PATTERN.test(email), toMessage('emailInvalid')),
  dropboxFolder: optionalTextSchema
    .overwrite(normalizeFolder)
    .min(1, toMessage('folderMissing'))
    .refine((folder) => !INVALID_FOLDER_PATTERN.test(folder), toMessage('folderInvalid')),
};

export type EditableSetting = keyof typeof settingSchemas;
