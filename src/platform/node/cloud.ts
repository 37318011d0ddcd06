import * as fs from 'node:fs/promises';
import { basename, dirname, join, relative, sep } from 'node:path';
import type { Cloud, CloudProblem } from '../../core/capabilities/cloud';
import { ok, refuse, type Outcome } from '../../core/outcome';

const problems: Record<string, CloudProblem> = {
  ENOSPC: 'noSpace',
  EDQUOT: 'cloudFull',
  EACCES: 'folderRevoked',
  EPERM: 'folderRevoked',
};

/** A folder on disk as the place for backups. The folder itself is never created. */
export function folderCloud(root: string): Cloud {
  async function attempt<Value, Reason extends string = never>(
    work: () => Promise<Outcome<Value, Reason>>,
  ): Promise<Outcome<Value, Reason | CloudProblem>> {
    if (!(await fs.stat(root).catch(() => null))?.isDirectory()) return refuse('folderRevoked');
    try {
      return await work();
    } catch (error) {
      return refuse(problems[(error as NodeJS.ErrnoException).code ?? ''] ?? 'cloudFailed');
    }
  }

  const statOf = (name: string): Promise<{ size: number } | null> =>
    fs.stat(join(root, name)).catch((error: NodeJS.ErrnoException) => {
      if (error.code === 'ENOENT') return null;
      throw error;
    });

  return {
    folder: { choose: async () => ok(), name: async () => basename(root), reconnect: null },
    isAvailable: () => attempt(async () => ok()),
    upload: (name, bytes) =>
      attempt(async () => {
        const path = join(root, name);
        // One name for every unfinished file, so that the next upload clears a stray one.
        const unfinished = join(dirname(path), '.unfinished');
        await fs.mkdir(dirname(path), { recursive: true });
        await fs.writeFile(unfinished, bytes);
        return ok(await fs.rename(unfinished, path));
      }),
    listBackups: (folder) =>
      attempt(async () => {
        if (!(await statOf(folder))) return ok([]);
        const options = { recursive: true, withFileTypes: true } as const;
        const entries = await fs.readdir(join(root, folder), options);
        return ok(
          entries
            .filter((entry) => entry.isFile() && !entry.name.startsWith('.'))
            .map((entry) =>
              relative(root, join(entry.parentPath, entry.name)).replaceAll(sep, '/'),
            ),
        );
      }),
    download: (name, maxBytes) =>
      attempt(async () => {
        const stat = await statOf(name);
        if (!stat) return refuse('missing');
        if (stat.size > maxBytes) return refuse('tooLarge');
        return ok(await fs.readFile(join(root, name)));
      }),
    status: () => attempt(async () => ok('stored' as const)),
    remove: (name) => attempt(async () => ok(await fs.rm(join(root, name), { force: true }))),
  };
}
