const LEAD_IN = /^(?:(?:please|enter|your|unix|ldap|login|ssh|account|domain|kerberos|\S+'s) )+/;
const ACCOUNT = / for(?: (?!otp|totp|token|code|2fa|mfa)\S+)?$/;
const MENTIONS_CODE = /\b(?:t?otp|token|(?:pass)?code|one-time|2fa|mfa)\b/;
/** These are PAM's translations of the word. */
const PASSWORD = "password,passwort,contraseña,mot de passe,senha,wachtwoord,hasło,пароль,密码,密碼,パスワード".split(
  ",",
);

/**
 * Whether a keyboard-interactive question asks for the account's password. Only wording known to mean that
 * counts, so that a password is never given where a one-time code or a new password is wanted.
 */
export function asksForPassword({ text, echo }: { text: string; echo: boolean }): boolean {
  // OpenSSH puts PAM's messages, such as a notice to staff, on lines in front of the next question.
  const lines = text.toLowerCase().trim().split("\n");
  const words = (lines.pop() ?? "").replace(/[:：]$/, "").split(/\s+/);
  if (lines.some((line) => MENTIONS_CODE.test(line))) return false;
  const wording = words.filter((word) => word && !word.includes("@")).join(" ");
  return !echo && PASSWORD.includes(wording.replace(LEAD_IN, "").replace(ACCOUNT, ""));
}
