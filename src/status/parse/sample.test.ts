import { expect, test } from "vitest";
import { splitParts } from "./parts";
import { parseSample } from "./sample";

const partsOf = (texts) =>
  splitParts(
    Object.entries(texts).flatMap(([heading, text]) => `MARK ${heading}\n${text}`.split("\n")),
    "MARK",
  );
const parse = (texts, before = {}) => parseSample(partsOf(texts), partsOf(before));

test("macOS tells its load, uptime and disks, and everything else is unknown", () => {
  const sample = parse({
    kernel: "Darwin 23.1.0",
    uid: "501",
    cores: "8",
    uptime: "",
    cpu: "",
    memory: "",
    network: "",
    hardware: "/sys/class/net/*/device /sys/block/*/device",
    load: "{ 1.52 1.71 1.80 }",
    boot: "1700086400\n{ sec = 1700000000, usec = 5 } Tue Nov 14 22:13:20 2023",
    processes: "",
    df: `Filesystem 1024-blocks Used Available Capacity Mounted on
/dev/disk3s1s1 1000 100 300 25% /
devfs 199 199 0 100% /dev
map auto_home 0 0 0 100% /System/Volumes/Data/home
/dev/disk5s1 1000 950 -30 103% /Volumes/Time Machine`,
  });
  const { fileSystems, takenAt: _, ...rest } = sample;
  expect(rest).toEqual({
    system: "Darwin 23.1.0",
    isRoot: false,
    isComplete: false,
    stuckDaemons: [],
    cores: 8,
    load: [1.52, 1.71, 1.8],
    uptimeSeconds: 86_400,
  });
  expect(fileSystems.map(({ path, space }) => [path, space.share])).toEqual([
    ["/Volumes/Time Machine", 1],
    ["/", 0.25],
  ]);
});

test("rates count each byte once, and leave out a counter that has started again", () => {
  const reading = (seconds, bytes, other) => ({
    uptime: `${seconds}.00 0.00`,
    hardware: "/sys/class/net/eth0/device /sys/class/net/eth1/device /sys/block/sda/device",
    network: [`eth0:${bytes}`, `br0: ${bytes}`, `eth1: ${other}`]
      .map((start) => `${start} 0 0 0 0 0 0 0 ${2 * bytes}`)
      .join("\n"),
    disks: `sda ${bytes} 0\nsda1 ${bytes} 0\nmd0 ${bytes} 0`,
  });
  expect(parse(reading(12, 3000, 5), reading(10, 1000, 900))).toMatchObject({
    network: { received: 1000, sent: 2000 },
    diskActivity: { read: 512_000, written: 0 },
  });
  expect(parse(reading(12, 3000, 5)).network).toBeUndefined();
});

test("waiting for a disk is not CPU use, and a guest's time counts once", () => {
  expect(parse({ cpu: "cpu  20 0 5 50 25 0 0 0 20 0" }, { cpu: "cpu  0 0 0 0 0 0 0 0 0 0" }).cpu).toBe(0.25);
});

test("a sandbox whose counters stand still has an unknown CPU", () => {
  expect(parse({ cpu: "cpu  0 0 0 0" }, { cpu: "cpu  0 0 0 0" }).cpu).toBeUndefined();
});

test("an old kernel's caches count as available memory", () => {
  const memory = "MemTotal: 1000 kB\nMemFree: 100 kB\nBuffers: 50 kB\nCached: 350 kB\nSwapTotal: 0 kB\nSwapFree: 0 kB";
  expect(parse({ memory })).toMatchObject({ memory: { share: 0.5 }, swap: undefined });
});

test("a disk that is out of inodes comes before a fuller one, and a bind mount is not listed again", () => {
  const mounts = `mount /dev/a / ext4 rw\nmount /dev/a /srv/bound ext4 rw\nmount /dev/b /mail ext4 ro\nmount /dev/c /data btrfs rw
usage 1 100 20 20 100 90 /\nusage 1 100 20 20 100 90 /srv/bound\nusage 1 100 90 90 100 0 /mail\nusage 1 100 50 50 0 0 /data`;
  expect(parse({ mounts }).fileSystems).toMatchObject([
    { path: "/mail", isReadOnly: true, inodes: { share: 1 } },
    { path: "/" },
    { path: "/data", inodes: undefined },
  ]);
});

test("units of old and new systemd are read, with those that it has unloaded", () => {
  const { units } = parse({
    failedUnits: "● mnt-a\\x2db.mount loaded failed failed /mnt/a-b\n* web.service loaded failed failed Web",
    units: `  cron.service loaded active running Timed jobs\n* web.service loaded failed failed Web
gone.service not-found inactive dead gone.service\nqueue.service loaded activating auto-restart Queue`,
    unitFiles: "cron.service enabled enabled\ngetty@.service enabled enabled\nrsync.service disabled",
  });
  expect(units.map(({ name, health }) => `${name} ${health}`)).toEqual([
    "mnt-a\\x2db.mount failed",
    "web.service failed",
    "queue.service changing",
    "cron.service running",
    "rsync.service stopped",
  ]);
});

