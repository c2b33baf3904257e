import { strFromU8 } from "fflate";
import { AppError } from "~/errors/app-error";
import type { Variables } from "~/ssh/variables";
import type { FileAccess } from "~/files/file-access";
import { stoppable } from "~/ssh/commands";
import type { RemotePath } from "~/ssh/sftp";
import { TextBuffer } from "./text-buffer";

/** A login script may print text of its own before this line. */
const START_OF_OUTPUT = "whelk-output";
const MOST_GREETING_BYTES = 64 * 1024;
/** Dropbear ends the whole connection when it is sent a longer command. */
const MOST_COMMAND_BYTES = 9000;

/** This runs a one-line script in which `"$path"` is the file, and gives the bytes that it printed. */
export type ServerShell = (script: string, signal: AbortSignal, variables?: Variables) => Promise<Uint8Array>;

/** Resolves with undefined where commands do not run, or do not see this file. */
export async function shellFor(access: FileAccess, path: RemotePath): Promise<ServerShell | undefined> {
  const commands = await access.commandsFor(path);
  if (!commands) return undefined;

  return async (script, signal, variables) => {
    // Root's commands may run only while root is unlocked, which a reconnect undoes.
    await access.sftp();
    const values = { ...variables, path };
    const exports = `export LC_ALL=C ${Object.keys(values).join(" ")}`;
    const launch = commands.commandLine(`${exports}; echo ${START_OF_OUTPUT}; ${stoppable(script)}`, values);
    if (launch.command.length > MOST_COMMAND_BYTES) throw new AppError("remoteFailure");
    const running = await access.connection.withChannel((ssh) => ssh.run(launch, signal));

    const buffer = new TextBuffer();
    try {
      for (let output = await running.read(); "stdout" in output; output = await running.read()) {
        buffer.append(output.stdout);
        if (buffer.gap) throw new AppError("remoteFailure");
      }
    } finally {
      void running.close();
    }
    const bytes = await buffer.read(0, buffer.end);
    const mark = strFromU8(bytes.subarray(0, MOST_GREETING_BYTES), true).indexOf(`${START_OF_OUTPUT}\n`);
    if (mark < 0) throw new AppError("remoteFailure");
    return bytes.subarray(mark + START_OF_OUTPUT.length + 1);
  };
}
