/** A phone closes an app without asking it. */
export function useWarningBeforeClosing(_hasChanges: boolean): void {}
