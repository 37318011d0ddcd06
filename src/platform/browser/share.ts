import type { HandOver, Share } from '../../core/capabilities/files';
import { ok, refuse } from '../../core/outcome';
import { storedFile } from './files';

/** The browser never says when a download or a print has read its file. */
const addressLifetime = 10 * 60_000;

function handOver(give: (file: File) => void | Promise<void>): HandOver {
  return async ({ path, mimeType }) => {
    try {
      const stored = await storedFile(path);
      // A copy, since the caller removes the stored file while the browser may still be reading.
      const copy = await new Response(stored.stream()).blob();
      await give(new File([copy], stored.name, { type: mimeType }));
      return ok();
    } catch (error) {
      return refuse((error as Error).name === 'AbortError' ? 'cancelled' : 'shareFailed');
    }
  };
}

function temporaryAddress(file: File): string {
  const address = URL.createObjectURL(file);
  setTimeout(() => URL.revokeObjectURL(address), addressLifetime);
  return address;
}

function download(file: File): void {
  const link = document.createElement('a');
  link.href = temporaryAddress(file);
  link.download = file.name;
  link.click();
}

async function send(file: File): Promise<void> {
  await navigator.share({ files: [file] }).catch((error: Error) => {
    // Browsers share only some kinds of file, and only just after a tap.
    if (error.name !== 'NotAllowedError') throw error;
    download(file);
  });
}

async function print(file: File): Promise<void> {
  const frame = document.createElement('iframe');
  frame.src = temporaryAddress(file);
  // Not `hidden`: a frame without a box does not load the PDF viewer.
  frame.style.cssText = 'position: fixed; width: 0; height: 0; border: 0; visibility: hidden';
  setTimeout(() => frame.remove(), addressLifetime);
  await new Promise((resolve) => {
    frame.onload = resolve;
    document.body.append(frame);
  });
  frame.contentWindow?.print();
}

const canSendFiles = navigator.canShare?.({
  files: [new File([], 'guide.pdf', { type: 'application/pdf' })],
});

// Phone browsers print only a frame's first page, if anything. Their share sheet prints it all.
const canPrint = navigator.pdfViewerEnabled && !matchMedia('(pointer: coarse)').matches;

export const share: Share = {
  send: canSendFiles ? handOver(send) : null,
  save: handOver(download),
  print: canPrint ? handOver(print) : null,
};
