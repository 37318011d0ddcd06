import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import {
  addItem,
  addRoom,
  guidePath,
  makeGuide,
  photo,
  wording,
} from '../../platform/test/guideHome';
import { pdfUaFailures, readPdf } from '../../platform/test/readPdf';
import { must, openStore, temporaryFolder } from '../../platform/test/testDevice';
import { saveItems } from '../home/items';
import { savePin } from '../home/pins';
import { photoPath } from '../home/storedFiles';
import { addScan } from '../scan/addScan';
import { kitchenPlan, syntheticScan } from '../scan/syntheticScan';
import { aboutHomeSetting } from './aboutHome';
import { writeGuide } from './writeGuide';

type Guide = Awaited<ReturnType<typeof makeGuide>>;
type Pixels = Awaited<ReturnType<Guide['pixels']>>;

const warning = 'This guide contains codes — store it safely.';
const squeezed = (text: string) => text.replace(/\s/g, '');

/** The box round the pixels of one strong colour: 0 is red, 1 green and 2 blue. */
function patchOf({ data, width }: Pixels, channel: number) {
  const box = { left: Infinity, top: Infinity, right: -1, bottom: -1 };
  for (let index = 0; index < data.length; index += 4) {
    const others = data[index + ((channel + 1) % 3)]! + data[index + ((channel + 2) % 3)]!;
    if (data[index + channel]! < 200 || others > 80) continue;
    const [x, y] = [(index / 4) % width, Math.floor(index / 4 / width)];
    box.left = Math.min(box.left, x);
    box.right = Math.max(box.right, x + 1);
    box.top = Math.min(box.top, y);
    box.bottom = Math.max(box.bottom, y + 1);
  }
  return box.right < 0
    ? null
    : { ...box, width: box.right - box.left, height: box.bottom - box.top };
}

function expectInsideMargins({ pages }: Guide) {
  for (const { runs, width, height } of pages) {
    const outside = runs.filter(
      (run) => run.x < 40 || run.x + run.width > width - 36 || run.y < 36 || run.y > height - 20,
    );
    expect(outside).toEqual([]);
  }
}

async function familyHome() {
  const store = await openStore();
  const view = await photo(store, 'lime');
  await addRoom(store, 'Basement', { photos: [view] });
  must(
    await addScan(store, { id: 'Kitchen', name: 'Kitchen' }, { file: syntheticScan(kitchenPlan) }),
  );
  await store.set(aboutHomeSetting, {
    name: 'Rose Cottage',
    address: '1 Mill Lane\nLeeds',
    contacts: [{ id: 'sam', name: 'Sam', role: 'Plumber', phone: '+44 (0)113 496 0000' }],
  });
  const roomId = 'Basement';
  await addItem(store, 'Gas shutoff', { whereText: 'At the meter' });
  await addItem(store, 'Fuse box', {
    roomId,
    whereText: 'Padlock code 9911',
    code: '7733',
    codeInGuide: true,
    photos: [await photo(store, 'blue')],
  });
  await addItem(store, 'Water shutoff', {
    roomId,
    whereText: 'Behind the furnace',
    photos: [await photo(store, 'red', 60, 80)],
  });
  await addItem(store, 'Fire extinguisher', { roomId: 'Kitchen', whereText: 'By the stove' });
  await addItem(store, 'Safe', { roomId, category: 'safe', whereText: 'In the floor' });
  await addItem(store, 'Tin', { containerId: 'Safe', lentTo: '' });
  await addItem(store, 'Passports', { containerId: 'Tin' });
  await addItem(store, 'First aid kit', { containerId: 'Safe' });
  await addItem(store, 'Ladder 🪜', { lentTo: 'Ann', alsoCalled: 'steps', note: '邮箱' });
  const pins = [
    {
      itemId: 'Water shutoff',
      roomId,
      viewId: view.id,
      x: 0.25,
      y: 0.75,
      z: null,
      label: 'red tap',
    },
    {
      itemId: 'Fire extinguisher',
      roomId: 'Kitchen',
      viewId: store.home.rooms.get('Kitchen')!.scans[0]!.id,
      x: 1.75,
      y: 0.3,
      z: 0.6,
      label: '',
    },
  ];
  for (const pin of pins)
    must(await store.change((edit) => savePin(edit, { id: pin.itemId, ...pin })));
  return store;
}

