import { randomUUID } from "node:crypto";
import { vi } from "vitest";
import { createTestCore } from "./core";

export const TYPES = ["local", "remote", "dynamic"];

export const pass = (ms = 0) => vi.advanceTimersByTimeAsync(ms);

export async function runOutOfRetries(site) {
  site.server.script.connectError = "unreachable";
  site.server.dropLinks();
  await pass(14_000);
  site.server.script.connectError = undefined;
}

/** A core with two hosts on scripted servers, `web` and `db`. It needs fake timers. */
export async function createTunnelWorld(overrides = {}) {
  const core = createTestCore(overrides);
  const user = { trusts: true };
  core.answerPrompts({ hostKey: () => user.trusts || undefined });

  async function addSite(name) {
    const server = core.services.transport.addServer(`${name}.test:22`);
    const host = await core.addHost({ label: name, host: `${name}.test`, password: "pw" });
    return {
      server,
      host,
      /** Returns the tunnel's id. */
      addTunnel(fields = {}) {
        const usual = { type: "local", bindPort: 8080, destHost: "localhost", destPort: 80, autoStart: false };
        const id = randomUUID();
        core.store.tunnels.put({ id, hostId: host.id, ...usual, ...fields });
        return id;
      },
      async open() {
        const session = core.sessions.open(host);
        await pass();
        return session;
      },
      listening: () => [...server.forwards].map(({ request }) => request.bindPort),
    };
  }

  async function start(...ids) {
    for (const id of ids) core.tunnels.start(id);
    await pass();
  }

  /** Such as "failed portInUse, awaits port". */
  function shown(id) {
    const { state, lastError, awaits } = core.tunnels.statusOf(id);
    return `${state}${lastError ? ` ${lastError}` : ""}${awaits ? `, awaits ${awaits}` : ""}`;
  }

  return { ...core, user, start, shown, web: await addSite("web"), db: await addSite("db") };
}
