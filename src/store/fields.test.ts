import { expect, test } from "vitest";
import { hostField, portField, typedNumber } from "./fields";

test.each([
  "localhost",
  "web-01.example.com",
  "example.com.",
  "db_1",
  "192.0.2.1",
  "::1",
  "fe80::1%en0",
  "::ffff:192.0.2.1",
])("%s is a host", (host) => expect(hostField.parse(host)).toBe(host));

test.each([
  "",
  "a b",
  "-web",
  "web-",
  "a..b",
  "192.0.2",
  "192.0.2.256",
  "host:22",
  "a@b",
  "$(id)",
  "x".repeat(64),
  ":::",
])("%j is not a host", (host) => expect(hostField.safeParse(host).error.issues[0].message).toBe("host"));

test.each([
  ["1", 1],
  [" 65535 ", 65535],
  ["２２", 22],
  ...["", "0", "65536", "22.5", "1e3", "0x16", "-22"].map((text) => [text, "port"]),
])("the typed port %j gives %j", (text, expected) => {
  const { data, error } = typedNumber(portField).safeParse(text);
  expect(data ?? error.issues[0].message).toBe(expected);
});
