import { expect, test } from "vitest";
import { createTestCore, reaches } from "../../test/fakes/core";

function setUp() {
  const core = createTestCore();
  core.answerPrompts({ hostKey: () => true });
  return async (host, { jumpHostId = undefined, deviceAddress = undefined, maxSessions = undefined } = {}) => {
    const script = { signIn: [{ password: "pw" }], deviceAddress, maxSessions };
    const server = core.services.transport.addServer(`${host}:22`, script);
    const session = core.sessions.open(await core.addHost({ host, password: "pw", jumpHostId }));
    await reaches(session, "open");
    return { session, paced: () => [...server.connections].map(({ interactive }) => interactive) };
  };
}

test("a connection is paced while its live terminal is in view, and only then", async () => {
  const open = setUp();
  const first = await open("203.0.113.1");
  expect(first.paced()).toEqual([false]);
  first.session.terminal.setVisible(true);
  const second = await open("203.0.113.2");
  await expect.poll(() => [...first.paced(), ...second.paced()]).toEqual([true, true]);

  first.session.terminal.setVisible(false);
  expect(second.paced()).toEqual([false]);
  first.session.terminal.setVisible(true);
  first.session.disconnect();
  expect(second.paced()).toEqual([false]);
});

const [WIFI, VPN, WIFI6] = ["192.168.1.5", "10.8.0.2", "2001:db8:0:1:a:b:c:d"];

test.each([
  ["a far terminal", "a far copy", true, "203.0.113.1", WIFI, "2001:db8:9:9::1", WIFI6],
  ["a far terminal", "a copy on the Wi-Fi", false, "203.0.113.1", WIFI, "192.168.1.9", WIFI],
  ["a far terminal", "a copy on the Wi-Fi by IPv6", false, "203.0.113.1", WIFI, "2001:db8:0:1::9", WIFI6],
  ["a terminal in a VPN", "a copy on the Wi-Fi", false, "10.0.0.1", VPN, "192.168.1.9", WIFI],
  ["a terminal in a VPN", "a copy in it", true, "10.0.0.1", VPN, "172.16.0.1", VPN],
  ["a terminal on the Wi-Fi", "a far copy", false, "192.168.1.9", WIFI, "203.0.113.1", WIFI],
  ["a terminal on the Wi-Fi", "a copy on it", true, "192.168.1.9", WIFI, "192.168.2.9", WIFI],
])("for %s, %s is paced: %s", async (_, __, expected, terminalHost, terminalFrom, copyHost, copyFrom) => {
  const open = setUp();
  const copy = await open(copyHost, { deviceAddress: copyFrom });
  const typing = await open(terminalHost, { deviceAddress: terminalFrom });
  typing.session.terminal.setVisible(true);
  await expect.poll(() => [...typing.paced(), ...copy.paced()]).toEqual([true, expected]);
});

test("a host behind a jump host is on that one's link, with all its connections", async () => {
  const open = setUp();
  const [jump, far] = [await open("192.168.1.9"), await open("203.0.113.1")];
  const inner = await open("203.0.113.2", { jumpHostId: jump.session.host.id, maxSessions: 1 });
  jump.session.terminal.setVisible(true);
  await inner.session.connection.withChannel((ssh) => ssh.openShell({ cols: 80, rows: 24 }));
  await expect.poll(() => [inner.paced(), far.paced()]).toEqual([[true, true], [false]]);
});
