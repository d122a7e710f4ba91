import { AxiosError, type AxiosResponse } from 'axios';
import { z } from 'zod';
import type { components } from './relayApi.generated';
import {
  CLOSED_SHARE_STATES,
  type CreatedShare,
  type ShareFailure,
  type SharePreview,
} from './shareClient';

type ApiSchemas = components['schemas'];

const createdShareSchema = z.object({
  code: z.string(),
  expiresAt: z.iso.datetime(),
}) satisfies z.ZodType<ApiSchemas['CreatedShare']>;

const sharePreviewSchema = z.object({
  scoutCount: z.int(),
  requirementCount: z.int(),
  badgeCount: z.int(),
  expiresAt: z.iso.datetime(),
}) satisfies z.ZodType<ApiSchemas['SharePreview']>;

const closedShareSchema = z.object({ error: z.object({ state: z.enum(CLOSED_SHARE_STATES) }) });

export function readCreatedShare(response: AxiosResponse<unknown>): CreatedShare {
  const { code, expiresAt } = createdShareSchema.parse(response.data);
  return { code, expiresInMs: Date.parse(expiresAt) - getRelayTimeMs(response) };
}

export function readSharePreview(response: AxiosResponse<unknown>): SharePreview {
  const { expiresAt, ...counts } = sharePreviewSchema.parse(response.data);
  return { counts, expiresInMs: Date.parse(expiresAt) - getRelayTimeMs(response) };
}

/** Falls back to this phone's clock when a proxy has removed the Date header. */
function getRelayTimeMs({ headers }: AxiosResponse<unknown>): number {
  const relayTimeMs = Date.parse(String(headers.date));
  return Number.isNaN(relayTimeMs) ? Date.now() : relayTimeMs;
}

export function getShareFailure({ code, config, response }: AxiosError): ShareFailure {
  if (!response) return code === AxiosError.ETIMEDOUT ? 'timeout' : 'unreachable';
  switch (response.status) {
    case 404:
      // An upload has no code, so its 404 means that the relay's address is wrong.
      return config?.method === 'post' ? 'serverError' : 'expired';
    case 410:
      return closedShareSchema.safeParse(response.data).data?.error.state ?? 'expired';
    case 413:
      return 'tooLarge';
    case 429:
      return 'rateLimited';
    default:
      return 'serverError';
  }
}
