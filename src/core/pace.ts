import { takeTurns } from './takeTurns';

/** Hears how much of the work is done, from 0 to 1. */
export type OnProgress = (share: number) => void;

/** Before a step that cannot pause, so that the screen first shows what is under way. */
export function letScreenDraw(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

/** A `forEach` that lets the screen answer now and then, and reports each hundredth of its work. */
export async function pacedForEach<Value>(
  values: readonly Value[],
  onProgress: OnProgress | undefined,
  work: (value: Value) => void | Promise<void>,
): Promise<void> {
  const takeTurn = takeTurns();
  const step = Math.ceil(values.length / 100);
  for (const [index, value] of values.entries()) {
    const pending = work(value);
    if (pending) await pending;
    if (index % step !== 0) continue;
    onProgress?.((index + 1) / values.length);
    await takeTurn();
  }
}

/** Reports one step's progress as a stretch of the whole. */
export function stretch(onProgress: OnProgress | undefined, from: number, to: number): OnProgress {
  return (share) => onProgress?.(from + share * (to - from));
}

export function inBatches<Value>(values: readonly Value[], size: number): Value[][] {
  return Array.from({ length: Math.ceil(values.length / size) }, (_, index) =>
    values.slice(index * size, (index + 1) * size),
  );
}