describe('a family home', () => {
  let store: Awaited<ReturnType<typeof familyHome>>;
  let guide: Guide;
  beforeAll(async () => {
    store = await familyHome();
    guide = await makeGuide(store, { codes: true });
  });

  test('page one has the home, the shutoffs in order, the safety lines and whom to call', () => {
    const inOrder = [
      'Rose Cottage 1 Mill Lane, Leeds Made on January 6, 2027',
      warning,
      'In an emergency Water Water shutoff Basement: Behind the furnace Page 2',
      'Electricity Fuse box',
      'Never touch the fuse box',
      'Gas Gas shutoff At the meter',
      'Smell gas\\? Get out first',
      'Fire extinguisher Kitchen: By the stove',
      'Who to call Plumber: Sam \\+44',
    ];
    expect(guide.pages[0]!.text).toMatch(new RegExp(inOrder.join('.*')));
  });

  test('page one has no code, no photo that may show one, and nothing of the safe', async () => {
    expect(guide.pages[0]!.text).not.toMatch(/7733|9911|Safe|Passports|First aid/);
    expect(guide.text).toContain('Code: 7733');
    const pixels = await guide.pixels(1);
    expect(patchOf(pixels, 2)).toBeNull();
    const upright = patchOf(pixels, 0)!;
    expect(upright.width / upright.height).toBeCloseTo(0.75, 1);
  });

  test('a pin stands on its spot, and its number is beside its item', async () => {
    const pixels = await guide.pixels(2);
    const { left, top, width, height } = patchOf(pixels, 1)!;
    const spot = Math.round(top + height * 0.75) * pixels.width + Math.round(left + width * 0.25);
    expect(pixels.data[spot * 4 + 1]).toBeLessThan(60);
    expect(guide.text).toContain('1 Water shutoff Behind the furnace Pin 1: red tap');
    expect(guide.text).toMatch(/Kitchen .*Fridge.* 1 Fire extinguisher/);
  });

  test('paths, loans and other names are told', () => {
    expect(guide.text).toContain('Passports In Tin, in Safe');
    expect(guide.text).toContain('Lent to Ann');
    expect(guide.text).toContain('Stopcock, see Water shutoff 2');
    expect(guide.text).toContain('Steps, see Ladder');
    guide.pages.forEach(({ text }, index) =>
      expect(text).toContain(`Page ${index + 1} of ${guide.pageCount}`),
    );
  });

  test('every link and bookmark leads to the page that it names', async () => {
    const { document, pages } = guide;
    const pageOf = async (place: unknown[] | null) =>
      (await document.getPageIndex(place![0] as never)) + 1;
    const links = [];
    for (let page = 1; page <= pages.length; page++) {
      links.push(...(await (await document.getPage(page)).getAnnotations()));
    }
    expect(links.map((link) => link.unsafeUrl)).toContain('tel:+441134960000');
    const inner = links.filter((link) => link.dest);
    expect(inner.length).toBeGreaterThan(15);
    for (const { dest, contentsObj } of inner) {
      const [, name, page] = /^(?:.*, see )?(.*), page (\d+)$/.exec(contentsObj.str)!;
      expect(await pageOf(await document.getDestination(dest))).toBe(Number(page));
      expect(squeezed(pages[Number(page) - 1]!.text)).toContain(squeezed(name!));
    }
    const outline = await document.getOutline();
    expect(outline.map(({ title }) => title)).toEqual([
      'In an emergency',
      'Contents',
      'Basement',
      'Kitchen',
      'Other places',
      'A to Z',
    ]);
    for (const { title, dest } of outline.flatMap((room) => [room, ...room.items])) {
      expect(squeezed(pages[(await pageOf(dest as unknown[])) - 1]!.text)).toContain(
        squeezed(title),
      );
    }
  });

  test('A4, large print and no photos', async () => {
    const plain = await makeGuide(store, { paper: 'a4', largePrint: true, photos: false });
    expect([guide.pages[0]!.width, Math.round(plain.pages[0]!.width)]).toEqual([612, 595]);
    const sizeOf = ({ pages }: Guide) =>
      pages.flatMap(({ runs }) => runs).find(({ text }) => text === 'In the floor')!.size;
    expect([sizeOf(guide), Math.round(sizeOf(plain))]).toEqual([14, 18]);
    expect(Buffer.from(plain.bytes).includes('DCTDecode')).toBe(false);
    expectInsideMargins(plain);
  });

  test('a password locks it with AES-256', async () => {
    const locked = await makeGuide(store, { password: 'blue kettle' });
    expect(locked.text).toContain('Behind the furnace');
    expect(Buffer.from(locked.bytes).toString('latin1')).toMatch(/\/CFM \/AESV3[^]*\/R 6/);
    expect(Buffer.from(locked.bytes).includes('Rose Cottage')).toBe(false);
    await expect(readPdf(locked.bytes, 'wrong')).rejects.toMatchObject({
      name: 'PasswordException',
    });
  });

  test('it passes PDF/UA-1, also with an item split across pages', async () => {
    await addItem(store, 'Fish', {
      note: 'Feed twice a day. صمام الماء\n'.repeat(60),
      photos: [await photo(store)],
    });
    const long = await makeGuide(store, { largePrint: true });
    const paths = [guide, long].map(({ bytes }) => {
      const path = join(temporaryFolder(), 'guide.pdf');
      writeFileSync(path, bytes);
      return path;
    });
    expect(pdfUaFailures(paths) ?? []).toEqual([]);
  });
});

