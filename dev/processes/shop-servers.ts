import { mkdir, writeFile } from "node:fs/promises";
import path from "node:path";
import { type PracticeProcess, startPracticeProcess } from "./practice-server";

/** These stand-ins come first in the PATH of a shop server, so that it has the same disks and services on any computer. */
function programs(dataFolder: string, dataPercent: number): Record<string, string> {
  const disk = (device: string, percent: number, mount: string): string =>
    `${device} 80000000 ${percent * 800_000} ${(100 - percent) * 800_000} ${percent}% ${mount}`;
  return {
    // The status script comes on stdin. It is led to use df, to find systemd, and to act as root so that no real sudo runs.
    sh: `[ $# = 0 ] && [ ! -t 0 ] || exec /bin/sh "$@"
while IFS= read -r line; do
  line=\${line//stat -f -c %S/false}; line=\${line//run\\/systemd\\/system/}; printf '%s\\n' "\${line//id -u/echo 0}"
done | /bin/sh`,
    df: `printf '%s\\n' 'Filesystem 1024-blocks Used Available Capacity Mounted on' \\
  '${disk("/dev/vda1", 31, "/")}' '${disk("/dev/vdb", dataPercent, dataFolder)}'`,
    systemctl: `state='active running'; [ -e ~/.worker-failed ] && state='failed failed'
worker="shop-worker.service loaded $state Shop queue worker"
case $* in
  list-units*--state=failed*) [ ! -e ~/.worker-failed ] || echo "$worker";;
  list-units*) echo "nginx.service loaded active running Web server"; echo "$worker";;
  *start*shop-worker*) rm -f ~/.worker-failed;;
esac`,
    docker: `case $1 in ps) echo 'd33b7a47219a|redis|redis:7-alpine|Up 6 days';; logs) echo 'Ready.'; exec sleep 600;; esac`,
    podman: "",
    journalctl: `echo 'Started.'; [ ! -e ~/.worker-failed ] || echo '/var/spool/shop: No space left on device'; exec sleep 600`,
  };
}

/**
 * Starts a practice server that plays a web server, with `dataFolder` as a disk of its own. On a sick one that disk is
 * full, and a service has failed until it is restarted.
 */
export async function startShopServer(
  parent: string,
  health: "healthy" | "sick",
  password: string,
  dataFolder = "/var",
): Promise<PracticeProcess> {
  const folder = path.join(parent, `shop-${health}`);
  const bin = path.join(folder, "bin");
  await mkdir(bin, { recursive: true });
  for (const [name, script] of Object.entries(programs(dataFolder, health === "sick" ? 98 : 44))) {
    await writeFile(path.join(bin, name), `#!/usr/bin/env bash\n${script}\n`, { mode: 0o755 });
  }
  const server = await startPracticeProcess(folder, { password, env: { PATH: `${bin}:${process.env.PATH}` } });
  if (health === "sick") await writeFile(path.join(server.home, ".worker-failed"), "");
  return server;
}
