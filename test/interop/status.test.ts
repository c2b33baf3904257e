import { existsSync } from "node:fs";
import { expect, test } from "vitest";
import { startEngine } from "../harness";
import { forFile, forTest } from "../harness/lifetimes";
import { startRelay } from "../harness/relay";
import { startStatusMachine } from "../harness/status-machine";
import { connectTo, connectToMachine, HANG_A_MOUNT } from "./status-support";

const engine = await forFile(startEngine());
const DISK = "/srv/it's 100% $(x) ü\\ 1";
const MOUNT_DISK = `disk="/srv/it's"' 100% $(x) ü\\ 1'; mkdir "$disk"
  mount -t tmpfs -o size=10m,nr_inodes=100 tmpfs "$disk"; head -c 9500000 /dev/zero >"$disk/big"`;
const LINK_BUSYBOX = "for name in $(busybox --list); do ln -s $(command -v busybox) /srv/bin/$name; done";
const ONLY_SRV_BIN = { SetEnv: "PATH=/srv/bin" };

const TOOLS = [
  { name: "GNU", setUp: ":" },
  { name: "BusyBox", setUp: LINK_BUSYBOX, config: ONLY_SRV_BIN },
];

const numbersIn = (text: string) => text.match(/\d+/g).map(Number);

test.each(TOOLS)("with $name, the figures agree with df, free, ps and ss", async ({ setUp, config }) => {
  const { machine, sampler } = await connectToMachine(engine, { setUp: `${setUp}\n${MOUNT_DISK}`, config });
  const pid = Number(
    await machine.asRoot(
      `name=$(printf '/srv/a) b\\n(c'); cp /bin/sleep "$name"; "$name" 600 >/dev/null 2>&1 & echo $!`,
    ),
  );
  // The second answer holds only what has changed since the first.
  await sampler.sample(["processes"]);
  const sample = await sampler.sample(["processes", "ports"]);

  const df = numbersIn(await machine.asRoot("df -B1 --output=size,used,avail,pcent,itotal,iused /srv/it* | tail -1"));
  const { space, inodes } = sample.fileSystems.find(({ path }) => path === DISK);
  expect([space.total, space.used, space.available, Math.ceil(space.share * 100), inodes.total, inodes.used]).toEqual(
    df,
  );

  const [total, , , , , available] = numbersIn(await machine.asRoot("free -b | grep Mem"));
  expect(sample.memory.total).toBe(total);
  expect(Math.abs(sample.memory.available - available) / total).toBeLessThan(0.2);

  const [kibibytes] = numbersIn(await machine.asRoot(`ps -o rss= -p ${pid}`));
  const process = sample.processes.find((each) => each.pid === pid);
  expect(process).toMatchObject({ name: "a) b (c", user: "root", commandLine: expect.stringContaining("a) b") });
  expect(Math.abs(process.memoryBytes / 1024 - kibibytes)).toBeLessThan(1024);

  const ss = await machine.asRoot(`ss -Hltn 'sport = :${machine.port}'`);
  const port = sample.ports.find((each) => each.port === machine.port && each.protocol === "tcp");
  expect(ss).toContain(` ${port.address}:${port.port} `);

  expect(sample.cores).toBe(Number(await machine.asRoot("getconf _NPROCESSORS_ONLN")));
  expect(sample.cpu).toBeGreaterThanOrEqual(0);
  expect(sample.load).toHaveLength(3);
  expect(sample.failedUnits).toBeUndefined();
});

test.each(["bash", "dash", "zsh", "fish"])(
  "a noisy German login to %s is sampled, and leaves no file or process behind",
  async (shell) => {
    const noise = `echo "cpu  1 2 3 4"; printf "MemTotal: 1 kB"; echo Achtung >&2`;
    const { machine, sampler, stopSampling } = await connectToMachine(engine, {
      config: { SetEnv: "PATH=/usr/bin:/bin LC_ALL=de_DE.UTF-8 LANGUAGE=de BLOCK_SIZE=human-readable" },
      setUp: `printf '#!/bin/sh\\n%s\\nexec ${shell} "$@"\\n' '${noise}' >/srv/login; chmod 755 /srv/login
        sed -i '/^admin/s,/bin/bash,/srv/login,' /etc/passwd`,
    });
    const listFiles = () => machine.asRoot("find /home /tmp /var /run -user admin -type f ! -path '*fish*'");
    const before = await listFiles();
    await sampler.sample();
    const sample = await sampler.sample(["processes", "units", "ports"]);
    expect(sample.memory.total).toBeGreaterThan(1024 * 1024);
    expect(sample.processes.map(({ name }) => name)).toContain("sh");
    expect(await listFiles()).toBe(before);

    stopSampling();
    const running = () => machine.asRoot("ps -u admin -o stat=,comm= | grep -v -e sshd -e ^Z || :");
    await expect.poll(running).toBe("");
  },
);

