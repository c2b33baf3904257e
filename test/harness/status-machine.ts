import { quote } from "shlex";
import { SERVICE_PROGRAMS } from "../fakes/service-programs";
import { startPrivateMachine } from "./private-machine";

const PATH = "/srv/bin:/usr/bin:/bin";

/** As a machine's `setUp`, this gives it the stand-ins for systemd and Docker. */
export const INSTALL_SERVICES = [
  "mkdir -p /run/systemd/system",
  ...Object.entries(SERVICE_PROGRAMS).map(
    ([name, script]) => `printf '%s\\n' '#!/bin/sh' ${quote(script)} >/srv/bin/${name}`,
  ),
  "chmod 755 /srv/bin/*",
].join("\n");

/** Starts a private machine that looks for programs in `/srv/bin` first, also under sudo, and runs `setUp` on it as root. */
export async function startStatusMachine({ sudoers = ["admin ALL=(ALL) ALL"], config = {}, setUp = ":" } = {}) {
  const machine = await startPrivateMachine({
    sudoers: [`Defaults secure_path="${PATH}"`, ...sudoers],
    config: { SetEnv: `PATH=${PATH}`, ...config },
  });
  try {
    await machine.asRoot(`mkdir /srv/bin\n${setUp}`);
    return machine;
  } catch (error) {
    await machine.stop();
    throw error;
  }
}
