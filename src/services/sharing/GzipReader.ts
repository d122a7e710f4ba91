import { Gzip, strToU8 } from 'fflate';
import { waitForDuration } from './relayTransport';

/** Compression blocks the JavaScript thread, so it runs in short steps at the fastest level. */
const STEP_BYTES = 64 * 1024;

/** Gzips a text as its output is read. */
export class GzipReader {
  private readonly input: Uint8Array;
  private inputOffset = 0;
  private output = new Uint8Array();
  private readByteCount = 0;
  private readonly gzip = new Gzip({ level: 1 }, (chunk) => this.appendOutput(chunk));

  constructor(text: string) {
    this.input = strToU8(text);
  }

  get isDone(): boolean {
    return this.inputOffset === this.input.length && this.output.length === 0;
  }

  /** The estimated fraction of the whole output that has been read. Requires a prior read. */
  get readFraction(): number {
    const producedByteCount = this.readByteCount + this.output.length;
    return (this.inputOffset / this.input.length) * (this.readByteCount / producedByteCount);
  }

  /** Returns fewer than `byteCount` bytes only at the end of the output. */
  async readBytes(byteCount: number): Promise<ArrayBuffer> {
    const { input } = this;
    while (this.output.length < byteCount && this.inputOffset < input.length) {
      await waitForDuration(0);
      const step = input.subarray(this.inputOffset, this.inputOffset + STEP_BYTES);
      this.inputOffset += step.length;
      this.gzip.push(step, this.inputOffset === input.length);
    }
    const bytes = this.output.slice(0, byteCount);
    this.output = this.output.slice(bytes.length);
    this.readByteCount += bytes.length;
    return bytes.buffer;
  }

  private appendOutput(chunk: Uint8Array): void {
    const output = new Uint8Array(this.output.length + chunk.length);
    output.set(this.output);
    output.set(chunk, this.output.length);
    this.output = output;
  }
}
