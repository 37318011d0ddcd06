// A room's photos and its 3D drawing, with numbered pins.
import type { Files } from '../../capabilities/files';
import type { Size } from '../../capabilities/photos';
import { spotOf } from '../../home/roomViews';
import type { Pin, Room } from '../../home/types';
import { at, group, padded, row, shape, type Block, type Placed, type Tag } from '../../pdf/blocks';
import { fitted } from '../../pdf/pictures';
import { stillDrawing, type StillDrawing } from '../../scan/stillDrawing';
import { loadScan } from '../../scan/storedScans';
import type { Entry } from '../selection';
import { pinBadge, ruledRow } from './parts';
import { spreadOut, type Point } from './spreadOut';
import { unlimited, type Sheet } from './sheet';

type Place = Pick<Room, 'name' | 'photos' | 'scans'>;

/** A picture, and where a pin stands on it. */
type View = { id: string; block: Block; tag: Tag; pointsOf(pins: readonly Pin[]): Point[] };

export type RoomViews = {
  blocks: Block[];
  /** The pins that show, by entry. They count from 1 with no gap that would hint at a hidden one. */
  pins: Map<Entry, { number: number; labels: string[] }>;
};

const gap = 8;
const photoHeight = 220;
const drawingBox = { width: 420, height: 290 };

export async function roomViews(
  sheet: Sheet,
  files: Files,
  room: Place,
  entries: readonly Entry[],
  parent: Tag,
): Promise<RoomViews> {
  const allPins = entries.flatMap((entry) => entry.pins.map((pin) => ({ entry, pin })));
  const pinsOn = (id: string): typeof allPins => allPins.filter(({ pin }) => pin.viewId === id);
  const views: View[] = [];
  const notices = new Set<string>();
  const { name } = room;

  const [scan] = room.scans;
  if (scan) {
    const view = await drawingView(
      sheet,
      files,
      scan.id,
      name,
      pinsOn(scan.id).map(({ pin }) => pin),
      parent,
    );
    if (view) views.push(view);
    else notices.add(sheet.say('drawingMissing', { name }));
  }
  const photos = sheet.choices.photos ? room.photos : [];
  const box = {
    width: photos.length > 1 ? (sheet.width - gap) / 2 : sheet.width,
    height: photoHeight,
  };
  for (const photo of photos) {
    const tag: Tag = { role: 'Figure', parent, alt: sheet.say('photoOf', { name }) };
    const block = await sheet.photo(photo, name, box, tag);
    if (!block) notices.add(sheet.say('photoMissing', { name }));
    else {
      const pointsOf: View['pointsOf'] = (pins) =>
        pins.map(({ x, y }) => ({ x: x * block.width, y: y * block.height }));
      views.push({ id: photo.id, block, tag, pointsOf });
    }
  }

  const pins: RoomViews['pins'] = new Map();
  for (const { entry, pin } of allPins) {
    if (!views.some(({ id }) => id === pin.viewId)) continue;
    const shown = pins.get(entry) ?? { number: pins.size + 1, labels: [] };
    if (pin.label && pin.label !== entry.name) shown.labels.push(pin.label);
    pins.set(entry, shown);
  }

  const pictures: Block[] = [];
  for (const view of views) {
    const here = pinsOn(view.id);
    const numbers = here.map(({ entry }) => pins.get(entry)?.number ?? 0);
    const list = here.map(({ entry }, index) => `${numbers[index]} ${entry.name}`).join(', ');
    if (list) view.tag.alt = sheet.say('withPins', { picture: view.tag.alt ?? '', list });
    pictures.push(
      await withPins(sheet, view.block, view.pointsOf(here.map(({ pin }) => pin)), numbers),
    );
  }
  const blocks = inRows(pictures, sheet.width);
  for (const notice of notices) {
    blocks.push(await sheet.text(notice, 'body', sheet.width, { role: 'P', parent }));
  }
  const last = blocks.length - 1;
  return {
    blocks: blocks.map((block, index) =>
      index === last ? ruledRow(block, sheet.width, gap) : padded(block, gap, 0),
    ),
    pins,
  };
}

