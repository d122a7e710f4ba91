import { OpenApiGeneratorV31, type RouteConfig } from '@asteasolutions/zod-to-openapi';
import { z } from 'zod';
import {
  createdShareSchema,
  errorResponseSchema,
  healthSchema,
  sharePreviewSchema,
  snapshotSchema,
} from './schemas.js';

function describeJson(description: string, schema: z.ZodType) {
  return { description, content: { 'application/json': { schema } } };
}

function describeError(description: string) {
  return describeJson(description, errorResponseSchema);
}

const unavailableResponse = describeError('The database is unavailable.');
const rateLimitedResponse = {
  ...describeError('A rate limit was reached.'),
  headers: z.object({ 'Retry-After': z.int().meta({ description: 'Seconds until it resets.' }) }),
};

const lookupRequest = {
  params: z.object({
    code: z.string().meta({ description: 'Case-insensitive. O is read as 0, and I and L as 1.' }),
  }),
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
      body: {
        ...describeJson('UTF-8 JSON, optionally with `Content-Encoding: gzip`.', snapshotSchema),
        required: true,
      },
    },
    responses: {
      201: describeJson('The share is open.', createdShareSchema),
      400: describeError('The gzip stream, the JSON or the envelope is malformed.'),
      413: describeError('The inflated body exceeds the size limit.'),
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
    summary: 'Download the snapshot once and mark the share received',
    request: lookupRequest,
    responses: {
      200: describeJson('The snapshot as it was uploaded.', snapshotSchema),
      ...lookupErrorResponses,
    },
  },
  {
    method: 'delete',
    path: '/shares/{code}',
    operationId: 'cancelShare',
    summary: 'Cancel a share and delete its snapshot',
    request: lookupRequest,
    responses: { 204: { description: 'The share is cancelled.' }, ...lookupErrorResponses },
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
    info: { title: 'Trailmark share relay', version: '1.0.0' },
  });
  return `${JSON.stringify(document, null, 2)}\n`;
}
