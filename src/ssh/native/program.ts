import { encode, fromUint8Array, toUint8Array } from "js-base64";

import { AppError, throwIfAborted } from "~/errors/app-error";
import type { Launch, ShellExit, ShellOptions, SshCommand, SshShell, TerminalSize } from "../transport";
import type { EngineObject } from "./engine-object";
import type { ProgramOutput } from "./methods";

export async function openShell(
  connection: EngineObject,
  { command, env, cols, rows }: ShellOptions,
): Promise<SshShell> {
  const params = { command, env: { COLORTERM: "truecolor", ...env }, terminal: { cols, rows } };
  const started = await connection.call("program.start", params);
  const shell = connection.at(started);
  return {
    hasTerminal: started.hasTerminal,
    read: outputReader(shell, ({ stdout = "" }) => ({ base64: stdout })),
    write: inputWriter(shell),
    resize: batched((sizes: TerminalSize[]) => shell.call("program.resize", sizes.at(-1))),
    close: () => shell.close(),
  };
}

export async function startCommand(
  connection: EngineObject,
  command: string | Launch,
  signal?: AbortSignal,
): Promise<SshCommand> {
  const launch = typeof command === "string" ? { command } : command;
  const program = connection.at(await connection.call("program.start", launch, signal));
  const write = inputWriter(program);
  const read = outputReader(
    program,
    ({ stdout = "", stderr = "" }) => ({ stdout: toUint8Array(stdout), stderr: toUint8Array(stderr) }),
    close,
  );

  let closing: Promise<void> | undefined;
  function close(): Promise<void> {
    signal?.removeEventListener("abort", onAbort);
    return (closing ??= program.close());
  }
  const onAbort = (): void => void close();
  signal?.addEventListener("abort", onAbort);
  if (signal?.aborted) onAbort();

  return {
    read: () => read().finally(() => closing?.then(() => throwIfAborted(signal))),
    write,
    endInput: () => write(null),
    close,
  };
}

/** The engine sends the exit along with the last output. The reader gives it separately, and then frees the handle. */
function outputReader<Output>(
  program: EngineObject<ProgramOutput>,
  convert: (output: ProgramOutput) => Output,
  close = (): Promise<void> => program.close(),
): () => Promise<Output | ShellExit> {
  let exit: ShellExit | undefined;
  return async () => {
    if (exit) return exit;
    const output = await program.read();
    if (output?.exit) {
      exit = output.exit;
      void close();
    }
    if (output?.stdout || output?.stderr) return convert(output);
    if (!exit) throw new AppError("closed");
    return exit;
  };
}

/** Writing null ends the input. */
function inputWriter(program: EngineObject): (input: string | Uint8Array | null) => Promise<void> {
  const write = batched((chunks: (string | null)[]) =>
    program.call("program.write", { chunks: chunks.filter((chunk) => chunk !== null), end: chunks.includes(null) }),
  );
  return (input) => write(typeof input === "string" ? encode(input) : input && fromUint8Array(input));
}

/** The engine runs calls in any order, so one is in flight at a time and the next carries all that queued meanwhile. */
function batched<Item>(send: (items: Item[]) => Promise<void>): (item: Item) => Promise<void> {
  const queued: Item[] = [];
  const flush = (): Promise<void> => send(queued.splice(0));
  let latest = Promise.resolve();
  return (item) => {
    if (queued.push(item) === 1) latest = latest.then(flush, flush);
    return latest;
  };
}
