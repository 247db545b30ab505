import { cleanText } from '@/utils/text';

import { optionalTextSchema, toMessage } from './fields';

/** Dropbox or its Windows client refuses these characters, emoji and a trailing dot. */
const INVALID_PATH_PATTERN = /[<>:"|?*\u007f\ud800-\udfff]|\.(\/|$)/;
const EMAIL_PATTERN = /^[^\s@,;<>]+@[^\s@,;<>.]+(\.[^\s@,;<>.]+)+$/;

/** Returns the path segments joined by "/", without a leading or trailing separator. */
function normalizePath(path: string): string {
  return path.split(/[/\\]/).map(cleanText).filter(Boolean).join('/');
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
    .overwrite(normalizePath)
    .min(1, toMessage('folderMissing'))
    .refine((path) => !INVALID_PATH_PATTERN.test(path), toMessage('folderInvalid')),
};

export type EditableSetting = keyof typeof settingSchemas;
