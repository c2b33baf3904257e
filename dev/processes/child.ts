import { spawn } from "node:child_process";
import { createInterface } from "node:readline";
import { ScriptError } from "../../scripts/lib/main";
import { binaryPath, type BinaryName } from "./binaries";

export interface Child {
  readonly pid: number;
  /** Resolves when the process has ended, for whatever reason. */
  readonly exited: Promise<void>;
  /** All that it has written to standard error, which is also passed on. */
  log(): string;
  /** Ends the process and its children, and waits for that. It may be repeated. */
  stop(): Promise<void>;
}

/**
 * Starts one of the Go programs and waits for its first event, `ready`. The later ones go to `onEvent`.
 * The program ends when its standard input closes, so it cannot outlive this process.
 */
export async function startChild<Ready, Event = never>(
  name: BinaryName,
  settings: object,
  onEvent?: (event: Event) => void,
): Promise<{ child: Child; ready: Ready }> {
  const program = spawn(await binaryPath(name));
  let log = "";
  program.stderr.on("data", (text: Buffer) => {
    log += text.toString();
    process.stderr.write(text);
  });
  const exited = new Promise<void>((resolve) => program.once("close", () => resolve()));

  const ready = await new Promise<Ready>((resolve, reject) => {
    program.on("error", reject);
    program.stdin.on("error", reject);
    program.once("close", () => reject(new ScriptError(`The ${name} did not start.`)));
    const lines = createInterface({ input: program.stdout });
    lines.once("line", (first) => {
      resolve(JSON.parse(first) as Ready);
      lines.on("line", (line) => onEvent?.(JSON.parse(line) as Event));
    });
    program.stdin.write(`${JSON.stringify(settings)}\n`);
  });

  const stop = () => {
    program.stdin.end();
    return exited;
  };
  return { child: { pid: program.pid!, exited, log: () => log, stop }, ready };
}
