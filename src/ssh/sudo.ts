// Everything that Whelk runs as root is launched from this file: commands, scripts, streams and the SFTP server.
import { join } from "shlex";
import { throughSh } from "./through-sh";
import type { Launch, LaunchRefusal } from "./transport";

/** sudo, or a server, may quote a command that it refuses. So no command holds a mark whole. */
export function printMark(word: string): string {
  return `printf whelk-%s ${word} >&2`;
}

const PASSWORD_NEEDED: LaunchRefusal = {
  pattern: "(?m)^sudo.*(password|authentication) is required",
  code: "secretNeeded",
};

const STATED_REFUSALS: LaunchRefusal[] = [
  { pattern: "whelk-no-sudo", code: "sudoMissing" },
  {
    pattern: "not in the sudoers|is not allowed to (execute|run sudo)|may not run sudo|afraid I can't do that",
    code: "sudoNotAllowed",
  },
];

/**
 * Launches a one-line `sh` script as root. Once the launch has resolved, the input and output are the script's alone.
 * After `secretNeeded`, `secretRefused` or a `SudoErrorCode` the script has not run. Wrap it in `stoppable` if closing
 * the channel must end it.
 */
export function scriptAsRoot(script: string, password: string | undefined): Launch {
  const words = ["/bin/sh", "-c", `unset LANGUAGE; ${printMark("ready")}; ${script}`];
  return stepsWithSudo('exec $sudo "$@"', password, { words });
}

/**
 * Launches one program as root, and is refused as `scriptAsRoot` is. sudo sees the program itself and no shell, so a
 * sudoers rule for just that command applies. The launch resolves only when the program has ended.
 */
export function programAsRoot(words: string[], password: string | undefined): Launch {
  return launch('exec $sudo "$@"', password, { words });
}

interface StepOptions {
  /** The steps read these as `"$@"`. */
  words?: string[];
  refusals?: LaunchRefusal[];
}

/** Launches `sh` steps that call `$sudo` themselves, and print the mark `ready` once it has let them through. */
export function stepsWithSudo(steps: string, password: string | undefined, options: StepOptions): Launch {
  return launch(`${printMark("started")}; echo >&2; ${steps}`, password, {
    ...options,
    refusals: [
      ...(options.refusals ?? []),
      { pattern: "whelk-started", code: "sudoNotAllowed" },
      { pattern: "", code: "sudoNoCommands" },
    ],
  });
}

/** The password goes to sudo's stdin, and only when sudo asks for it. */
function launch(steps: string, password: string | undefined, { words = [], refusals = [] }: StepOptions): Launch {
  // sudo is not left to prompt in vain, which some systems count as a failed sign-in.
  const sudo = password === undefined ? '"sudo -n"' : '"sudo -S -p whelk-"password:';
  const script = [
    `command -v sudo >/dev/null || { ${printMark("no-sudo")}; exit 1; }`,
    `export LANGUAGE=C; sudo=${sudo}`,
    steps,
  ];
  return {
    command: `${throughSh(script.join("; "))} ${join(["sh", ...words])}`,
    handshake: {
      prompt: "whelk-password:",
      secret: password,
      ready: "whelk-ready",
      refusals: [...(password === undefined ? [PASSWORD_NEEDED] : []), ...STATED_REFUSALS, ...refusals],
    },
  };
}
