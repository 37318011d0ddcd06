import { pickDirectory, releaseLongTermAccess } from '@react-native-documents/picker';
import type { Spec } from 'home-guide-native/src/NativeFolderAndroid';
import type { Cloud, CloudProblem } from '../../core/capabilities/cloud';
import { ok, refuse, type Outcome } from '../../core/outcome';
import { fromBase64, toBase64 } from './base64';
import { isPickerClosed } from './documents';
import { DocumentTree } from './documentTree';
import { errorCode, reasonOf } from './errorCode';
import { files } from './files';

type Choice = { uri: string; name: string };

const choicePath = 'backup-folder.json';

async function readChoice(): Promise<Choice | null> {
  if ((await files.size(choicePath)) === null) return null;
  return JSON.parse(new TextDecoder().decode(await files.read(choicePath))) as Choice;
}

/** Backups in a folder that the person picks, on the phone or in any cloud app that offers one. */
export function chosenFolder(native: Spec): Cloud {
  let tree: DocumentTree | null = null;
  let queue: Promise<unknown> = Promise.resolve();

  /** One call at a time, since two that made the same folder would get "name" and "name (1)". */
  function inTree<Value, Reason extends string = never>(
    work: (tree: DocumentTree) => Promise<Outcome<Value, Reason>>,
    { afresh = false } = {},
  ): Promise<Outcome<Value, Reason | CloudProblem>> {
    const result = queue.then(async () => {
      if (afresh) tree = null;
      try {
        if (!tree) {
          const choice = await readChoice();
          if (!choice) return refuse('noFolder');
          tree = new DocumentTree(native, await native.open(choice.uri));
        }
        return await work(tree);
      } catch (error) {
        const isRootGone = !tree && errorCode(error) === 'missing';
        // Whatever went wrong may have changed the folder.
        tree = null;
        if (isRootGone) return refuse('folderRevoked');
        return refuse(reasonOf(error, ['folderRevoked', 'noSpace']) ?? 'cloudFailed');
      }
    });
    queue = result;
    return result;
  }

  return {
    folder: {
      async choose() {
        try {
          const picked = await pickDirectory({ requestLongTermAccess: true });
          // Without a lasting grant, backups would stop at the next restart.
          if (picked.bookmarkStatus !== 'success') return refuse('cloudFailed');
          const earlier = await readChoice().catch(() => null);
          const choice: Choice = { uri: picked.uri, name: (await native.open(picked.uri)).name };
          await files.write(choicePath, new TextEncoder().encode(JSON.stringify(choice)));
          await inTree(async () => ok(), { afresh: true });
          if (earlier && earlier.uri !== choice.uri) await releaseLongTermAccess([earlier.uri]);
          return ok();
        } catch (error) {
          return refuse(isPickerClosed(error) ? 'cancelled' : 'cloudFailed');
        }
      },
      name: async () => (await readChoice())?.name ?? null,
      reconnect: null,
    },
    isAvailable: () => inTree(async () => ok(), { afresh: true }),
    upload: (name, bytes) => inTree(async (tree) => ok(await tree.write(name, toBase64(bytes)))),
    listBackups: (folder) =>
      inTree(async (tree) => ok(await tree.filesBelow(folder)), { afresh: true }),
    download: (name, maxBytes) =>
      inTree(async (tree) => {
        const entry = await tree.find(name);
        if (!entry) return refuse('missing');
        try {
          return ok(fromBase64(await native.read(entry.uri, maxBytes)));
        } catch (error) {
          const reason = reasonOf(error, ['missing', 'tooLarge']);
          if (!reason) throw error;
          return refuse(reason);
        }
      }),
    // A folder's own app does any uploading, and does not say when it has.
    status: () => inTree(async () => ok('stored' as const)),
    remove: (name) => inTree(async (tree) => ok(await tree.remove(name))),
  };
}
