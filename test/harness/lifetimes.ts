// These need vitest, so the index, which Playwright and scripts import too, leaves them out.
import { afterAll, onTestFinished } from "vitest";

interface Stoppable {
  stop(): Promise<unknown>;
}

/** Waits for an engine, server or relay to start, and stops it when the test ends. */
export async function forTest<Started extends Stoppable>(starting: Promise<Started>) {
  const started = await starting;
  onTestFinished(async () => void (await started.stop()));
  return started;
}

/** Like `forTest`, for all the tests of a file. Await it at the top. */
export async function forFile<Started extends Stoppable>(starting: Promise<Started>) {
  const started = await starting;
  afterAll(() => started.stop());
  return started;
}
