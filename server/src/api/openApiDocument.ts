import { OpenApiGeneratorV31, type RouteConfig } from '@asteasolutions/zod-to-openapi';
import { z } from 'zod';
import {
  createdShareSchema,
  errorResponseSchema,
  healthSchema,
  partHeadersSchema,
  sharePreviewSchema,
  snapshotSchema,
  tokenHeadersSchema,
} from './schemas.js';

function describeJson(description: string, schema: z.ZodType) {
  return { description, content: { 'application/json': { schema } } };
}

function describeError(description: string) {
  return describeJson(description, errorResponseSchema);
}

const retryHeaders = z.object({ 'Retry-After': z.int().meta({ description: 'In seconds.' }) });
const unavailableResponse = {
  ...describeError('The database is unavailable, or a memory or storage limit was reached.'),
  headers: retryHeaders.partial(),
};
const rateLimitedResponse = {
  ...describeError('A rate limit was reached.'),
  headers: retryHeaders,
};

const lookupRequest = {
  params: z.object({
    code: z.string().meta({ description: 'Case-insensitive. O is read as 0, and I and L as 1.' }),
  }),
  headers: tokenHeadersSchema,
};
const lookupErrorResponses = {
  404: describeError('The code is unknown. Counts as a failed lookup.'),
  410: describeError('The share is closed, and `error.state` gives the reason.'),
  429: rateLimitedResponse,
  503: unavailableResponse,
};

const ROUTES: RouteConfig[] = [
  {
    method: 'post',
    path: '/shares',
    operationId: 'createShare',
    summary: 'Store a snapshot under a new code',
    request: {
      headers: partHeadersSchema.partial(),
      body: {
        description:
          'UTF-8 JSON, optionally with `Content-Encoding: gzip`, or one part of the gzipped JSON.',
        content: {
          'application/json': { schema: snapshotSchema },
          'application/octet-stream': { schema: { type: 'string', format: 'binary' } },
        },
        required: true,
      },
    },
    responses: {
      201: describeJson('The share is open.', createdShareSchema),
      202: { description: 'The part is stored, and more are expected.' },
      400: describeError('A header, the gzip stream, the JSON or the envelope is malformed.'),
      408: describeError('The body stopped arriving.'),
      409: describeError('An earlier part is missing or has expired.'),
      413: describeError('The snapshot, a record or a part exceeds its size limit.'),
      415: describeError('The content type or content encoding is unsupported.'),
      429: rateLimitedResponse,
      503: unavailableResponse,
    },
  },
  {
    method: 'get',
    path: '/shares/{code}/preview',
    operationId: 'previewShare',
    summary: 'Count the records of a share without consuming it',
    request: lookupRequest,
    responses: {
      200: describeJson('The share is open.', sharePreviewSchema),
      ...lookupErrorResponses,
    },
  },
  {
    method: 'get',
    path: '/shares/{code}',
    operationId: 'downloadShare',
    summary: 'Download the snapshot',
    description:
      'Without a token, marks the share received. With one, claims it: only that token can download it, until the share closes.',
    request: lookupRequest,
    responses: {
      200: {
        ...describeJson('The snapshot as it was uploaded.', snapshotSchema),
        headers: z.object({
          'Snapshot-Length': z.int().meta({ description: 'Bytes of JSON once inflated.' }),
        }),
      },
      409: describeError("The token is the sender's."),
      ...lookupErrorResponses,
    },
  },
  {
    method: 'delete',
    path: '/shares/{code}',
    operationId: 'cancelShare',
    summary: 'Close a share and delete its snapshot',
    description:
      'With the token that claimed the share, confirms receipt, also after the expiry. Otherwise cancels it.',
    request: lookupRequest,
    responses: { 204: { description: 'The share is closed.' }, ...lookupErrorResponses },
  },
  {
    method: 'get',
    path: '/health',
    operationId: 'getHealth',
    summary: 'Check that the instance reaches its database',
    responses: {
      200: describeJson('The instance is ready.', healthSchema),
      503: unavailableResponse,
    },
  },
];

/** Returns the content of openapi.json. */
export function renderOpenApiDocument(): string {
  const generator = new OpenApiGeneratorV31(ROUTES.map((route) => ({ type: 'route', route })));
  const document = generator.generateDocument({
    openapi: '3.1.0',
    info: { title: 'Trailmark share relay', version: '2.0.0' },
  });
  return `${JSON.stringify(document, null, 2)}\n`;
}
