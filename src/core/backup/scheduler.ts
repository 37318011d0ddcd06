// Decides when to back up, and knows the state to show.
import type { Cloud } from '../capabilities/cloud';
import { revisionSetting, writeSetting } from '../home/settings';
import { changesHome, type HomeStore } from '../home/store';
import { ok, writeProblem, type Outcome, type WriteProblem } from '../outcome';
import type { Job } from './job';
import { folderOf } from './names';
import {
  backupOnSetting,
  isEmptyHome,
  lastCloudBackupSetting,
  latestSnapshotSetting,
  savedBackup,
  type BackupProblem,
  type BackupStatus,
} from './state';

const seconds = 1000;
const windowLength = 600 * seconds;
const uploadPoll = 10 * seconds;
/** Asking the system about the cloud or the connection is cheap. A backup that fails is not. */
const retryAfter = { looking: 15 * seconds, writing: 120 * seconds };

/** A state, and how soon to look again. */
type Verdict = [status: BackupStatus, again?: number];

const failed = (problem: BackupProblem, again = retryAfter.looking): Verdict => [
  { kind: 'failed', problem },
  again,
];

export class BackupScheduler {
  private current: BackupStatus;
  private readonly listeners = new Set<(status: BackupStatus) => void>();
  private queue: Promise<unknown> = Promise.resolve();
  private nextCheck: Promise<void> | null = null;
  private cancelTimer = (): void => {};
  /** Not stored, so that changes still waiting are backed up at the next start. */
  private windowStart: number | null = null;
  private isCancelled = false;

  constructor(
    private readonly store: HomeStore,
    private readonly cloud: Cloud,
  ) {
    this.current = { kind: store.setting(backupOnSetting) ? 'waiting' : 'off' };
  }

  get status(): BackupStatus {
    return this.current;
  }