test('many photos: none is split, and no page is half empty', async () => {
  const store = await openStore();
  const red = await photo(store, 'red');
  const items = Array.from({ length: 100 }, (_, index) => ({
    id: `${index}`,
    name: `Box ${index}`,
    whereText: `shelf${index}`,
    note: `${'words '.repeat(index % 15 === 14 ? 250 : 3)}end${index}.`,
    photos: index < 8 ? [red] : [],
  }));
  must(await store.change((edit) => saveItems(edit, items)));
  const guide = await makeGuide(store);

  for (const index of items.keys()) {
    const page = guide.pages.find(({ text }) => text.includes(`shelf${index} `))!;
    expect(page.text).toContain(`end${index}.`);
  }
  for (const { runs, height } of guide.pages.slice(1, -1)) {
    expect(Math.max(...runs.map(({ y }) => y).filter((y) => y < height - 50))).toBeGreaterThan(
      height * 0.6,
    );
  }
  expect(guide.pages.at(-1)!.text).toContain('Box 99');
  expect(patchOf(await guide.pixels(2), 0)!.bottom).toBeLessThan(792 - 54);
});

test.each([false, true])(
  'the longest text flows and loses nothing (large print: %s)',
  async (largePrint) => {
    const store = await openStore();
    const note = Array.from({ length: 666 }, (_, index) => `w${index}`.padEnd(5, 'x')).join(' ');
    const code = Array.from({ length: 200 }, (_, index) =>
      String.fromCharCode(33 + (index % 94)),
    ).join('');
    const photos = [await photo(store)];
    await addRoom(store, 'R'.repeat(60));
    for (const name of ['Water shutoff', 'Gas shutoff', 'Fuse box']) {
      await addItem(store, name, {
        roomId: 'R'.repeat(60),
        whereText: 'far away '.repeat(55),
        photos,
      });
    }
    await addItem(store, 'N'.repeat(80), { note, code, codeInGuide: true, photos });
    const guide = await makeGuide(store, { codes: true, largePrint });

    expect(guide.text.match(/w\d+x+/g)).toEqual(note.split(' '));
    const body = guide.pages
      .flatMap(({ runs }) => runs)
      .filter(({ size }) => Math.round(size) === (largePrint ? 22 : 17));
    expect(squeezed(body.map(({ text }) => text).join(''))).toContain(code);
    expect(guide.pages[0]!.text).toMatch(/Water shutoff.*Fuse box.*Gas shutoff.*Who to call/);
    expectInsideMargins(guide);
  },
);

test('a missing or damaged photo is named, and the guide is still made', async () => {
  const store = await openStore();
  const { files } = store.device;
  const [gone, cut, whole] = [await photo(store), await photo(store), await photo(store, 'red')];
  await files.remove(photoPath(gone.id, 'guide'));
  await files.write(
    photoPath(cut.id, 'guide'),
    (await files.read(photoPath(cut.id, 'guide'))).slice(0, -20),
  );
  await addRoom(store, 'Shed', { photos: [gone] });
  await addItem(store, 'Mower', { roomId: 'Shed', photos: [cut, whole] });

  const guide = await makeGuide(store);
  expect(guide.missingPictures).toEqual(['Shed', 'Mower']);
  expect(guide.text).toContain('A photo of Mower could not be printed.');
  expect(patchOf(await guide.pixels(2), 0)).not.toBeNull();
});

test('a shutoff named in another language reaches page one by its category', async () => {
  const store = await openStore();
  await addItem(store, 'Bucket', { category: 'water' });
  await addItem(store, 'Haupthahn', { category: 'water', whereText: 'Keller' });
  expect((await makeGuide(store)).pages[0]!.text).toContain('Water Haupthahn Keller');
});

test('nothing selected, or Cancel, leaves no file', async () => {
  const store = await openStore();
  await addItem(store, 'Diary', { inGuide: false });
  expect(await writeGuide(store, guidePath, { wording })).toMatchObject({
    reason: 'nothingSelected',
  });

  await addItem(store, 'Mower');
  const cancel = new AbortController();
  const request = { wording, signal: cancel.signal, onProgress: () => cancel.abort() };
  expect(await writeGuide(store, guidePath, request)).toMatchObject({ reason: 'cancelled' });
  expect(await store.device.files.size(guidePath)).toBeNull();
});
