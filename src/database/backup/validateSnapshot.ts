import { z } from 'zod';

import { forEachBatch } from '@/database/statements';
import type { PictureEdit } from '@/interfaces/bill';
import { GUEST_SOURCES } from '@/interfaces/models';
import type { SignedValues } from '@/interfaces/revision';
import type { SqlConnection } from '@/interfaces/storage';
import { isPathSegment, parseReceiptId } from '@/utils/receiptPaths';

function createJsonSchema(schema: z.ZodType): z.ZodType {
  return z
    .string()
    .transform((text): unknown => JSON.parse(text))
    .pipe(schema);
}

const date = z.iso.date();
const timestamp = z.iso.datetime({ offset: true });
const texts = z.array(z.string());
const guests = z.array(
  z.object({
    id: z.string(),
    name: z.string(),
    company: z.string(),
    source: z.enum(GUEST_SOURCES),
  }),
);

const signedValues = z.object({
  mealDate: date,
  placeName: z.string(),
  placeAddress: z.string(),
  occasion: z.string(),
  hostName: z.string(),
  hostCompany: z.string(),
  guests,
  totalCents: z.int(),
  tipCents: z.int(),
  foreignAmount: z.object({ cents: z.int(), currency: z.string() }).nullable(),
  signingCity: z.string(),
  billPaths: texts,
}) satisfies z.ZodType<SignedValues>;

const pictureEdit = z.object({
  rotationDegrees: z.int(),
  crop: z.object({ x: z.number(), y: z.number(), width: z.number(), height: z.number() }),
}) satisfies z.ZodType<PictureEdit>;

/** The columns whose content the tables' own constraints do not guarantee. */
const ROW_SCHEMAS = {
  receipts: z.object({
    id: z.string().refine(isPathSegment),
    mealDate: date,
    createdAt: timestamp,
    createdAtLocal: timestamp,
    guests: createJsonSchema(guests),
    favouriteToggles: createJsonSchema(
      z.object({ place: z.boolean(), occasion: z.boolean(), guestIds: texts }),
    ),
    countedFavouriteIds: createJsonSchema(texts),
  }),
  revisions: z
    .object({
      receiptId: z.string(),
      signedAt: timestamp.nullable(),
      pdfUri: z.string().nullable(),
      fileName: z.string().refine(isPathSegment).nullable(),
      signedValues: createJsonSchema(signedValues).nullable(),
    })
    .refine(({ pdfUri, receiptId }) => pdfUri === null || parseReceiptId(pdfUri) === receiptId),
  billPages: z
    .object({
      receiptId: z.string(),
      path: z.string(),
      takenOn: date.nullable(),
      pendingEdit: createJsonSchema(pictureEdit).nullable(),
    })
    .refine(({ path, receiptId }) => parseReceiptId(path) === receiptId),
  dispatches: z.object({ at: timestamp }),
};

/** Rejects if a row of a backup's database would crash a screen or name a foreign file. */
export async function validateSnapshot(sql: SqlConnection): Promise<void> {
  for (const [table, schema] of Object.entries(ROW_SCHEMAS)) {
    const columns = Object.keys(schema.shape).join();
    await forEachBatch(sql, table, columns, (rows) => rows.forEach((row) => schema.parse(row)));
  }
}
