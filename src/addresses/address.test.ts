import * as fc from "fast-check";
import { describe, expect, test } from "vitest";
import { hostField } from "~/store/fields";
import { formatAddress, isPastedAddress, parseAddress } from "./address";

describe("parseAddress", () => {
  const full = { host: "host", port: "2222", username: "user" };

  test.each([
    ["example.com", { host: "example.com" }],
    ["  Example.COM\n", { host: "example.com" }],
    ["user@host:2222", full],
    ["user @ host : 2222", full],
    ["user＠host：２２２２", full],
    ["\ufeffuser@host:2222\u200b", full],
    ["Admin@HOST", { host: "host", username: "Admin" }],
    ["me@corp.example@host", { host: "host", username: "me@corp.example" }],
    ["user@host:/etc/hosts", { host: "host", username: "user" }],
    ["ssh://user@host", { host: "host", username: "user" }],
    ["SSH://user@Host:2222/", full],
    ["ssh://user:hunter2@host:2222", full],
    ["ssh://me%40corp;fingerprint=x@[::1]:22", { host: "::1", port: "22", username: "me@corp" }],
    ["[::1]:22", { host: "::1", port: "22" }],
    ["2001:DB8::1", { host: "2001:db8::1" }],
    ["FE80::1%enP2s0", { host: "fe80::1%enP2s0" }],
    ["ssh -p 2222 user@host", full],
    ["$ Ssh  user@host -p2222", full],
    ["ssh -vAp 2222 -l user host uptime -p 1", full],
    ['ssh -i "my key.pem" -J jump -o Port=2222 -o "User user" host', { ...full, jumps: [{ host: "jump" }] }],
    ["ssh user@host -l other -p 2222 -p 1", full],
    ["ssh -o HostName=Real alias", { host: "real" }],
    [
      "ssh \\\n  –J ops@a:2,[::1] \\\n  host",
      { host: "host", jumps: [{ username: "ops", host: "a", port: "2" }, { host: "::1" }] },
    ],
    ["ssh host -oProxyJump=a -J b", { host: "host", jumps: [{ host: "a" }] }],
    ["ssh -J none host", { host: "host", jumps: [] }],
    ["ssh -o ProxyCommand=“ssh -W %h:%p -p 2 a” host", { host: "host", jumps: [{ host: "a", port: "2" }] }],
    ["ssh -o 'ProxyCommand ssh a nc inner 2' host", { host: "inner", port: "2", jumps: [{ host: "a" }] }],
    ['ssh -o ProxyCommand="cloudflared access ssh" -J a host', { host: "host", jumps: "unknown" }],
    ["ssh ::1", { host: "::1" }],
    ["ssh", { host: "ssh" }],
    ["ssh @host", { host: "host", username: "ssh" }],
    ["host:70000", { host: "host", port: "70000" }],
  ])("%j", (text, address) => expect(parseAddress(text)).toEqual(address));

  test("reads back every address that Whelk shows, in each notation", () => {
    const addresses = fc.record({
      host: fc.oneof(fc.domain(), fc.ipV4(), fc.ipV6()),
      port: fc.integer({ min: 1, max: 65535 }),
      username: fc.stringMatching(/^[a-zA-Z_][\w.-]{0,15}$/),
    });
    const property = fc.property(addresses, (address) => {
      const { host, port, username } = address;
      const shown = formatAddress(address);
      for (const text of [shown, ` ssh://${shown} `, `ssh -p ${port} ${username}@${host.toUpperCase()}`]) {
        expect(parseAddress(text)).toEqual({ host, username, port: String(port) });
      }
    });
    fc.assert(property, { seed: 1 });
  });

  test("leaves a valid host as it is when it is read again", () => {
    const text = fc.string({ unit: fc.constantFrom(..."aB1.:@[]-/% ", "ssh ", "ssh://", "-p") });
    const property = fc.property(text, (typed) => {
      const { host } = parseAddress(typed);
      if (hostField.safeParse(host).success) expect(parseAddress(host)).toEqual({ host: host.trim() });
    });
    fc.assert(property, { seed: 1, numRuns: 1000 });
  });
});

test.each([
  ["", "user@host:2222", true],
  ["old.example", "root@new.example", true],
  ["user@host:", "user@host:2", false],
  ["user@host:22", "user@host:2", false],
  ["usr@host", "user@host", false],
  ["", "h", false],
])("isPastedAddress(%j, %j)", (before, after, pasted) => expect(isPastedAddress(before, after)).toBe(pasted));
