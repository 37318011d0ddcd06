import type { Files, PickedFile } from '../capabilities/files';
import { scanPath } from '../home/storedFiles';
import { limits } from '../limits';
import { ok, refuse, type Outcome } from '../outcome';
import type { RoomScan } from './elements';
import { readScanFile, scanOf, type ReadProblem, type ScanFile } from './readScan';

export async function readPickedScan(
  picked: PickedFile,
): Promise<Outcome<ScanFile, ReadProblem | 'unreadable'>> {
  try {
    if (picked.size > limits.scanBytes) return refuse('scanTooLarge');
    return readScanFile(new TextDecoder().decode(await picked.read(0, picked.size)));
  } catch {
    return refuse('unreadable');
  } finally {
    await picked.release();
  }
}

export async function loadScan(
  files: Files,
  id: string,
): Promise<Outcome<RoomScan, 'scanMissing'>> {
  const bytes = await files.read(scanPath(id, 'json')).catch(() => null);
  const file = bytes && readScanFile(new TextDecoder().decode(bytes));
  return file?.ok ? ok(scanOf(file.value)) : refuse('scanMissing');
}
