/** How long work reports its progress, and learns that the person cancelled it. */
export type Job = {
  report(done: number, total: number): void;
  isCancelled(): boolean;
};

export const unwatchedJob: Job = { report() {}, isCancelled: () => false };
