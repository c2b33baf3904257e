import { quote } from "shlex";

/** A command that has `sh` run the one-line `script`, whatever the login shell is. */
export function throughSh(script: string): string {
  return `sh -c ${quote(script)}`;
}

/** This step of a script adds the folders that only a login would put on PATH. */
export const ADD_LOGIN_PATH = 'PATH="$PATH:/usr/local/bin:/opt/homebrew/bin:$HOME/.local/bin"';
