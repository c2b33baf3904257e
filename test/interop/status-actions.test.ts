import { existsSync } from "node:fs";
import { expect, onTestFinished, test } from "vitest";
import { applyChange, logScript, serviceChange, signalChange, startScript } from "~/status/commands";
import { measureFolder } from "~/status/largest";
import { StatusMonitor } from "~/status/monitor";
import { startDropbear, startEngine } from "../harness";
import { forFile, forTest } from "../harness/lifetimes";
import { INSTALL_SERVICES } from "../harness/status-machine";
import { connectTo, connectToMachine, HANG_A_MOUNT } from "./status-support";

const engine = await forFile(startEngine());

test("a signal reaches only the process that was shown, and another account's only through sudo", async () => {
  const { machine, sampler, connection } = await connectToMachine(engine);
  const pid = Number(
    await machine.asRoot(`cp /bin/sleep '/srv/a) * (b'; '/srv/a) * (b' 600 >/dev/null 2>&1 & echo $!`),
  );
  const { processes } = await sampler.sample(["processes"]);
  const shown = processes.find((each) => each.pid === pid);
  expect([shown.isForeign, processes.findLast(({ name }) => name === "sh").isForeign]).toEqual([true, false]);
  const sudo = { password: machine.password };
  const send = (process, how) => applyChange(connection, signalChange(process, "TERM"), how);
  const state = () => machine.asRoot(`ps -o stat= -p ${pid} || :`);

  for (const earlier of [{ startTick: "1" }, { bootId: "an earlier boot" }, { pid: 99_999 }]) {
    expect(await send({ ...shown, ...earlier }, sudo)).toEqual({ kind: "processGone" });
  }
  expect(await send(shown, undefined)).toMatchObject({
    kind: "failed",
    output: expect.stringContaining("not permitted"),
  });
  expect(await state()).toMatch(/^S/);

  expect(await send(shown, sudo)).toEqual({ kind: "done" });
  await expect.poll(state).not.toMatch(/^S/);
});

test("a failed unit comes first, and a sudoers rule for its restart is enough", async () => {
  const sudoers = ["admin ALL=(root) NOPASSWD: /srv/bin/systemctl restart web.service, /srv/bin/systemctl start *"];
  const { sampler, connection } = await connectToMachine(engine, { sudoers, setUp: INSTALL_SERVICES });
  await sampler.sample(["units"]);
  const { units, failedUnits } = await sampler.sample(["units"]);
  expect(failedUnits.map(({ fault }) => fault)).toEqual(["restarting", "failed"]);
  expect(units.map(({ name, health }) => `${name} ${health}`)).toEqual([
    "queue.service failed",
    "web.service failed",
    "cron.service running",
    "broken.service stopped",
  ]);

  expect(await applyChange(connection, serviceChange(units[1], "restart"), {})).toEqual({ kind: "done" });
  expect((await sampler.sample()).failedUnits).toMatchObject([{ name: "queue.service" }]);
  const failure = { kind: "failed", exitCode: 1, output: expect.stringMatching(/^Job for broken.service failed/) };
  expect(await applyChange(connection, serviceChange(units[3], "start"), {})).toEqual(failure);
});

test("root's log stops with its viewer", async () => {
  const { machine, connection } = await connectToMachine(engine, { setUp: INSTALL_SERVICES });
  const closed = new AbortController();
  const script = logScript({ name: "a\\x2db.service", description: "", state: "failed", health: "failed" });
  const command = await startScript(connection, script, { password: machine.password }, closed.signal);
  let text = "";
  while (!text.includes("\n")) text += Buffer.from((await command.read())["stdout"]).toString();
  expect(text).toContain("read by root with --follow --no-pager --lines=2000 --unit=a\\x2db.service");
  closed.abort();
  await expect.poll(() => machine.asRoot("ps -eo args=")).not.toContain("sleep 600");
});

test("containers that only root may see are listed and restarted through sudo", async () => {
  const { machine, core, connection } = await connectToMachine(engine, { setUp: INSTALL_SERVICES });
  const monitor = new StatusMonitor(connection, core.services.activity);
  monitor.show("containers");
  onTestFinished(monitor.watch());
  const containers = () => monitor.state.getState().sample?.containers;
  await expect.poll(containers).toMatchObject({ list: [], rootSeesMore: true });

  monitor.rememberPassword(machine.password);
  monitor.setUsesSudo(true);
  await expect.poll(containers).toMatchObject({ list: [{ name: "api", fault: "outOfMemory" }] });
  const [api] = containers().list;
  expect(monitor.needsSudoFor(api)).toBe(true);
  await applyChange(connection, serviceChange(api, "restart"), monitor.sudo);
  monitor.refresh();
  await expect.poll(containers).toMatchObject({ list: [{ health: "running" }] });
});

