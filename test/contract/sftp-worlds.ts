import { execFileSync } from "node:child_process";
import { mkdtempSync, readFileSync, symlinkSync, writeFileSync } from "node:fs";
import { beforeAll, describe, onTestFinished } from "vitest";

import type { SshConnection } from "~/ssh/transport";

import { FakeSftpServer } from "../fakes/sftp";
import { FAKE_HOME } from "../fakes/sftp-disk";
import { FakeTransport } from "../fakes/transport";
import { type Engine, type PracticeServer, signIn, startEngine, startPracticeServer, startRelay } from "../harness";
import { forTest } from "../harness/lifetimes";

interface World {
  connection: SshConnection;
  home: string;
  /** An empty folder on the server, and one on the device. */
  remote: string;
  local: string;
  /** What SFTP itself cannot set up. */
  disk: { symlink(path: string, target: string): void; fifo(path: string): void };
  device: { get(path: string): Uint8Array | undefined; set(path: string, bytes: Uint8Array): void };
  drop(): void;
  stall(): void;
}

async function withSftp(world: World) {
  onTestFinished(() => world.connection.close());
  return { ...world, sftp: await world.connection.openSftp() };
}

/** Runs the same tests on the fake and on the real engine with the practice server. */
export function describeSftpContract(name: string, tests: (open: () => ReturnType<typeof withSftp>) => void): void {
  describe(`${name}, on the fake`, () => tests(() => fakeWorld().then(withSftp)));

  describe(`${name}, on the engine`, () => {
    let engine: Engine, server: PracticeServer;
    beforeAll(async () => {
      [engine, server] = await Promise.all([startEngine(), startPracticeServer()]);
      return () => Promise.all([engine.stop(), server.stop()]);
    });
    tests(() => realWorld(engine, server).then(withSftp));
  });
}

async function fakeWorld(): Promise<World> {
  const files = new FakeSftpServer();
  const transport = new FakeTransport();
  const server = transport.addServer("files:22", { sftp: files.open });
  return {
    connection: await signIn(transport, { host: "files", port: 22, username: "demo", password: "" }),
    home: FAKE_HOME,
    remote: FAKE_HOME,
    local: "/device",
    disk: files.disk,
    device: files.device,
    drop: () => server.dropLinks(),
    stall: () => void (files.beforeStep = () => new Promise(() => {})),
  };
}

async function realWorld(engine: Engine, server: PracticeServer): Promise<World> {
  const relay = await forTest(startRelay(server));
  return {
    connection: await signIn(engine.transport, { ...server, port: relay.port }),
    home: server.home,
    remote: mkdtempSync(`${server.home}/test-`),
    local: mkdtempSync(`${engine.scratch}/test-`),
    disk: { symlink: (path, target) => symlinkSync(target, path), fifo: (path) => execFileSync("mkfifo", [path]) },
    device: { get: (path) => readFileSync(path), set: (path, bytes) => writeFileSync(path, bytes) },
    drop: relay.cut,
    stall: relay.stall,
  };
}
