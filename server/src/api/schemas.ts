import { z } from 'zod';
import { SHARE_CODE_LENGTH } from '../shares/shareCode.js';

export const snapshotRecordSchema = z
  .looseObject({ id: z.string().min(1), updatedAt: z.iso.datetime(), deleted: z.boolean() })
  .meta({ id: 'SnapshotRecord' });

export const snapshotSchema = z
  .looseObject({
    formatVersion: z.int().positive(),
    scouts: z.array(snapshotRecordSchema),
    requirementCompletions: z.array(snapshotRecordSchema),
    badgesEarned: z.array(snapshotRecordSchema),
  })
  .meta({
    id: 'Snapshot',
    description: 'Only this envelope is validated. Other fields and collections pass through.',
  });

const shareTokenSchema = z
  .string()
  .regex(/^[\w-]{32,128}$/)
  .meta({ description: 'A random value that identifies the sender or the receiver of one share.' });

export const tokenHeadersSchema = z.object({ 'share-token': shareTokenSchema.optional() });

export const partHeadersSchema = z.object({
  'share-token': shareTokenSchema,
  'upload-part-index': z
    .string()
    .regex(/^\d{1,6}$/)
    .meta({ description: 'Makes the body a part of a multipart upload. Starts at 0.' }),
  'upload-part-is-last': z.enum(['true', 'false']).meta({ description: 'True for the last part.' }),
});

export const createdShareSchema = z
  .object({ code: z.string().length(SHARE_CODE_LENGTH), expiresAt: z.iso.datetime() })
  .meta({ id: 'CreatedShare' });

export const sharePreviewSchema = z
  .object({
    scoutCount: z.int().nonnegative(),
    requirementCount: z.int().nonnegative(),
    badgeCount: z.int().nonnegative(),
    expiresAt: z.iso.datetime(),
  })
  .meta({ id: 'SharePreview', description: 'The counts exclude deleted records.' });

export const healthSchema = z.object({ status: z.literal('ok') }).meta({ id: 'Health' });

const closedShareStateSchema = z
  .enum(['received', 'cancelled', 'expired'])
  .meta({ id: 'ClosedShareState', description: 'Why the share closed. Sent with every 410.' });

const errorCodeSchema = z.enum([
  'invalid_request',
  'share_not_found',
  'route_not_found',
  'upload_timeout',
  'own_share',
  'upload_part_missing',
  'share_closed',
  'snapshot_too_large',
  'unsupported_media_type',
  'rate_limited',
  'internal_error',
  'database_unavailable',
  'relay_busy',
  'storage_full',
]);

export const errorResponseSchema = z
  .object({
    error: z.object({
      code: errorCodeSchema,
      message: z.string().meta({ description: 'For developers; not for display in the app.' }),
      state: closedShareStateSchema.optional(),
    }),
  })
  .meta({ id: 'ErrorResponse' });

export type Snapshot = z.infer<typeof snapshotSchema>;
export type SnapshotRecord = z.infer<typeof snapshotRecordSchema>;
export type CreatedShare = z.infer<typeof createdShareSchema>;
export type SharePreview = z.infer<typeof sharePreviewSchema>;
export type RecordCounts = Omit<SharePreview, 'expiresAt'>;
export type Health = z.infer<typeof healthSchema>;
export type ClosedShareState = z.infer<typeof closedShareStateSchema>;
export type ErrorCode = z.infer<typeof errorCodeSchema>;
export type ErrorResponse = z.infer<typeof errorResponseSchema>;
