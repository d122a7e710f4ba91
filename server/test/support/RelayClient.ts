import { randomUUID } from 'node:crypto';
import supertest from 'supertest';
import { createdShareSchema } from '../../src/api/schemas.js';
import { buildSnapshot } from './snapshots.js';

/** Contains U, which the code alphabet lacks. */
export const UNKNOWN_CODE = 'UUUUUU';

export const LOOKUP_METHODS = ['previewShare', 'downloadShare', 'cancelShare'] as const;

export class RelayClient {
  readonly http;

  constructor(
    readonly url: string,
    readonly token?: string,
  ) {
    this.http = supertest.agent(url).set(token ? { 'Share-Token': token } : {});
  }

  /** Returns a client that has a token of its own, and sends it with every request. */
  createTokenClient(): RelayClient {
    return new RelayClient(this.url, randomUUID());
  }

  /** Returns the code of a new share. */
  async createShare(snapshot = buildSnapshot()): Promise<string> {
    const response = await this.uploadSnapshot(snapshot).expect(201);
    return createdShareSchema.parse(response.body).code;
  }

  uploadSnapshot(snapshot = buildSnapshot()) {
    return this.http.post('/shares').send(snapshot);
  }

  /** Sends `body` byte for byte; supertest would otherwise serialize a buffer as JSON. */
  uploadBody(body: string | Buffer, contentEncoding = 'identity') {
    return this.http
      .post('/shares')
      .type('json')
      .set('Content-Encoding', contentEncoding)
      .serialize((content: string) => content)
      .send(body);
  }

  uploadPart(index: number, bytes: Buffer, { isLast = false } = {}) {
    return this.http
      .post('/shares')
      .type('application/octet-stream')
      .set({ 'Upload-Part-Index': String(index), 'Upload-Part-Is-Last': String(isLast) })
      .send(bytes);
  }

  previewShare(code: string) {
    return this.http.get(`/shares/${code}/preview`);
  }

  downloadShare(code: string) {
    return this.http.get(`/shares/${code}`);
  }

  /** The token tells a confirmation from a cancellation. */
  confirmShare(code: string) {
    return this.cancelShare(code);
  }

  cancelShare(code: string) {
    return this.http.delete(`/shares/${code}`);
  }
}
