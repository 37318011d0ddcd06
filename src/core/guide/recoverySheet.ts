import type { ExportedFile } from '../capabilities/files';
import type { Device } from '../device';
import { ok, type Outcome, type WriteProblem, refuse } from '../outcome';
import { at, framed, group, padded, rule, stack, type Block, type Tag } from '../pdf/blocks';
import { paperOf } from '../pdf/paper';
import { writePdf, type Pdf } from '../pdf/writePdf';

export type RecoveryWording = {
  language: string;
  title: string;
  /** The date, in words. */
  madeOn: string;
  introduction: string;
  sections: readonly { heading: string; text: string }[];
};

const margin = 54;
const body = { size: 15, face: 'regular' } as const;

/** One page with the recovery words, numbered, and what they are for. */
export async function writeRecoverySheet(
  device: Device,
  file: ExportedFile,
  words: readonly string[],
  { language, title, madeOn, introduction, sections }: RecoveryWording,
): Promise<Outcome<void, WriteProblem>> {
  const options = { title, language, paper: paperOf(device.locale.country) };
  const written = await writePdf(device, file.path, options, async (pdf) => {
    const width = pdf.page.width - 2 * margin;
    const blocks = [
      stack([
        await pdf.text(title, { size: 28, face: 'bold' }, width, { role: 'H1' }),
        await pdf.text(madeOn, body, width, { role: 'P' }),
      ]),
      await pdf.text(introduction, body, width, { role: 'P' }),
      await wordList(pdf, words, width),
    ];
    for (const { heading, text } of sections) {
      const head = await pdf.text(heading, { size: 18, face: 'bold' }, width, { role: 'H2' });
      blocks.push(stack([head, await pdf.text(text, body, width, { role: 'P' })], 2));
    }
    return { pages: [group([at(margin, margin, stack(blocks, 16))])] };
  });
  if (written.ok) return ok();
  return refuse(written.reason === 'noSpace' ? 'noSpace' : 'writeFailed');
}

async function wordList(pdf: Pdf, words: readonly string[], width: number): Promise<Block> {
  const list: Tag = { role: 'L' };
  const padding = { x: 24, y: 10 };
  const columnWidth = (width - 3 * padding.x) / 2;
  const perColumn = Math.ceil(words.length / 2);
  const cells: Block[] = [];
  for (const [index, word] of words.entries()) {
    const parent: Tag = { role: 'LI', parent: list };
    const number = await pdf.text(`${index + 1}.`, { size: 18, face: 'regular' }, 40, {
      role: 'Lbl',
      parent,
    });
    const text = await pdf.text(word, { size: 24, face: 'code' }, columnWidth - 40, {
      role: 'LBody',
      parent,
    });
    const line = padded(group([at(28 - number.width, 6, number), at(40, 0, text)]), 4, 4);
    const isLast = (index + 1) % perColumn === 0;
    cells.push(stack([line, isLast ? null : rule(columnWidth, 0.5, '#777')]));
  }
  const columns = group([
    at(0, 0, stack(cells.slice(0, perColumn))),
    at(columnWidth + padding.x, 0, stack(cells.slice(perColumn))),
  ]);
  return framed(columns, width, padding);
}
