import { quote } from "shlex";
import { onTestFinished } from "vitest";
import { signIn } from "../harness/client";
import { forTest } from "../harness/lifetimes";
import { startPrivateMachine } from "../harness/private-machine";

const PATH = "/srv/bin:/usr/bin:/bin";

/** Signs in to a private machine. `install` adds a script that is found before any real program of that name. */
export async function connectToMachine(engine, { sudoers = ["admin ALL=(ALL) ALL"], config = {}, setUp = ":" } = {}) {
  const machine = await forTest(
    startPrivateMachine({
      sudoers: [`Defaults secure_path="${PATH}"`, ...sudoers],
      config: { SetEnv: `PATH=${PATH}`, ...config },
    }),
  );
  await machine.asRoot(`mkdir /srv/bin\n${setUp}`);
  const ssh = await signIn(engine.transport, machine);
  onTestFinished(() => ssh.close());
  const install = (name: string, script: string) =>
    machine.asRoot(`printf '%s\\n' '#!/bin/sh' ${quote(script)} >/srv/bin/${name}; chmod 755 /srv/bin/${name}`);
  return { machine, ssh, install };
}
