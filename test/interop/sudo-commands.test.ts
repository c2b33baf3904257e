import { expect, test } from "vitest";
import { execAsRoot, runAsRoot } from "~/files/sudo-commands";
import { collectOutput, stoppable } from "~/ssh/commands";
import { startEngine } from "../harness";
import { forFile } from "../harness/lifetimes";
import { connectToMachine } from "./status-support";

const engine = await forFile(startEngine());

test("a script runs as root only with the right password, which it never sees", async () => {
  const { machine, ssh } = await connectToMachine(engine);
  const script = "echo ran >>/root/runs; id -un; cat; echo oops >&2; exit 1";
  await expect(runAsRoot(ssh, script, {})).rejects.toThrow("secretNeeded");
  await expect(runAsRoot(ssh, script, { password: "wrong" })).rejects.toThrow("secretRefused");

  const command = await runAsRoot(ssh, script, { password: machine.password });
  expect(await collectOutput(command, "input")).toEqual({ exitCode: 1, stdout: "root\ninput", stderr: "oops\n" });
  expect(await machine.asRoot("cat /root/runs")).toBe("ran\n");
});

test("a password that sudo does not ask for is not sent", async () => {
  const { ssh } = await connectToMachine(engine, { sudoers: ["admin ALL=(ALL) NOPASSWD: ALL"] });
  const command = await runAsRoot(ssh, "printf whelk-password: >&2; cat", { password: "secret" });
  expect((await collectOutput(command, "input")).stdout).toBe("input");
});

test("closing a stoppable script ends root's processes", async () => {
  const { machine, ssh } = await connectToMachine(engine);
  const command = await runAsRoot(ssh, stoppable("sleep 600"), { password: machine.password });
  await expect.poll(() => machine.asRoot("ps -eo comm=")).toContain("sleep");
  await command.close();
  await expect.poll(() => machine.asRoot("ps -eo args="), { timeout: 10_000 }).not.toContain("sleep 600");
});

test("a sudoers rule for one command allows that command and no other", async () => {
  const { machine, ssh } = await connectToMachine(engine, { sudoers: ["admin ALL=(root) /usr/bin/id -un"] });
  const { password } = machine;
  await expect(execAsRoot(ssh, ["id", "-un"], {})).rejects.toThrow("secretNeeded");
  await expect(execAsRoot(ssh, ["id", "-un"], { password: "wrong" })).rejects.toThrow("secretRefused");
  expect(await execAsRoot(ssh, ["id", "-un"], { password })).toEqual({ exitCode: 0, stdout: "root\n", stderr: "" });
  await expect(execAsRoot(ssh, ["id"], { password })).rejects.toThrow("sudoNotAllowed");
  await expect(runAsRoot(ssh, "id -un", { password })).rejects.toThrow("sudoNotAllowed");
});

test("a server without sudo says so", async () => {
  const { ssh } = await connectToMachine(engine, {
    config: { SetEnv: "PATH=/srv/bin" },
    setUp: "ln -s /bin/sh /srv/bin/sh",
  });
  await expect(runAsRoot(ssh, "id", {})).rejects.toThrow("sudoMissing");
});
