import type { Output } from "./output";

/** Tells whether a command is a single call of sudo, which means the same when all of it runs as root. */
export function isOneSudoCall(command: string): boolean {
  return /^sudo [^\n;|&<>$`~*?]+$/.test(command.trim());
}

/** Tells whether a sudo inside the command failed because it had nowhere to ask for its password. */
export function sudoCouldNotAsk({ lines }: Output): boolean {
  return lines.some((line) => /^sudo.*((terminal|password|authentication) is required|no tty present)/.test(line));
}
