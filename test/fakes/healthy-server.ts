import { sickServer } from "./sick-server";
import type { FakeCommand } from "./transport-command";

/**
 * Plays the server of `sickServer`, but with no failed service and a single disk. Its CPU use, load, memory use and uptime
 * are multiplied by `scale`.
 */
export function healthyServer({ diskShare = 0.4, scale = 1 } = {}) {
  const play = sickServer();
  const free = Math.round(1e7 * (1 - diskShare));
  const mounts = `mount /dev/vda1 / ext4 rw\nusage 4096 10000000 ${free} ${free} 2600000 2300000 /\n`;
  return (command: FakeCommand) => {
    const print = command.print.bind(command);
    command.print = (text: string, stream) =>
      print(
        scaleFigures(text, scale)
          .replace(/( failedUnits\n).*/s, "$1")
          .replace(/( mounts\n).*/s, `$1${mounts}`),
        stream,
      );
    play(command);
  };
}

function scaleFigures(text: string, scale: number) {
  const removed = (used: number) => Math.round(used * (1 - scale));
  return text
    .replace(
      /cpu {2}(\d+) 0 0 (\d+)/g,
      (_, busy, idle) => `cpu  ${busy - removed(busy)} 0 0 ${Number(idle) + removed(busy)}`,
    )
    .replace(
      /(?<=MemTotal: (\d+) kB\nMemAvailable: )\d+/g,
      (free, total) => `${Number(free) + removed(total - Number(free))}`,
    )
    .replace(/(?<= (load|uptime)\n)[\d.]+/g, (figure) => (Number(figure) * scale).toFixed(2));
}
