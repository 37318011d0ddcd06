import type { PDFDocument } from 'pdfkit';
import type { FileWriter } from '../capabilities/files';
import { takeTurns } from '../takeTurns';

/** Each write crosses a phone's native bridge, so they are few and large. */
const bytesPerWrite = 512 * 1024;

export class Cancelled extends Error {}

/** Carries a document's bytes to its file as they come. */
export class Output {
  private chunks: Uint8Array[] = [];
  private waiting = 0;
  private readonly giveWay = takeTurns();
  private readonly ended: Promise<void>;

  constructor(
    private readonly document: PDFDocument,
    private readonly file: FileWriter,
    private readonly signal?: { readonly aborted: boolean },
  ) {
    this.ended = new Promise((resolve) => document.on('end', resolve));
    document.on('data', (chunk) => {
      this.chunks.push(chunk);
      this.waiting += chunk.length;
    });
  }

  /** Lets the file and the screen catch up. Throws if the work was cancelled. */
  async pause(): Promise<void> {
    if (this.waiting >= bytesPerWrite) await this.flush();
    await this.giveWay();
    if (this.signal?.aborted) throw new Cancelled();
  }

  async finish(): Promise<void> {
    this.document.end();
    await this.ended;
    await this.flush();
  }

  private async flush(): Promise<void> {
    const bytes = new Uint8Array(this.waiting);
    let offset = 0;
    for (const chunk of this.chunks) {
      bytes.set(chunk, offset);
      offset += chunk.length;
    }
    this.chunks = [];
    this.waiting = 0;
    await this.file.write(bytes);
  }
}
