import { z } from 'zod';
import { SHARE_CODE_LENGTH } from '../shares/shareCode.js';

export const snapshotRecordSchema = z
  .looseObject({ id: z.string().min(1), updatedAt: z.iso.datetime(), deleted: z.boolean() })
  .meta({ id: 'SnapshotRecord' });

export function createEnvelopeSchema<T extends z.ZodType>(recordSchema: T) {
  return z.looseObject({
    formatVersion: z.int().positive(),
    scouts: z.array(recordSchema),
    requirementCompletions: z.array(recordSchema),
    badgesEarned: z.array(recordSchema),
  });
}

export const snapshotSchema = createEnvelopeSchema(snapshotRecordSchema).meta({
  id: 'Snapshot',
  description: 'Only this envelope is validated. Other fields and collections pass through.',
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
  'share_closed',
  'snapshot_too_large',
  'unsupported_media_type',
  'rate_limited',
  'internal_error',
  'database_unavailable',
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
