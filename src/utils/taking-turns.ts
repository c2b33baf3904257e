const TURN_MS = 20;

/** Gives a function for a long loop to await. It lets the screen draw once the loop has run for a while. */
export function takingTurns(): () => Promise<void> {
  let turnStartedAt = Date.now();
  return async () => {
    if (Date.now() - turnStartedAt < TURN_MS) return;
    await new Promise((resolve) => setTimeout(resolve));
    turnStartedAt = Date.now();
  };
}