function inRows(pictures: readonly Block[], width: number): Block[] {
  const rows: Block[][] = [];
  for (const picture of pictures) {
    const last = rows.at(-1);
    if (last && row([...last, picture], gap).width <= width + 0.1) last.push(picture);
    else rows.push([picture]);
  }
  return rows.map((blocks) => row(blocks, gap));
}

/** Each number stands beside its spot, on a stalk, so that it hides neither the thing nor another. */
async function withPins(
  sheet: Sheet,
  picture: Block,
  spots: readonly Point[],
  numbers: readonly number[],
): Promise<Block> {
  if (spots.length === 0) return picture;
  const centres = spreadOut(spots, picture, 23 * sheet.scale);
  const stalks = shape(picture, null, (document) => {
    spots.forEach(({ x, y }, index) => {
      const centre = centres[index] ?? { x, y };
      for (const [colour, extra] of [
        ['white', 2],
        ['black', 0],
      ] as const) {
        document
          .moveTo(x, y)
          .lineTo(centre.x, centre.y)
          .lineWidth(1.5 + extra)
          .stroke(colour);
        document.circle(x, y, 2.5 + extra / 2).fill(colour);
      }
    });
  });
  const parts = [at(0, 0, picture), at(0, 0, stalks)];
  for (const [index, { x, y }] of centres.entries()) {
    const badge = await pinBadge(sheet, numbers[index] ?? 0, null);
    parts.push(at(x - badge.width / 2, y - badge.height / 2, badge));
  }
  return { ...group(parts), width: picture.width };
}

async function drawingView(
  sheet: Sheet,
  files: Files,
  id: string,
  name: string,
  pins: readonly Pin[],
  parent: Tag,
): Promise<View | null> {
  const scan = await loadScan(files, id);
  if (!scan.ok) {
    sheet.missingPictures.add(name);
    return null;
  }
  const spots = pins.map(spotOf);
  const drawing = stillDrawing(scan.value, spots, sheet.wording.furniture);
  const size = fitted(drawing, {
    width: drawingBox.width * Math.min(sheet.scale, 1.2),
    height: drawingBox.height * sheet.scale,
  });
  const scale = size.width / drawing.width;
  const tag: Tag = { role: 'Figure', parent, alt: sheet.say('drawingOf', { name }) };
  const parts = [at(0, 0, drawn(drawing, size, tag)), ...(await labels(sheet, drawing, scale))];
  const points = drawing.pins.map(({ x, y }) => ({ x: x * scale, y: y * scale }));
  return { id, block: group(parts), tag, pointsOf: () => points };
}

function drawn({ shapes, lineWidth, width }: StillDrawing, size: Size, tag: Tag): Block {
  return shape(size, tag, (document) => {
    document
      .scale(size.width / width)
      .lineWidth(lineWidth)
      .lineJoin('round');
    for (const { path, fill, stroke } of shapes) {
      document.path(path);
      if (fill === 'none') document.stroke(stroke);
      else if (stroke === 'none') document.fill(fill);
      else document.fillAndStroke(fill, stroke);
    }
  });
}

async function labels(sheet: Sheet, drawing: StillDrawing, scale: number): Promise<Placed[]> {
  const placed: Placed[] = [];
  const style = { size: drawing.fontSize * scale, face: 'bold' } as const;
  for (const { text, x, y } of drawing.labels) {
    const words = await sheet.pdf.text(text, style, unlimited, null);
    const ground = shape(words, null, (document) => {
      document.roundedRect(-2, 0, words.width + 4, words.height, 3).fill('white');
    });
    const label = group([at(0, 0, ground), at(0, 0, words)]);
    placed.push(at(x * scale - words.width / 2, y * scale - words.height / 2, label));
  }
  return placed;
}
