import type { AxiosError, AxiosProgressEvent, AxiosResponse } from 'axios';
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

const envelopeSchema = z.looseObject({ formatVersion: z.int() });

const closedShareSchema = z.object({ error: z.object({ state: z.enum(CLOSED_SHARE_STATES) }) });

export function readCreatedShare(response: AxiosResponse<unknown>): CreatedShare {
  const { code, expiresAt } = createdShareSchema.parse(response.data);
  return { code, expiresInMs: Date.parse(expiresAt) - getRelayTimeMs(response) };
}

export function readSharePreview(response: AxiosResponse<unknown>): SharePreview {
  const { expiresAt, ...counts } = sharePreviewSchema.parse(response.data);
  return { counts, expiresInMs: Date.parse(expiresAt) - getRelayTimeMs(response) };
}

/** Throws for a truncated body or a captive portal's page, both of which axios returns as text. */
export function readSnapshot(response: AxiosResponse<unknown>): unknown {
  return envelopeSchema.parse(response.data);
}

/**
 * A gzipped response has no `progress` on a phone: its total is unknown, and on Android so is the
 * count of loaded bytes. The text received so far is compared with the announced size instead.
 */
export function getDownloadFraction({ progress, event }: AxiosProgressEvent): number {
  const request = (event as { target?: XMLHttpRequest | null }).target;
  const expectedLength = Number(request?.getResponseHeader('Snapshot-Length'));
  if (!request || !expectedLength) return progress ?? 0;
  return Math.min(1, request.responseText.length / expectedLength);
}

/** Falls back to this phone's clock when a proxy has removed the Date header. */
function getRelayTimeMs({ headers }: AxiosResponse<unknown>): number {
  const relayTimeMs = Date.parse(String(headers.date));
  return Number.isNaN(relayTimeMs) ? Date.now() : relayTimeMs;
}

export function getShareFailure({ config, response }: AxiosError): ShareFailure {
  switch (response?.status) {
    case undefined:
    case 200: // The connection dropped during the body.
      return 'unreachable';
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
