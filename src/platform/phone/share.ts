import { saveDocuments } from '@react-native-documents/picker';
import NativeSystem from 'home-guide-native/src/NativeSystem';
import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import ShareSheet from 'react-native-share';
import type { HandOver, Share } from '../../core/capabilities/files';
import { ok, refuse } from '../../core/outcome';
import { systemClock } from '../../core/systemClock';
import { absolutePath, discard, newCopyPath, uriOf } from './disk';
import { isPickerClosed } from './documents';

const { fs } = BlobUtil;

/** Long enough to write the message that the file is attached to. */
const sharedCopyMilliseconds = 30 * 60 * 1000;

type File = { path: string; name: string; mimeType: string };

/** `work` resolves to false if the person cancelled. */
function handOver(work: (file: File) => Promise<boolean>): HandOver {
  return ({ path, mimeType }) =>
    work({ path: absolutePath(path), name: path.slice(path.lastIndexOf('/') + 1), mimeType }).then(
      (done) => (done ? ok() : refuse('cancelled')),
      (error) => refuse(isPickerClosed(error) ? 'cancelled' : 'shareFailed'),
    );
}

async function openShareSheet(path: string, type: string): Promise<boolean> {
  const { success } = await ShareSheet.open({ url: uriOf(path), type, failOnCancel: false });
  return success;
}

/** The other app reads the file after the call is over, when our caller has removed its own. */
async function sendOnAndroid({ path, name, mimeType }: File): Promise<boolean> {
  const folder = newCopyPath();
  systemClock.after(sharedCopyMilliseconds, () => void discard(folder));
  await fs.mkdir(folder);
  await fs.cp(path, `${folder}/${name}`);
  await openShareSheet(`${folder}/${name}`, mimeType);
  // Most apps answer "cancelled" even after taking the file.
  return true;
}

export const share: Share = {
  send: handOver((file) =>
    Platform.OS === 'android' ? sendOnAndroid(file) : openShareSheet(file.path, file.mimeType),
  ),
  save: handOver(async ({ path, name, mimeType }) => {
    const request = { sourceUris: [uriOf(path)], fileName: name, mimeType, copy: true };
    const [{ error }] = await saveDocuments(request);
    if (error) throw new Error(error);
    return true;
  }),
  print: handOver(({ path }) => NativeSystem.printPdf(path)),
};
