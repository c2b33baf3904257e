import { concatBytes } from "@noble/hashes/utils.js";
import { join, quote } from "shlex";
import { AppError } from "~/errors/app-error";
import { collectOutput } from "~/ssh/commands";
import { throughSh } from "~/ssh/through-sh";
import type { CommandOutput, ExecResult, SshCommand, SshConnection } from "~/ssh/transport";
import { PROMPT, READY, SAY_READY } from "./sudo";

/** sudo has had its say within this much of the error output. */
const SUDO_TEXT_LIMIT = 16 * 1024;
/** A server that refuses a command may quote it, which must not pass for the prompt. */
const PROMPT_IN_TWO_PARTS = PROMPT.replace("-", '-""');
const MISSING = "whelk-no-sudo";

export interface SudoOptions {
  /** The password goes to sudo's stdin, and only when sudo asks for it. */
  password?: string;
  signal?: AbortSignal;
}

/**
 * Starts a one-line `sh` script as root, and resolves once it runs. Its input and output are then the script's alone.
 * After `secretNeeded`, `secretRefused`, `sudoMissing` or `sudoNotAllowed` the script has not run. Wrap it in `stoppable`
 * if closing the channel must end it.
 */
export async function runAsRoot(connection: SshConnection, script: string, options: SudoOptions): Promise<SshCommand> {
  const command = await startSudo(
    connection,
    `/bin/sh -c ${quote(`unset LANGUAGE; ${SAY_READY}; ${script}`)}`,
    options,
  );
  let early: CommandOutput = { stdout: new Uint8Array(), stderr: new Uint8Array() };
  let readyAt = -1;
  while (readyAt < 0) {
    const output = await command.read();
    if ("exitCode" in output) {
      void command.close();
      throw new AppError("sudoNotAllowed");
    }
    early = { stdout: concatBytes(early.stdout, output.stdout), stderr: concatBytes(early.stderr, output.stderr) };
    readyAt = asLatin1(early.stderr).indexOf(READY);
  }
  const unread = [{ stdout: early.stdout, stderr: early.stderr.subarray(readyAt + READY.length) }];
  return { ...command, read: async () => unread.pop() ?? command.read() };
}

/**
 * Runs one program as root to its end, and rejects as `runAsRoot` does. sudo sees the program itself and no shell, so a
 * sudoers rule for just that command applies.
 */
export async function execAsRoot(
  connection: SshConnection,
  words: string[],
  options: SudoOptions,
): Promise<ExecResult> {
  const result = await collectOutput(await startSudo(connection, join(words), options));
  return { ...result, stderr: result.stderr.split(PROMPT).pop()! };
}

/** Starts sudo. Reading the command answers sudo's prompt, and rejects if sudo refuses. */
async function startSudo(connection: SshConnection, words: string, options: SudoOptions): Promise<SshCommand> {
  const { password, signal } = options;
  // sudo is not left to prompt in vain, which some systems count as a failed sign-in.
  const flags = password === undefined ? "-n" : `-S -p ${PROMPT_IN_TWO_PARTS}`;
  const script = `command -v sudo >/dev/null || { printf whelk-no-%s sudo >&2; exit 1; }; LANGUAGE=C exec sudo ${flags} ${words}`;
  const command = await connection.run(throughSh(script), signal);
  let said = "";
  let answered = false;

  function refuse(code: AppError["code"]): never {
    void command.close();
    throw new AppError(code);
  }

  const read: SshCommand["read"] = async () => {
    const output = await command.read();
    if (said.includes(READY) || said.length > SUDO_TEXT_LIMIT) return output;
    if ("exitCode" in output) {
      if (output.exitCode !== 1) return output;
      if (said.includes(MISSING)) refuse("sudoMissing");
      if (/^sudo.*(password|authentication) is required/m.test(said)) refuse("secretNeeded");
      if (/not in the sudoers|is not allowed to (execute|run sudo)|may not run sudo|afraid I can't do that/.test(said))
        refuse("sudoNotAllowed");
      return output;
    }
    said += asLatin1(output.stderr);
    const prompts = said.split(READY)[0]!.split(PROMPT).length - 1;
    if (prompts > 1) refuse("secretRefused");
    if (prompts === 1 && !answered && password !== undefined) {
      answered = true;
      await command.write(`${password}\n`);
    }
    return output;
  };
  return {
    read,
    write: (input) => command.write(input),
    endInput: () => command.endInput(),
    close: () => command.close(),
  };
}

/** Gives one character for each byte, so that a place in the text is the same place in the bytes. */
function asLatin1(bytes: Uint8Array): string {
  return String.fromCharCode(...bytes.subarray(0, SUDO_TEXT_LIMIT));
}
