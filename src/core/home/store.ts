import type { Database } from '../capabilities/database';
import type { Device } from '../device';
import { ok, refuse, writeProblem, type Outcome, type WriteProblem } from '../outcome';
import { Edit, type Change } from './edit';
import { migrate } from './migrations';
import { readSetting, revisionSetting, writeSetting, type Setting } from './settings';
import { droppedFileIds, fileIdOf, fileIdsIn, pathsOf, storedFolders } from './storedFiles';
import { readCodes, readHome, statementsFor } from './tables';
import type { Home, SealedCode } from './types';

export type OpenProblem = 'newerDatabase' | 'unreadableDatabase';

export type Rule<Value, Reason extends string> = (
  edit: Edit,
) => Outcome<Value, Reason> | Promise<Outcome<Value, Reason>>;

/** The one way to read and write a home: SQLite is the truth, and `home` is its copy. */
export class HomeStore {
  private queue: Promise<unknown> = Promise.resolve();
  private readonly listeners = new Set<(change: Change) => void>();
  private readonly heldFileIds = new Set<string>();

  private constructor(
    readonly device: Device,
    private readonly database: Database,
    private copy: Home,
  ) {}

  static async open(device: Device): Promise<Outcome<HomeStore, OpenProblem>> {
    try {
      const database = await device.openDatabase();
      const migrated = await migrate(database);
      if (!migrated.ok) return migrated;
      return ok(new HomeStore(device, database, await readHome(database)));
    } catch {
      return refuse('unreadableDatabase');
    }
  }

  get home(): Home {
    return this.copy;
  }

  /** Calls the listener after each commit. Returns a function that stops. */
  subscribe(listener: (change: Change) => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  /**
   * Runs a rule when it is its turn, and commits all that it wrote or, if it refuses or the write
   * fails, nothing. A rule must not wait for another change, which would wait for it in turn.
   */
  change<Value, Reason extends string = never>(
    rule: Rule<Value, Reason>,
  ): Promise<Outcome<Value, Reason | WriteProblem>> {
    return this.inTurn(async () => {
      const edit = new Edit(this.copy, this.device.clock.now().toISOString());
      const outcome = await rule(edit);
      if (!outcome.ok) return outcome;
      const committed = await this.commit(edit);
      return committed.ok ? outcome : committed;
    });
  }

  setting<Value>(setting: Setting<Value>): Value {
    return readSetting(this.copy, setting);
  }

  set<Value>(setting: Setting<Value>, value: Value): Promise<Outcome<void, WriteProblem>> {
    return this.change((edit) => ok(writeSetting(edit, setting, value)));
  }

  /** The sealed codes of some items, or all. Inside a rule, they are as before the edit. */
  readCodes(itemIds?: readonly string[]): Promise<SealedCode[]> {
    return readCodes(this.database, itemIds);
  }

  /** Keeps a file from the sweep between writing it and committing the record that needs it. */
  holdFile(id: string): void {
    this.heldFileIds.add(id);
  }

  /** Erases held files that turned out not to be needed. */
  releaseFiles(ids: readonly string[]): Promise<void> {
    return this.inTurn(async () => {
      const needed = fileIdsIn(this.copy);
      for (const id of ids) this.heldFileIds.delete(id);
      await this.erase(ids.filter((id) => !needed.has(id)).flatMap(pathsOf));
    });
  }

  /** Erases the stray files that a crash left behind. */
  async sweepFiles(): Promise<void> {
    // Files beside a database that has never been written to belong to one that was lost.
    if (this.setting(revisionSetting) === 0) return;
    for (const folder of storedFolders) {
      const names = await this.device.files.list(folder);
      await this.inTurn(() => {
        const needed = fileIdsIn(this.copy);
        const isStray = (id: string): boolean => !needed.has(id) && !this.heldFileIds.has(id);
        const strays = names.filter((name) => isStray(fileIdOf(name)));
        return this.erase(strays.map((name) => `${folder}/${name}`));
      });
    }
  }

  private inTurn<Result>(work: () => Promise<Result>): Promise<Result> {
    const result = this.queue.then(work);
    this.queue = result.catch(() => undefined);
    return result;
  }

  private async commit(edit: Edit): Promise<Outcome<void, WriteProblem>> {
    if (changesHome(edit.toChange())) {
      writeSetting(edit, revisionSetting, readSetting(edit.home, revisionSetting) + 1);
    }
    const change = edit.toChange();
    const statements = statementsFor(change);
    if (statements.length === 0) return ok();
    try {
      await this.database.transaction(statements);
    } catch (error) {
      return writeProblem(error);
    }
    this.copy = change.after;
    for (const id of fileIdsIn(change.after, change.touched)) this.heldFileIds.delete(id);
    for (const listener of this.listeners) listener(change);
    const dropped = droppedFileIds(change).filter((id) => !this.heldFileIds.has(id));
    await this.erase(dropped.flatMap(pathsOf));
    return ok();
  }

  private async erase(paths: readonly string[]): Promise<void> {
    for (const path of paths) {
      // A file that will not go now is a stray for the next sweep.
      await this.device.files.remove(path).catch(() => undefined);
    }
  }
}

/** Whether a change touched anything but this device's own settings. */
export function changesHome({ before, after, touched, codes }: Change): boolean {
  const { settings, ...records } = touched;
  return (
    [...Object.values(records), codes.cleared, codes.put].some((ids) => ids.length > 0) ||
    settings.some((id) => (after.settings.get(id) ?? before.settings.get(id))?.scope === 'home')
  );
}
