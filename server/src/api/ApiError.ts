import type { ClosedShareState, ErrorCode } from './schemas.js';

const STATUS_BY_ERROR_CODE: Record<ErrorCode, number> = {
  invalid_request: 400,
  share_not_found: 404,
  route_not_found: 404,
  share_closed: 410,
  snapshot_too_large: 413,
  unsupported_media_type: 415,
  rate_limited: 429,
  internal_error: 500,
  database_unavailable: 503,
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
