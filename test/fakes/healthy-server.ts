import { sickServer } from "./sick-server";
import type { FakeCommand } from "./transport-command";

/** Plays the server of `sickServer`, but with no failed service and a single disk. */
export function healthyServer({ diskShare = 0.4 } = {}) {
  const play = sickServer();
  const free = Math.round(1e7 * (1 - diskShare));
  const mounts = `mount /dev/vda1 / ext4 rw\nusage 4096 10000000 ${free} ${free} 2600000 2300000 /\n`;
  return (command: FakeCommand) => {
    const print = command.print.bind(command);
    command.print = (text: string, stream) =>
      print(text.replace(/( failedUnits\n).*/s, "$1").replace(/( mounts\n).*/s, `$1${mounts}`), stream);
    play(command);
  };
}
