import { expect, test } from "vitest";
import { collectOutput, stoppable } from "~/ssh/commands";
import { programAsRoot, scriptAsRoot } from "~/ssh/sudo";
import { startEngine } from "../harness";
import { forFile } from "../harness/lifetimes";
import { connectToMachine } from "./status-support";

const engine = await forFile(startEngine());

test("a script runs as root only with the right password, which it never sees", async () => {
  const { machine, ssh } = await connectToMachine(engine);
  const script = "echo ran >>/root/runs; id -un; cat; echo oops >&2; exit 1";
  await expect(ssh.run(scriptAsRoot(script, undefined))).rejects.toThrow("secretNeeded");
  await expect(ssh.run(scriptAsRoot(script, "wrong"))).rejects.toThrow("secretRefused");

  const command = await ssh.run(scriptAsRoot(script, machine.password));
  expect(await collectOutput(command, "input")).toEqual({ exitCode: 1, stdout: "root\ninput", stderr: "oops\n" });
  expect(await machine.asRoot("cat /root/runs")).toBe("ran\n");
});

test("a password that sudo does not ask for is not sent", async () => {
  const { ssh } = await connectToMachine(engine, { sudoers: ["admin ALL=(ALL) NOPASSWD: ALL"] });
  const command = await ssh.run(scriptAsRoot("printf whelk-password: >&2; cat", "secret"));
  expect((await collectOutput(command, "input")).stdout).toBe("input");
});

test("closing a stoppable script ends root's processes", async () => {
  const { machine, ssh } = await connectToMachine(engine);
  const command = await ssh.run(scriptAsRoot(stoppable("sleep 600"), machine.password));
  await expect.poll(() => machine.asRoot("ps -eo comm=")).toContain("sleep");
  await command.close();
  await expect.poll(() => machine.asRoot("ps -eo args="), { timeout: 10_000 }).not.toContain("sleep 600");
});

test("a sudoers rule for one command allows that command and no other", async () => {
  const { machine, ssh } = await connectToMachine(engine, { sudoers: ["admin ALL=(root) /usr/bin/id -un"] });
  const { password } = machine;
  await expect(ssh.exec(programAsRoot(["id", "-un"], undefined))).rejects.toThrow("secretNeeded");
  await expect(ssh.exec(programAsRoot(["id", "-un"], "wrong"))).rejects.toThrow("secretRefused");
  expect(await ssh.exec(programAsRoot(["id", "-un"], password))).toEqual({ exitCode: 0, stdout: "root\n", stderr: "" });
  await expect(ssh.exec(programAsRoot(["id"], password))).rejects.toThrow("sudoNotAllowed");
  await expect(ssh.run(scriptAsRoot("id -un", password))).rejects.toThrow("sudoNotAllowed");
});

test("a server without sudo says so", async () => {
  const { ssh } = await connectToMachine(engine, {
    config: { SetEnv: "PATH=/srv/bin" },
    setUp: "ln -s /bin/sh /srv/bin/sh",
  });
  await expect(ssh.run(scriptAsRoot("id", undefined))).rejects.toThrow("sudoMissing");
});

test("a program's own failure is its result, and no refusal", async () => {
  const { machine, ssh } = await connectToMachine(engine, {
    sudoers: ["Defaults lecture=always", "admin ALL=(ALL) ALL"],
  });
  const failing = programAsRoot(["sh", "-c", "echo a name is required >&2; exit 1"], machine.password);
  expect(await ssh.exec(failing)).toEqual({ exitCode: 1, stdout: "", stderr: "a name is required\n" });
});
