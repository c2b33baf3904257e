import { FAKE_USER, type FakeDisk } from "./sftp-disk";
import type { FakeCommand } from "./transport-command";

/**
 * Plays a shell with GNU coreutils on `disk`, as far as a save by rename needs one. Any other script fails, so a save
 * in place goes through SFTP. `test/interop/save.test.ts` runs the scripts themselves.
 */
export function playFileCommand(disk: FakeDisk, command: FakeCommand) {
  const isRoot = command.command.includes("$sudo");
  if (!command.command.includes("run() {")) {
    const { stdout = "", exitCode } = runScript(disk, command.command, isRoot);
    command.print(stdout);
    return command.exit(exitCode);
  }
  command.onInput = (line) => {
    const { stdout = "", exitCode } = runScript(disk, line, isRoot);
    command.print(`whelk-result ${/\brun (\d+)/.exec(line)[1]} ${exitCode} ${stdout}\n`);
  };
  command.onInput(command.command);
}

function runScript(disk: FakeDisk, command: string, isRoot: boolean) {
  const fileIn = (variable: string) => disk.find(new RegExp(`\\b${variable}=(/[^;]*);`).exec(command)?.[1] ?? "/?");

  if (command.includes("whelk-stat")) {
    const file = fileIn("path");
    return {
      exitCode: 0,
      stdout: ["whelk-stat", ...(file ? [file.uid, file.gid, file.bytes.length, file.modifiedAt] : [])].join(" "),
    };
  }

  const [target, temporary] = [fileIn("target"), fileIn("temporary")];
  if (!command.includes("--attributes-only") || !target || !temporary) return { exitCode: 1 };
  const { mode, uid, gid } = target;
  if (!isRoot && (uid !== FAKE_USER.uid || gid !== FAKE_USER.gid)) return { exitCode: 90 };
  Object.assign(temporary, { mode, uid, gid });
  return { exitCode: 0 };
}
