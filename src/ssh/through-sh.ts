import { quote } from "shlex";

/** A command that has `sh` run the one-line `script`, whatever the login shell is. */
export function throughSh(script: string): string {
  return `sh -c ${quote(script)}`;
}
