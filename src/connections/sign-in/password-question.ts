const LEAD_IN = /^(?:(?:please|enter|your|unix|ldap|login|ssh|account|domain|kerberos|\S+'s) )+/;
const ACCOUNT = / for(?: (?!otp|totp|token|code|2fa|mfa)\S+)?$/;
/** As PAM translates it. */
const PASSWORD = "password,passwort,contraseña,mot de passe,senha,wachtwoord,hasło,пароль,密码,密碼,パスワード".split(
  ",",
);

/**
 * Whether a keyboard-interactive question asks for the account's password. Only wording known to mean that
 * counts, so that a password is never given where a one-time code or a new password is wanted.
 */
export function asksForPassword({ text, echo }: { text: string; echo: boolean }): boolean {
  const words = text
    .toLowerCase()
    .trim()
    .replace(/[:：]$/, "")
    .split(/\s+/);
  const wording = words.filter((word) => word && !word.includes("@")).join(" ");
  return !echo && PASSWORD.includes(wording.replace(LEAD_IN, "").replace(ACCOUNT, ""));
}
