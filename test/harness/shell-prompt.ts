import { spawn } from "node:child_process";
import { once } from "node:events";
import { open, readFile, writeFile } from "node:fs/promises";
import path from "node:path";
import { findProgram } from "../../scripts/lib/programs";
import { tempFolder } from "./temp-folder";

const RECORD = `printf '%s\\0' "$@" >>"$LOG"; echo >>"$LOG"`;
const SHOW = `show() { ${RECORD}; }`;

const SHELLS = {
  sh: { program: "sh", args: ["-i"], setup: SHOW },
  bash: { program: "bash", args: ["--norc", "--noediting", "-i"], setup: SHOW },
  zsh: { program: "zsh", args: ["-fis", "+Z"], setup: SHOW },
  "zsh with options": { program: "zsh", args: ["-fis", "+Z"], setup: `${SHOW}; setopt rc_quotes interactive_comments` },
  fish: { program: "fish", args: ["--no-config"], setup: `function show; ${RECORD.replace('"$@"', "$argv")}; end` },
};

export type ShellName = keyof typeof SHELLS;

/**
 * Feeds `text` to a shell that has an empty folder for a home and no programs on its PATH. Resolves with the arguments
 * of each call of the command `show`.
 */
export async function feedShell(name: ShellName, text: string): Promise<string[][]> {
  const { program, args, setup } = SHELLS[name];
  const executable = findProgram(program, program);
  const home = await tempFolder();
  const log = path.join(home.path, ".log");
  // A file, since Node's pipes are sockets, which fish 3 refuses to read.
  const script = path.join(home.path, ".input");
  await writeFile(script, `${setup}\ntrue >"$LOG"\ntrue\n${text}\n`);
  const input = await open(script);
  try {
    // Detached, or an interactive shell would take over the terminal that runs the tests.
    const shell = spawn(executable, args, {
      cwd: home.path,
      env: { HOME: home.path, PATH: home.path, LOG: log, LANG: "C.UTF-8" },
      stdio: [input.fd, "ignore", "ignore"],
      detached: true,
      timeout: 30_000,
      killSignal: "SIGKILL",
    });
    await once(shell, "exit");
    // Fish runs none of a text that has a syntax error.
    const calls = (await readFile(log, "utf8").catch(() => "")).split("\0\n").slice(0, -1);
    return calls.map((call) => call.split("\0"));
  } finally {
    await input.close();
    await home.remove();
  }
}
