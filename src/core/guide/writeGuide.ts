// Heavy: start-up code reaches it only by `import()`.
import { revealCodes } from '../codes/codes';
import type { GatePass } from '../codes/gate';
import type { SecretProblem } from '../codes/keyring';
import type { HomeStore } from '../home/store';
import { ok, refuse, type Outcome } from '../outcome';
import { paperOf } from '../pdf/paper';
import { writePdf, type PdfOptions, type PdfProblem } from '../pdf/writePdf';
import { aboutHomeSetting } from './aboutHome';
import { guideChoicesSetting } from './choices';
import { composeGuide } from './layout/composeGuide';
import { Sheet } from './layout/sheet';
import { maskCodes } from './maskCodes';
import { selectChapters, type Entry } from './selection';
import type { GuideWording } from './wording';

export type GuideRequest = Pick<PdfOptions, 'password' | 'signal' | 'onProgress'> & {
  wording: GuideWording;
  /** "Include codes". Without a pass, no code is even opened. */
  codesPass?: GatePass;
};

export type MadeGuide = {
  pageCount: number;
  codeCount: number;
  /** The names of things and rooms whose picture is missing or damaged. */
  missingPictures: string[];
  /** The names of things whose code was asked for and could not be opened. */
  unreadableCodes: string[];
};

export type GuideProblem = 'nothingSelected' | PdfProblem | SecretProblem;

/** Laying out reads the photos, which is most of the work. */
const layoutShare = 0.7;

export async function writeGuide(
  store: HomeStore,
  path: string,
  { wording, codesPass, password, signal, onProgress }: GuideRequest,
): Promise<Outcome<MadeGuide, GuideProblem>> {
  const { device } = store;
  const chapters = selectChapters(store.home);
  const entries = chapters.flatMap((chapter) => chapter.entries);
  if (entries.length === 0) return refuse('nothingSelected');
  const about = store.setting(aboutHomeSetting);
  const choices = store.setting(guideChoicesSetting);
  const codes = await codesOf(store, entries, codesPass);
  if (!codes.ok) return codes;

  const title = about.name
    ? wording.say('titleWithName', { name: maskCodes(about.name) })
    : wording.say('title');
  const options: PdfOptions = {
    title,
    language: wording.language,
    paper: choices.paper ?? paperOf(device.locale.country),
    password,
    signal,
    onProgress: (share) => onProgress?.(layoutShare + share * (1 - layoutShare)),
  };
  let missingPictures: string[] = [];
  const written = await writePdf(device, path, options, async (pdf) => {
    const sheet = new Sheet(pdf, wording, choices);
    let done = 0;
    const composition = await composeGuide(sheet, {
      title,
      about,
      chapters,
      codes: codes.value,
      madeOn: device.clock.now(),
      files: device.files,
      onEntryDone: () => onProgress?.((++done / entries.length) * layoutShare),
    });
    missingPictures = [...sheet.missingPictures];
    return composition;
  });
  if (!written.ok) return written;

  const unreadableCodes = entries
    .filter(({ id }) => codes.value.get(id) === null)
    .map(({ name }) => name);
  const codeCount = codes.value.size - unreadableCodes.length;
  return ok({ ...written.value, codeCount, missingPictures, unreadableCodes });
}

async function codesOf(
  store: HomeStore,
  entries: readonly Entry[],
  pass: GatePass | undefined,
): Promise<Outcome<Map<string, string | null>, SecretProblem>> {
  const ids = entries.filter((entry) => entry.hasCode && entry.codeInGuide).map(({ id }) => id);
  if (!pass || ids.length === 0) return ok(new Map());
  const opened = await revealCodes(store, pass, ids);
  return opened.ok ? ok(new Map(ids.map((id) => [id, opened.value.get(id) ?? null]))) : opened;
}
