/** Why an item was found, when its own words do not show it. `term` completes the sentence. */
export type Reason = {
  kind: 'otherName' | 'kindOf' | 'related' | 'helps' | 'category' | 'spelling';
  term: string;
};

/** The best score so far for each item, by its slot in the index. */
export class Scores {
  readonly values: Float32Array;
  /** The slots that have a score. */
  readonly slots: number[] = [];
  readonly reasons = new Map<number, Reason | undefined>();
  best = 0;

  constructor(size: number) {
    this.values = new Float32Array(size);
  }

  raise(slot: number, score: number, reason?: Reason): void {
    const old = this.values[slot] as number;
    if (score <= old) return;
    if (old === 0) this.slots.push(slot);
    if (score > this.best) this.best = score;
    this.values[slot] = score;
    if (reason || old > 0) this.reasons.set(slot, reason);
  }

  of(slot: number): number {
    return this.values[slot] as number;
  }
}