  subscribe(listener: (status: BackupStatus) => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  /** Returns a function that stops. */
  start(): () => void {
    const unsubscribe = this.store.subscribe((change) => changesHome(change) && this.check());
    void this.check();
    return () => {
      unsubscribe();
      this.cancel();
      void this.inTurn(async () => this.cancelTimer());
    };
  }

  /** Does whatever is due, after any work in hand. Many calls meanwhile make one check. */
  check(): Promise<void> {
    return (this.nextCheck ??= this.inTurn(async () => {
      this.nextCheck = null;
      this.isCancelled = false;
      this.cancelTimer();
      const [status, again] = await this.decide().catch((error) =>
        failed(writeProblem(error).reason, retryAfter.writing),
      );
      if (again) this.cancelTimer = this.store.device.clock.after(again, () => void this.check());
      this.show(status);
    }));
  }

  /** Writes a snapshot even if nothing changed, which also replaces files that the cloud lost. */
  async backUpNow(): Promise<void> {
    await this.inTurn(() => this.forgetLatest());
    await this.check();
  }

  /** Stops a running backup. What was sent stays, and the rest follows when the window ends. */
  cancel(): void {
    this.isCancelled = true;
  }

  async turn(on: boolean): Promise<Outcome<void, WriteProblem>> {
    const saved = await this.store.set(backupOnSetting, on);
    if (!on) this.cancel();
    this.windowStart = null;
    void this.check();
    return saved;
  }

  /** Call it straight from a tap, which a browser's folder picker needs. */
  async chooseFolder(): Promise<Outcome<void, 'cancelled' | 'cloudFailed'>> {
    this.cancel();
    const choosing = this.cloud.folder?.choose();
    return this.whilePaused(async () => {
      const chosen = (await choosing) ?? ok();
      if (chosen.ok) await this.forgetLatest();
      return chosen;
    });
  }

  /** Keeps backing up and pruning out of the way of a restore. */
  whilePaused<Result>(work: () => Promise<Result>): Promise<Result> {
    this.cancel();
    const result = this.inTurn(work);
    this.nextCheck = null;
    void this.check();
    return result;
  }

  private async forgetLatest(): Promise<void> {
    this.windowStart = null;
    await this.store.set(latestSnapshotSetting, null);
  }

  private inTurn<Result>(work: () => Promise<Result>): Promise<Result> {
    const result = this.queue.then(work);
    this.queue = result.catch(() => undefined);
    return result;
  }

  private show(status: BackupStatus): void {
    this.current = status;
    for (const listener of this.listeners) listener(status);
  }

  private async changesWait(): Promise<boolean> {
    const latest = this.store.setting(latestSnapshotSetting);
    return (
      latest?.revision !== this.store.setting(revisionSetting) ||
      latest.installId !== (await this.store.device.installId())
    );
  }

  /** A clock that was set back ends the window, or backups would stop until it caught up. */
  private windowLeft(): number {
    if (this.windowStart === null) return 0;
    const passed = this.store.device.clock.now().getTime() - this.windowStart;
    return passed < 0 ? 0 : Math.max(0, windowLength - passed);
  }

  private async decide(): Promise<Verdict> {
    const { store, cloud } = this;
    if (!store.setting(backupOnSetting)) return [{ kind: 'off' }];
    if (isEmptyHome(store.home)) return [{ kind: 'empty' }];
    const waiting = await this.changesWait();
    if (!waiting && store.setting(latestSnapshotSetting)?.isStored) return [{ kind: 'done' }];

    const available = await cloud.isAvailable();
    if (!available.ok) return failed(available.reason);
    const isOnline = await store.device.connection.isOnline();
    if (waiting && this.windowLeft() === 0) {
      // Without a connection the copy is still written, for the system to upload later.
      if (!isOnline) this.show({ kind: 'failed', problem: 'offline' });
      const problem = await this.write(isOnline);
      if (problem) return failed(problem, retryAfter.writing);
    }
    if (!(await store.device.connection.isOnline())) return failed('offline');
    const unstored = await this.confirmStored();
    if (unstored) return unstored;
    if (!(await this.changesWait())) return [{ kind: 'done' }];
    return [{ kind: 'waiting' }, Math.max(seconds, this.windowLeft())];
  }

  private async write(showsProgress: boolean): Promise<BackupProblem | null> {
    const { store, cloud } = this;
    const job: Job = {
      report: (done, total) => showsProgress && this.show({ kind: 'running', done, total }),
      isCancelled: () => this.isCancelled,
    };
    job.report(0, 0);
    const { backUpToCloud } = await import('./cloudBackup');
    const written = await backUpToCloud(store, cloud, job);
    if (written.ok) {
      const installId = await store.device.installId();
      const latest = { ...written.value, installId, isStored: false };
      const noted = await store.set(latestSnapshotSetting, latest);
      if (!noted.ok) return noted.reason;
    } else if (written.reason !== 'cancelled' && written.reason !== 'emptyHome') {
      return written.reason;
    }
    this.windowStart = store.device.clock.now().getTime();
    return null;
  }

  /** Once the latest snapshot has left the device, notes it and prunes. Until then, says why not. */
  private async confirmStored(): Promise<Verdict | null> {
    const { store, cloud } = this;
    const latest = store.setting(latestSnapshotSetting);
    if (!latest || latest.isStored) return null;
    if (latest.installId !== (await store.device.installId())) return null;
    const status = await cloud.status(folderOf(latest.name));
    if (!status.ok) return failed(status.reason);
    if (status.value === 'uploading') return [{ kind: 'uploading' }, uploadPoll];

    const noted = await store.change((edit) => {
      writeSetting(edit, latestSnapshotSetting, { ...latest, isStored: true });
      writeSetting(edit, lastCloudBackupSetting, savedBackup(latest.name, latest.revision));
      return ok();
    });
    if (!noted.ok) return failed(noted.reason);
    const { prune } = await import('./cloudBackup');
    await prune(store, cloud, latest.name);
    return null;
  }
}
