const longestTurnMilliseconds = 30;

/** Returns a function to await often in long work. Now and then it lets the screen respond. */
export function takeTurns(): () => Promise<void> {
  let turnStart = Date.now();
  return async () => {
    if (Date.now() - turnStart < longestTurnMilliseconds) return;
    await new Promise<void>((resolve) => setTimeout(resolve, 0));
    turnStart = Date.now();
  };
}
