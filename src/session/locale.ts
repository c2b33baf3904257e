/** Every system that ships this OpenSSH or a later one has the locale C.UTF-8. macOS was the last, with version 15. */
const FIRST_OPENSSH_WITH_LOCALE = 908;

/**
 * Gives the variables that ask a server for UTF-8. A locale that the server lacks causes warnings, so only a server whose
 * version vouches for it is asked. A command that checked would cost round trips, and run a forced command twice.
 */
export function utf8Variables(serverVersion: string): Record<string, string> {
  // These systems set their own LANG through PAM, which replaces the client's.
  if (/ (Debian|Ubuntu|Raspbian)\b/.test(serverVersion)) return { LANG: "C.UTF-8" };
  const [, major = 0, minor = 0] = /-OpenSSH_(\d+)\.(\d+)/.exec(serverVersion) ?? [];
  // Others, such as Fedora, let a client's LANG replace their language. LC_CTYPE changes only the character set.
  return Number(major) * 100 + Number(minor) >= FIRST_OPENSSH_WITH_LOCALE ? { LC_CTYPE: "C.UTF-8" } : {};
}
