/** The result of something that can be refused for an expected reason. Screens put it in words. */
export type Outcome<Value, Reason extends string> =
  { readonly ok: true; readonly value: Value } | Refusal<Reason>;

export type Refusal<Reason extends string> = { readonly ok: false; readonly reason: Reason };

export function ok(): { ok: true; value: void };
export function ok<Value>(value: Value): { ok: true; value: Value };
export function ok(value?: unknown): { ok: true; value: unknown } {
  return { ok: true, value };
}

export function refuse<const Reason extends string>(reason: Reason): Refusal<Reason> {
  return { ok: false, reason };
}

/** For scripts and tests, where a refusal is a fault: the value, or else an error. */
export function valueOf<Value>(outcome: Outcome<Value, string>): Value {
  if (!outcome.ok) throw new Error(`Refused: ${outcome.reason}`);
  return outcome.value;
}

/** Thrown by files and the database when the disk is full. */
export class NoSpaceError extends Error {}

export type WriteProblem = 'noSpace' | 'writeFailed';

/** Names the error of a failed write. */
export function writeProblem(error: unknown): Refusal<WriteProblem> {
  return refuse(error instanceof NoSpaceError ? 'noSpace' : 'writeFailed');
}
