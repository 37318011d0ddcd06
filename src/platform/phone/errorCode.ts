/** The code with which a native call was rejected. */
export function errorCode(error: unknown): unknown {
  return (error as { code?: unknown } | null)?.code;
}

/** The rejection's code if it is one that the caller expects. */
export function reasonOf<const Reason extends string>(
  error: unknown,
  expected: readonly Reason[],
): Reason | undefined {
  return expected.find((reason) => reason === errorCode(error));
}
