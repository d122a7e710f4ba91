import type { Request } from 'express';
import { ApiError } from '../api/ApiError.js';
import { parseInput } from '../api/parseInput.js';
import { partHeadersSchema, tokenHeadersSchema } from '../api/schemas.js';

export type UploadHeaders =
  | { bodyType: 'gzip' | 'identity'; token: string | undefined }
  | { bodyType: 'part'; token: string; index: number; isLast: boolean };

function assertContentType(request: Request, expectedType: string): void {
  if (request.is(expectedType) === false) {
    throw new ApiError('unsupported_media_type', `Content-Type must be ${expectedType}.`);
  }
}

/** Throws a 400 or 415 `ApiError`. */
export function parseUploadHeaders(request: Request): UploadHeaders {
  if (request.get('Upload-Part-Index') !== undefined) {
    assertContentType(request, 'application/octet-stream');
    const headers = parseInput(partHeadersSchema, request.headers, ['headers']);
    return {
      bodyType: 'part',
      token: headers['share-token'],
      index: Number(headers['upload-part-index']),
      isLast: headers['upload-part-is-last'] === 'true',
    };
  }

  assertContentType(request, 'application/json');
  const encoding = request.get('Content-Encoding')?.toLowerCase() ?? 'identity';
  if (encoding !== 'gzip' && encoding !== 'identity') {
    throw new ApiError('unsupported_media_type', 'Content-Encoding must be gzip or identity.');
  }
  const headers = parseInput(tokenHeadersSchema, request.headers, ['headers']);
  return { bodyType: encoding, token: headers['share-token'] };
}
