// home-guide open BACKUP OUT_DIR: turns a backup into plain files, without the app.
import { readdir, stat } from 'node:fs/promises';
import { createInterface } from 'node:readline';
import { openBackupFile } from '../src/core/backup/backupFile';
import { byNewest } from '../src/core/backup/names';
import { findBackups, type Backup } from '../src/core/backup/source';
import { unpackBackup } from '../src/core/backup/unpack';
import type { Secret } from '../src/core/codes/secret';
import { readWords, wordCount, type WordsProblem } from '../src/core/codes/words';
import { groupBy } from '../src/core/groupBy';
import { writeProblem } from '../src/core/outcome';
import { folderCloud } from '../src/platform/node/cloud';
import { fileFromDisk, nodeFiles } from '../src/platform/node/files';
import { backup as wording } from '../src/strings/backup';
import { codes } from '../src/strings/codes';

const usage = 'Usage: home-guide open BACKUP OUT_DIR, with the recovery words on standard input.';

async function backupsAt(path: string): Promise<Backup[]> {
  const found = await stat(path).catch(() => null);
  if (!found) throw new Error(`There is no file or folder at ${path}.`);
  const backups = found.isDirectory()
    ? await findBackups(folderCloud(path))
    : await openBackupFile(await fileFromDisk(path));
  if (!backups.ok) throw new Error(wording.problems[backups.reason]);
  if (backups.value.length === 0) throw new Error(`No backups were found in ${path}.`);
  return backups.value;
}

/** Reads to the end of piped input. At a keyboard it stops at the twelfth word. */
async function typedWords(): Promise<string> {
  const { stdin } = process;
  if (stdin.isTTY) console.error(`Type the ${wordCount} recovery words, then press Enter.`);
  let text = '';
  for await (const line of createInterface({ input: stdin })) {
    text += `${line}\n`;
    if (stdin.isTTY && (text.match(/\p{L}+/gu)?.length ?? 0) >= wordCount) break;
  }
  stdin.pause();
  return text;
}

function explain(problem: WordsProblem): string {
  if (problem.reason === 'wordCount') {
    return `There should be ${wordCount} recovery words, not ${problem.count}.`;
  }
  const values: Record<string, string | number> = problem;
  return codes.words[problem.reason].replace(/{{(\w+)}}/g, (_, key) => String(values[key]));
}

/** Those that the words open, starting with the folder that was written last. */
function inOrderToTry(backups: readonly Backup[], secret: Secret): Backup[] {
  const own = backups.filter(({ name }) => name.secretId === secret.id);
  const folders = [...groupBy(own, ({ name }) => name.prefix).values()];
  const newest = (folder: Backup[]): Backup['name'] => (folder[0] as Backup).name;
  return folders.sort((a, b) => byNewest(newest(a), newest(b))).flat();
}

export async function run(args: string[], askForWords = typedWords): Promise<void> {
  const [path, outFolder] = args;
  if (!path || !outFolder || args.length > 2) throw new Error(usage);
  if ((await readdir(outFolder).catch(() => [])).length > 0) {
    throw new Error(`${outFolder} is not empty. Name a new or empty folder.`);
  }
  const backups = await backupsAt(path);
  const secretIds = backups.map(({ name }) => name.secretId);
  const words = await readWords(await askForWords(), secretIds);
  if (!words.ok) throw new Error(explain(words));

  // The files hold codes as plain text, so only their owner may read them.
  const earlierMask = process.umask(0o077);
  try {
    await unpackFirstWhole(inOrderToTry(backups, words.value), words.value, outFolder);
  } finally {
    process.umask(earlierMask);
  }
}

async function unpackFirstWhole(backups: Backup[], secret: Secret, folder: string): Promise<void> {
  for (const backup of backups) {
    const { madeAt } = backup.name;
    const unpacked = await unpackBackup(backup, secret, nodeFiles(folder)).catch(writeProblem);
    if (!unpacked.ok) {
      if (unpacked.reason !== 'damaged' || backup === backups.at(-1)) {
        throw new Error(wording.problems[unpacked.reason]);
      }
      console.error(`The backup of ${madeAt} is damaged. Trying an earlier one.`);
      continue;
    }
    const { items, losses, lostFiles } = unpacked.value;
    console.log(`Wrote the backup of ${madeAt} to ${folder}. Items: ${items}.`);
    if (lostFiles === 0) return;
    const names = losses.map(({ name }) => JSON.stringify(name)).join(', ');
    throw new Error(`All was written but ${lostFiles} missing or damaged pictures, of: ${names}`);
  }
}