test.runIf(existsSync("/dev/fuse")).each(TOOLS)("with $name, a hung mount hides no other", async (tools) => {
  const { machine, sampler } = await connectToMachine(engine, {
    ...tools,
    setUp: `${tools.setUp}\n${HANG_A_MOUNT}\n${MOUNT_DISK}`,
  });
  for (const { fileSystems } of [await sampler.sample(), await sampler.sample()]) {
    expect(fileSystems[0]).toEqual({
      path: "/srv/nas/hung",
      device: "nas",
      type: "fuse",
      isReadOnly: false,
      isHung: true,
    });
    expect(fileSystems.find(({ path }) => path === DISK).space.share).toBeCloseTo(0.906);
  }
  expect(await machine.asRoot("ps -u admin -o stat=,comm= | grep -v ^Z")).not.toContain("stat");
});

test.runIf(existsSync("/dev/fuse"))("a local disk whose path leads through a hung mount hides no other", async () => {
  const setUp = `mkdir -p /srv/nas/hung/cache; mount -t tmpfs tmpfs /srv/nas/hung/cache\n${HANG_A_MOUNT}\n${MOUNT_DISK}`;
  const { sampler } = await connectToMachine(engine, { setUp });
  const { fileSystems } = await sampler.sample();
  expect(fileSystems.filter(({ isHung }) => isHung).map(({ path }) => path)).toEqual([
    "/srv/nas/hung/cache",
    "/srv/nas/hung",
  ]);
  expect(fileSystems.find(({ path }) => path === DISK).space).toBeDefined();
});

test.runIf(existsSync("/dev/fuse"))(
  "a mount whose server has died is shown, and no name passes for figures",
  async () => {
    const setUp = `mkdir /srv/dead; mount -i -t fuse -o fd=3,rootmode=40000,user_id=1000,group_id=1000 nas /srv/dead 3<>/dev/fuse
    mkdir /srv/disk; mount -t tmpfs -o size=1m tmpfs /srv/disk
    forged=$(printf '/srv/a\\nhung /srv/disk'); mkdir -p "$forged"; mount -t tmpfs tmpfs "$forged"`;
    const { fileSystems } = await (await connectToMachine(engine, { setUp })).sampler.sample();
    expect(fileSystems.filter(({ isHung }) => isHung).map(({ path }) => path)).toEqual(["/srv/dead"]);
    expect(fileSystems.map(({ path }) => path)).toContain("/srv/a\nhung /srv/disk");
  },
);

test.each(TOOLS)("with $name, a process that keeps the output open holds up no sample", async (tools) => {
  const setUp = `${tools.setUp}\nrm -f /srv/bin/ss
    printf '#!/bin/sh\\nsleep 600 &\\necho tcp LISTEN 0 0 *:80 *:*' >/srv/bin/ss; chmod 755 /srv/bin/ss`;
  const { sampler } = await connectToMachine(engine, { ...tools, setUp });
  expect((await sampler.sample(["ports"])).ports).toMatchObject([{ port: 80 }]);
});

test.each(TOOLS)("with $name, the lines that have not changed are not sent again", async (tools) => {
  const setUp = `${tools.setUp}\nfor number in $(seq 200); do sleep 600.\${number}${"0".repeat(200)} >/dev/null 2>&1 & done`;
  const machine = await forTest(startStatusMachine({ ...tools, setUp }));
  const relay = await forTest(startRelay({ port: machine.port }));
  const { sampler } = await connectTo(engine, { ...machine, port: relay.port });
  const sleepers = async () =>
    (await sampler.sample(["processes"])).processes.flatMap(
      ({ commandLine }) => commandLine?.match(/^sleep 600.*/) ?? [],
    );
  await expect.poll(sleepers).toHaveLength(200);

  let bytes = 0;
  relay.traffic.subscribe((piece) => (bytes += piece.bytes));
  expect(new Set(await sleepers()).size).toBe(200);
  expect(bytes).toBeLessThan(200 * 100);
});

test("a router without stat still tells its space, and not its inodes", async () => {
  const setUp = `${LINK_BUSYBOX}; rm /srv/bin/stat\n${MOUNT_DISK}`;
  const { sampler } = await connectToMachine(engine, { setUp, config: ONLY_SRV_BIN });
  const { fileSystems } = await sampler.sample();
  const disk = fileSystems.find(({ path }) => path === DISK);
  expect(disk.space.total).toBe(10 * 1024 * 1024);
  expect(disk.inodes).toBeUndefined();
});

test("a server with nothing but a shell has unknown figures, and none of them is zero", async () => {
  const { sampler } = await connectToMachine(engine, { setUp: "ln -s /bin/sh /srv/bin", config: ONLY_SRV_BIN });
  await sampler.sample(["processes"]);
  const sample = await sampler.sample(["processes", "units", "containers", "ports"]);
  expect(sample).toEqual({ takenAt: expect.any(Number), isRoot: false, isComplete: true, stuckDaemons: [] });
});

test("a forced command is refused, and is sent no script", async () => {
  const { machine, sampler } = await connectToMachine(engine, {
    config: { ForceCommand: 'echo "no: $SSH_ORIGINAL_COMMAND"; timeout 0.3 cat >/tmp/input' },
  });
  await expect(sampler.sample()).rejects.toThrow("shellRefused");
  expect(await machine.asRoot("cat /tmp/input")).toBe("");
});
