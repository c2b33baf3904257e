import type { FakeCommand } from "./transport-command";

const UNITS = `backup.service loaded failed failed Nightly backup to the NAS
cron.service loaded active running Regular background program processing daemon
nginx.service loaded active running A high performance web server and a reverse proxy server
postgresql@15-main.service loaded active running PostgreSQL Cluster 15-main
shop-worker.service loaded activating auto-restart Shop queue worker
systemd-fsck@dev-disk-by\\x2duuid-7c1e40d2\\x2d93b5.service loaded inactive dead File System Check`;

export const CONTAINERS = `3f9c1b7d4e20|shop-api|ghcr.io/example/shop-api:4.12.0|Restarting (1) 12 seconds ago
b842ad1fe5c7|grafana|grafana/grafana:11.3.0|Up 6 days (healthy)
d33b7a47219a|redis|redis:7-alpine|Up 6 days
a40ff36fb851|migrate|ghcr.io/example/shop-api:4.12.0|Exited (0) 2 hours ago`;

const PROCESSES = [
  [1, "systemd", "root", 0, 3100, "/sbin/init"],
  [812, "postgres", "postgres", 46, 290_000, "/usr/lib/postgresql/15/bin/postgres -D /var/lib/postgresql/15/main"],
  [940, "nginx", "www-data", 14, 5200, "nginx: worker process"],
  [1203, "dockerd", "root", 4, 24_000, "/usr/bin/dockerd -H fd://"],
  [48_211, "node", "deploy", 188, 150_000, "node /srv/shop/worker.js --queue=invoices --concurrency=8"],
  [50_002, "sh", "deploy", 0, 400, "sh"],
] as const;

/** Gives what the status script prints on the server's `tick`th reading, by check and heading. */
function readings(tick: number, isRoot: boolean) {
  const sum = (each: (step: number) => number) =>
    Array.from({ length: tick }, (_, step) => Math.round(each(step))).reduce((total, one) => total + one, 0);
  const wave = (step: number) => 0.5 + 0.3 * Math.sin(step / 3) + 0.15 * Math.sin(step * 1.7);
  const busy = sum((step) => 150 + 400 * wave(step));
  const program = (name: string) => (isRoot ? `users:(("${name}",pid=1,fd=3))` : "");
  return {
    facts: {
      release: 'PRETTY_NAME="Debian GNU/Linux 12 (bookworm)"',
      uid: isRoot ? "0" : "1000",
      groups: "deploy adm",
      pid: "50002",
      pageSize: "4096",
    },
    counters: {
      uptime: `${3_570_000 + 2 * tick}.00 1.00`,
      cpu: `cpu  ${busy} 0 0 ${800 * tick - busy} 0 0 0 0\ncores 4`,
      hardware: "/sys/class/net/eth0/device /sys/block/vda/device",
      network: `eth0: ${sum((step) => 1e6 * wave(step + 5))} 0 0 0 0 0 0 0 ${sum((step) => 4e6 * wave(step + 4))}`,
      disks: `vda ${sum((step) => (step % 7 === 0 ? 9000 : 300))} ${sum((step) => 14_000 * wave(step * 2))}`,
    },
    summary: {
      load: "2.41 1.87 1.12 3/412 50100",
      memory: "MemTotal: 7812500 kB\nMemAvailable: 3203125 kB\nSwapTotal: 976563 kB\nSwapFree: 900000 kB",
      mounts: `mount /dev/vda1 / ext4 rw\nmount /dev/vdb /var ext4 rw\nmount nas:/backup /mnt/backup nfs4 rw
hung /mnt/backup\nusage 4096 9765625 5800000 5400000 2600000 2300000 /\nusage 4096 19531250 1300000 560000 5200000 4900000 /var`,
    },
    failed_units: { failedUnits: UNITS.split("\n")[0] },
    processes: {
      processUptime: `${3_570_000 + 2 * tick}.00 1.00`,
      processes: PROCESSES.map(
        ([pid, name, , ticks, pages]) => `1 ${ticks * tick} 0 77 ${pages} ${pid} (${name})`,
      ).join("\n"),
      commandLines: ["PID USER COMMAND", ...PROCESSES.map(([pid, , user, , , line]) => `${pid} ${user} ${line}`)].join(
        "\n",
      ),
    },
    units: { units: UNITS },
    containers: isRoot
      ? { docker: CONTAINERS }
      : { docker: "permission denied while trying to connect to the Docker daemon socket", dockerFailed: "" },
    ports: {
      ports: `tcp LISTEN 0 128 0.0.0.0:22 0.0.0.0:* ${program("sshd")}\ntcp LISTEN 0 511 *:80 *:* ${program("nginx")}
tcp LISTEN 0 244 127.0.0.1:5432 0.0.0.0:* ${program("postgres")}\ntcp LISTEN 0 64 [::1]:9090 [::]:* ${program("prometheus")}
udp UNCONN 0 0 127.0.0.53%lo:53 0.0.0.0:* ${program("systemd-resolve")}`,
    },
  };
}

/**
 * Plays the commands of a web server with a full disk, a hung mount and a failed service that will not restart. Its sudo
 * takes any password. Pass the result as a fake server's `onCommand`. `alter` may change each answer of the status script.
 */
export function sickServer(alter = (parts: Record<string, string>) => parts) {
  let tick = 0;

  function answerRequest(command: FakeCommand, isRoot: boolean) {
    const mark = /^mark=(.*)/m.exec(command.input)[1];
    const checks = /send "\$(.*)"\n$/.exec(command.input)[1].split("$");
    const all = readings(++tick, isRoot);
    const parts = Object.entries(alter(Object.assign({}, ...checks.map((check) => all[check]))));
    const lines = parts.flatMap(([heading, text]) => (text === undefined ? [] : [`${mark} ${heading}`, text]));
    command.print(`${mark} start\n${lines.join("\n")}\n${mark} end\n`);
  }

  const play = (command: FakeCommand) => {
    const has = (text: string) => command.command.includes(text);
    const finish = (exitCode: number, stderr: string, stdout = "") => {
      command.print(stdout);
      command.print(stderr, "stderr");
      command.exit(exitCode);
    };
    if (has("sudo -n")) return command.cut("secretNeeded");

    if (has("whelk-%s status")) {
      command.print("whelk-status");
      command.onInput = () => answerRequest(command, has("sudo"));
    } else if (has("around_hung")) {
      const rows = [
        "folder 72900000\t.",
        "folder 58200000\t./log",
        "folder 11400000\t./lib",
        "file 2097152\t./swapfile",
        "folder 1150000\t./cache",
      ];
      const denied = has("sudo") ? "" : "du: cannot read directory './lib/docker': Permission denied";
      finish(0, `whelk-errors\n${denied}`, rows.map((row) => `whelk-${row}\n`).join(""));
    } else if (has("restart backup.service")) {
      finish(1, "Job for backup.service failed because the control process exited with error code.\n");
    } else finish(0, "");
  };
  return Object.assign(play, { sampleCount: () => tick });
}
