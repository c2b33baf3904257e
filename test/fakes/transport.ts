import { AppError } from "~/errors/app-error";
import type { MoshSocket } from "~/ssh/mosh-socket";
import type { ConnectOptions, SshConnection, SshTransport } from "~/ssh/transport";

import { FakeMoshServer } from "./mosh";
import { FakeConnection } from "./transport-connection";
import { fakeKeys } from "./transport-keys";
import { FakeServer, type ServerScript } from "./transport-server";

/** An in-memory network of scripted servers. It waits only on promises and global timers, so fake timers drive it. */
export class FakeTransport implements SshTransport {
  readonly keys = fakeKeys;
  /** The options of every `connect` so far. */
  readonly dials: ConnectOptions[] = [];
  /** The device's ports that are in use. */
  readonly busyPorts = new Set<number>();

  /** Each Mosh socket has a server of its own. */
  readonly moshServers: FakeMoshServer[] = [];
  blocksUdp = false;

  private readonly servers = new Map<string, FakeServer>();

  onPanic = () => () => {};

  async openMoshSocket(): Promise<MoshSocket> {
    const server = new FakeMoshServer();
    server.drops = () => this.blocksUdp;
    this.moshServers.push(server);
    return server.socket;
  }

  /** `address` is `host:port`. Another port of that host refuses connections, and any other host is not found. */
  addServer(address: string, script: Partial<ServerScript> = {}): FakeServer {
    const server = new FakeServer(script);
    this.servers.set(address, server);
    return server;
  }

  async connect(options: ConnectOptions, signal?: AbortSignal): Promise<SshConnection> {
    this.dials.push(options);
    if (options.via instanceof FakeConnection) await this.dialThrough(options.via, options.timeoutMs, signal);
    if (signal?.aborted) throw new AppError("cancelled");

    const server = this.servers.get(`${options.host}:${options.port}`);
    if (!server) {
      const resolves = [...this.servers.keys()].some((address) => address.startsWith(`${options.host}:`));
      throw new AppError(resolves ? "connectionRefused" : "hostNotFound");
    }
    const { silent, connectError, legacyOnly } = server.script;
    if (silent) await timeOut(options.timeoutMs, signal);
    if (connectError) throw new AppError(connectError);
    if (legacyOnly && !options.legacyAlgorithms) throw new AppError("noCommonAlgorithm");
    return new FakeConnection(options, server, this.busyPorts);
  }

  private async dialThrough(via: FakeConnection, timeoutMs: number, signal?: AbortSignal): Promise<void> {
    if (via.silent) await timeOut(timeoutMs, signal);
    await via.request();
  }
}

function timeOut(timeoutMs: number, signal?: AbortSignal): Promise<never> {
  return new Promise((_, reject) => {
    const timer = setTimeout(() => reject(new AppError("unreachable")), timeoutMs);
    signal?.addEventListener("abort", () => {
      clearTimeout(timer);
      reject(new AppError("cancelled"));
    });
  });
}
