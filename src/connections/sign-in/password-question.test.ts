import { expect, test } from "vitest";
import { asksForPassword } from "./password-question";

test.each([
  "Password: ",
  "(admin@code.test) Password:",
  "admin@otp.test's password: ",
  "Password for admin@host:",
  "LDAP Password:",
  "Passwort:",
  "密码：",
  "Mot de passe\u00a0: ",
  "Пароль: ",
  "admin's password:",
  "Password for admin:",
  "Staff only\nPassword: ",
])("%j asks for the password", (text) => expect(asksForPassword({ text, echo: false })).toBe(true));

test.each([
  "Verification code: ",
  "One-time password (OATH) for `admin': ",
  "OTP Password:",
  "Password + token:",
  "New password: ",
  "Passcode:",
  "Password for token:",
  "Password for OTP:",
  "Retype new password:",
  "Enter the code from your token.\nPassword: ",
  "",
])("%j does not", (text) => expect(asksForPassword({ text, echo: false })).toBe(false));

test("an answer that is echoed is never the password", () => {
  expect(asksForPassword({ text: "Password:", echo: true })).toBe(false);
});
