import { cleanText } from '@/utils/text';

import { optionalTextSchema, asValidationKey } from './fields';

/** Dropbox or its Windows client refuses these characters, emoji and a trailing dot. */
const INVALID_PATH_PATTERN = /[<>:"|?*\u007f\ud800-\udfff]|\.(\/|$)/;
/** RFC 5322's atom, which here also allows the letters of international addresses. */
const ATOM = String.raw`[^\s()<>[\]:;@\\,."]+`;
const DOMAIN_LABEL = String.raw`[a-z\d\u00c0-\u1fff-]+`;
const EMAIL_PATTERN = new RegExp(
  String.raw`^${ATOM}(\.${ATOM})*@${DOMAIN_LABEL}(\.${DOMAIN_LABEL})+$`,
  'i',
);

/** Returns the path segments joined by "/", without a leading or trailing separator. */
function normalizePath(path: string): string {
  return path.split(/[/\\]/).map(cleanText).filter(Boolean).join('/');
}

/** Mail apps copy an address as "Name <address>" or "mailto:address?subject=…". */
function extractEmailAddress(text: string): string {
  return text.replace(/^[^<]*<([^<>]+)>$/, '$1').replace(/^mailto:([^?]*).*/i, '$1');
}

export const settingSchemas = {
  hostName: optionalTextSchema,
  hostCompany: optionalTextSchema,
  defaultEmail: optionalTextSchema
    .overwrite(extractEmailAddress)
    .refine((email) => email === '' || EMAIL_PATTERN.test(email), asValidationKey('emailInvalid')),
  dropboxFolder: optionalTextSchema
    .overwrite(normalizePath)
    .min(1, asValidationKey('folderMissing'))
    .refine((path) => !INVALID_PATH_PATTERN.test(path), asValidationKey('folderInvalid')),
};

export type EditableSetting = keyof typeof settingSchemas;
