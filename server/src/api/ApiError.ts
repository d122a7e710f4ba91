import type { ClosedShareState, ErrorCode } from './schemas.js';

const STATUS_BY_ERROR_CODE: Record<ErrorCode, number> = {
  invalid_request: 400,
  share_not_found: 404,
  route_not_found: 404,
  upload_timeout: 408,
  own_share: 409,
  upload_part_missing: 409,
  share_closed: 410,
  snapshot_too_large: 413,
  unsupported_media_type: 415,
  rate_limited: 429,
  internal_error: 500,
  database_unavailable: 503,
  relay_busy: 503,
  storage_full: 503,
};

interface ErrorDetails {
  state?: ClosedShareState;
  retryAfterSeconds?: number;
}

/** An error whose code, message and details are sent to the client. */
export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly status: number;

  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly details: ErrorDetails = {},
  ) {
    super(message);
    this.status = STATUS_BY_ERROR_CODE[code];
  }
}

export function createTooLargeError(maxBytes: number): ApiError {
  return new ApiError('snapshot_too_large', `The upload exceeds ${maxBytes} bytes.`);
}
