const PASSWORD_PROMPT =
  /^(?:(?:please|enter|your|unix|ldap|login|ssh|account|domain|kerberos) )*(?:password|passwort|contraseña|密码)(?: for(?: \S+)?)? ?[:：]?$/i;

/**
 * Whether a keyboard-interactive question asks for the account's password. Only wording known to mean that
 * counts, so that a password is never given where a one-time code or a new password is wanted.
 */
export function asksForPassword({ text, echo }: { text: string; echo: boolean }): boolean {
  const words = text.split(/\s+/).filter((word) => word && !word.includes("@"));
  return !echo && PASSWORD_PROMPT.test(words.join(" "));
}