test("a job is not part of a description, and a service that crashes in a loop has failed", () => {
  const restarting = `loop.service  loaded activating auto-restart       Crash loop
poll.service  loaded activating auto-restart       Clean loop`;
  const { units, failedUnits } = parse({
    failedUnits: restarting,
    restarts: "Result=exit-code\nId=loop.service\n\nResult=success\nId=poll.service",
    units: `${restarting}
ok.service    loaded active     running            start of day
slow.service  loaded activating start        start Slow start
waits.service loaded inactive   dead         start Waits`,
  });
  expect(failedUnits).toMatchObject([{ name: "loop.service", fault: "restarting" }]);
  expect(units.map(({ description, health }) => `${description}: ${health}`)).toEqual([
    "Crash loop: failed",
    "Clean loop: changing",
    "Slow start: changing",
    "Waits: changing",
    "start of day: running",
  ]);
});

test.each([
  ["Up 3 hours (healthy)", "", "running"],
  ["Up 3 hours ago", "", "running"],
  ["Up 3 hours (unhealthy)", "", "unhealthy"],
  ["Up 2 seconds (health: starting)", "", "changing"],
  ["Up 2 seconds ago (starting)", "", "changing"],
  ["Up 3 hours (Paused)", "", "changing"],
  ["Paused (unhealthy)", "", "changing"],
  ["Restarting (1) 4 seconds ago", "", "restarting"],
  ["Restarting (0) 4 seconds ago", "", "changing"],
  ["Exited (1) 5 hours ago", "restart=on-failure interactive=false", "exited"],
  ["Exited (1) 5 hours ago", "restart=no interactive=true", "stopped"],
  ["Exited (1) 5 hours ago", "restart=no stoppedByUser", "stopped"],
  ["Exited (2) 5 hours ago", "restart=unless-stopped", "stopped"],
  ["Exited (128) 5 hours ago", "restart=always error", "notStarted"],
  ["Exited (137) 5 hours ago", "restart=no", "stopped"],
  ["Exited (137) 5 hours ago", "restart=no outOfMemory", "outOfMemory"],
  ["Exited (143) 5 hours ago", "restart=no outOfMemory", "stopped"],
  ["Exited (0) 5 hours ago (unhealthy)", "", "stopped"],
  ["Created", "restart=no", "stopped"],
  ["Created", "restart=no error", "notStarted"],
  ["Dead", "", "failed"],
])("a container that is %s [%s] counts as %s", (state, ending, expected) => {
  const id = "f".repeat(12);
  const podman = `WARN[0000] a warning\n${id}|db|postgres:16|${state}`;
  const { list } = parse({ podman, podmanEndings: `${id} ${ending}` }).containers;
  expect(list.map(({ name, fault, health }) => [name, fault ?? health])).toEqual([["db", expected]]);
});

test("ports are read from ss and from netstat, once for both versions of IP", () => {
  const ss = `Netid State Recv-Q Send-Q Local Address:Port Peer Address:PortProcess
udp UNCONN 0 0 127.0.0.53%lo:53 0.0.0.0:*
tcp LISTEN 0 511 *:3000 *:*
tcp LISTEN 0 511 [::1]:9090 [::]:*
tcp LISTEN 0 511 0.0.0.0:80 0.0.0.0:* users:(("nginx",pid=9,fd=6),("nginx",pid=8,fd=6))
tcp LISTEN 0 511 [::]:80 [::]:* users:(("nginx",pid=9,fd=7))`;
  const netstat = `tcp 0 0 0.0.0.0:80 0.0.0.0:* LISTEN 8/nginx: master p
tcp6 0 0 :::3000 :::* LISTEN -
tcp6 0 0 :::80 :::* LISTEN 8/nginx: master p\ntcp6 0 0 ::1:9090 :::* LISTEN -\nudp 0 0 127.0.0.53:53 0.0.0.0:* -`;
  for (const ports of [ss, netstat]) {
    expect(parse({ ports }).ports).toEqual([
      { protocol: "tcp", address: "0.0.0.0", port: 80, program: "nginx" },
      { protocol: "tcp", address: "*", port: 3000 },
      { protocol: "tcp", address: "::1", port: 9090 },
      { protocol: "udp", address: "127.0.0.53", port: 53 },
    ]);
  }
});

test("a process cannot reorder the text around its name", () => {
  const { processes } = parse({ processes: "1 1 1 5 10 7 (a\u202eb\x1b)", commandLines: "PID\n7 eve x\u202ey" });
  expect(processes).toMatchObject([{ name: "a b", commandLine: "x y", cpu: undefined, memoryBytes: undefined }]);
});

test("a process that the last reading missed has an unknown CPU, and the script's helpers are not listed", () => {
  const rows = ["0 60 0 1 9 1 (init)", "1 9000 0 2 9 2 (missed)", "1 20 0 990 9 3 (new)", "1 0 0 900 9 7 (sh)"];
  const helpers = ["8 0 0 999 9 10 (cat)", "7 0 0 999 9 8 (sh)"];
  const { processes } = parse(
    { pid: "7", processUptime: "11.00", processes: [...rows, ...helpers].join("\n") },
    { processUptime: "9.00", processes: "0 10 0 1 9 1 (init)\n1 0 0 900 9 7 (sh)" },
  );
  expect(processes.map(({ name, cpu }) => `${name} ${cpu}`)).toEqual([
    "init 0.25",
    "missed undefined",
    "new 0.1",
    "sh 0",
  ]);
});
