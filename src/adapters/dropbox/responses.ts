import { z } from 'zod';

import type { PermanentUploadError } from '@/interfaces/dispatch';
import type { UploadResult } from '@/interfaces/dropbox';

import { type ApiResponse, NO_RESPONSE_STATUS } from './api';

export type UploadFailure = Exclude<UploadResult, { outcome: 'done' }>;

export const accessTokenSchema = z.object({ access_token: z.string(), expires_in: z.number() });
export const codeExchangeSchema = accessTokenSchema.extend({ refresh_token: z.string() });
export const accountSchema = z.object({
  account_id: z.string(),
  name: z.object({ display_name: z.string() }),
});
export const fileMetadataSchema = z.object({
  name: z.string(),
  path_display: z.string().nullish(),
});

const taggedSchema = z.object({ '.tag': z.string().optional() });
const apiErrorSchema = z.object({
  error: taggedSchema.extend({
    reason: taggedSchema.optional(),
    retry_after: z.number().optional(),
  }),
});
const invalidGrantSchema = z.object({ error: z.literal('invalid_grant') });

const PERMANENT_ERROR_BY_TAG: Record<string, PermanentUploadError> = {
  insufficient_space: 'insufficientSpace',
  conflict: 'invalidPath',
  disallowed_name: 'invalidPath',
  malformed_path: 'invalidPath',
  missing_scope: 'noPermission',
  no_write_permission: 'noPermission',
  user_suspended: 'noPermission',
};

/** Returns the body of a successful response, or `undefined` for any other response. */
export function parseSuccess<Body>(
  response: ApiResponse,
  schema: z.ZodType<Body>,
): Body | undefined {
  return response.status === 200 ? schema.safeParse(response.body).data : undefined;
}

/** Tests whether another file has the path. An identical one is no conflict. */
export function isPathConflict({ body }: ApiResponse): boolean {
  return apiErrorSchema.safeParse(body).data?.error.reason?.['.tag'] === 'conflict';
}

export function classifyFailure({ status, body, retryAfterHeader }: ApiResponse): UploadFailure {
  const error = apiErrorSchema.safeParse(body).data?.error;
  const tag = error?.reason?.['.tag'] ?? error?.['.tag'] ?? '';

  // Status 200 with an unexpected body comes from a proxy. A hash mismatch is a corrupted transfer.
  if (status === NO_RESPONSE_STATUS || status === 200 || tag === 'content_hash_mismatch') {
    return { outcome: 'transientFailure', error: 'network' };
  }
  if (status === 429 || status >= 500 || tag === 'too_many_write_operations') {
    return {
      outcome: 'transientFailure',
      error: status >= 500 ? 'server' : 'rateLimited',
      retryAfterMs: 1000 * (Number(retryAfterHeader) || error?.retry_after || 0),
    };
  }
  const isTokenRefused = tag === 'expired_access_token' || tag === 'invalid_access_token';
  if (isTokenRefused || invalidGrantSchema.safeParse(body).success) {
    return { outcome: 'unauthorized' };
  }
  if (status === 403) return { outcome: 'permanentFailure', error: 'noPermission' };
  return { outcome: 'permanentFailure', error: PERMANENT_ERROR_BY_TAG[tag] ?? 'refused' };
}