test("a stuck Docker holds up neither the first figures nor each later sample", async () => {
  const { machine, sampler } = await connectToMachine(engine, {
    setUp: `${INSTALL_SERVICES}; touch /run/docker-stuck`,
  });
  const samples = [await sampler.sample(), await sampler.sample(), await sampler.sample(["containers"])];
  expect(samples.map(({ stuckDaemons }) => stuckDaemons)).toEqual([[], ["Docker"], ["Docker"]]);
  expect(samples[2].containers.problem).toEqual({ kind: "noAnswer" });
  expect(await machine.asRoot("cat /tmp/docker-calls-*")).toMatch(/^ps\s*$/);
});

test("a stopped Docker is not asked, since systemd would then start it", async () => {
  const { machine, sampler } = await connectToMachine(engine, { setUp: `${INSTALL_SERVICES}; touch /run/docker.sock` });
  expect((await sampler.sample(["containers"])).containers.problem).toEqual({ kind: "stopped" });
  expect(await machine.asRoot("ls /tmp")).not.toContain("docker-calls");
});

const FOLDER = "/var/it's $(x) 100%25";
const FILL_FOLDER = `mkdir "/var/it's"' $(x) 100%'; cd /var/it*; mkdir -p ./-logs/old secret other; ln -s ./-logs link
  head -c 3000k /dev/zero >./-logs/old/a; head -c 2000k /dev/zero >"$(printf 'two\\nlines ü')"
  head -c 1000k /dev/zero >secret/b; chmod 700 secret; mount -t tmpfs tmpfs other; head -c 5000k /dev/zero >other/c`;

test.each([
  ["GNU's du", ":"],
  ["BusyBox's du", "for name in sh du awk sort head; do ln -s $(command -v busybox) /srv/bin/$name; done"],
  ["a fish login", "sed -i '/^admin/s,/bin/bash,/usr/bin/fish,' /etc/passwd"],
])("the largest entries are found with %s, on one file system and whatever their names", async (_, setUp) => {
  const { machine, connection } = await connectToMachine(engine, { setUp: `${setUp}\n${FILL_FOLDER}` });
  const readable = [
    { path: `${FOLDER}/-logs`, isFolder: true, bytes: 3000 * 1024 },
    { path: `${FOLDER}/two\nlines ü`, isFolder: false, bytes: 2000 * 1024 },
  ];
  expect(await measureFolder(connection, FOLDER)).toEqual({ bytes: 5000 * 1024, entries: readable, isPartial: true });

  const entries = [...readable, { path: `${FOLDER}/secret`, isFolder: true, bytes: 1000 * 1024 }];
  const sudo = { password: machine.password };
  expect(await measureFolder(connection, FOLDER, { sudo })).toEqual({ bytes: 6000 * 1024, entries, isPartial: false });
  await expect(measureFolder(connection, `${FOLDER}/secret`)).rejects.toThrow("permissionDenied");
  await expect(measureFolder(connection, "/var/gone")).rejects.toThrow("notFound");
});

test.runIf(existsSync("/dev/fuse")).each(["/usr/bin/du", "$(command -v busybox)"])(
  "%s measures a folder that holds a hung mount",
  async (du) => {
    const setUp = `ln -s ${du} /srv/bin/du; mkdir /srv/nas /srv/other; mount -t tmpfs tmpfs /srv/other
    for name in .file nas/a nas/b other/c; do head -c 64k /dev/zero >/srv/$name; done\n${HANG_A_MOUNT}`;
    const { connection } = await connectToMachine(engine, { setUp });
    const { entries, bytes } = await measureFolder(connection, "/srv", { hungMounts: ["/srv/nas/hung"] });
    expect(entries.map((entry) => `${entry.path} ${entry.bytes / 1024}`)).toEqual(["/srv/nas 128", "/srv/.file 64"]);
    expect(bytes).toBe(192 * 1024);
  },
);

test("Dropbear is sampled again and again over one channel", async () => {
  // Dropbear runs outside a private machine, and this machine's Docker is none of the test's business.
  const server = await forTest(startDropbear({ env: { DOCKER_HOST: "unix:///dev/null" } }));
  const { connection, sampler, stopSampling } = await connectTo(engine, server);
  const [first, second] = [await sampler.sample(), await sampler.sample()];
  expect(second.memory.total).toBe(first.memory.total);
  expect(second.isComplete).toBe(true);
  stopSampling();
  expect((await connection.exec("echo still here")).stdout).toBe("still here\n");
});
