import { expect, onTestFinished, test } from "vitest";
import { createTestCore, reaches } from "../fakes/core";
import { startEngine } from "../harness";
import { forFile, forTest } from "../harness/lifetimes";
import { startScriptedServer } from "../harness/scripted-server";

const engine = await forFile(startEngine());

async function open(script) {
  const server = await forTest(startScriptedServer(script));
  const core = createTestCore({ transport: engine.transport });
  onTestFinished(() => core.sessions.closeAll());
  const host = await core.addHost({ host: server.host, port: server.port, password: "stale" });
  return { core, session: core.sessions.open(host) };
}

test("a banner arrives while the server still waits, and the sign-in goes on once it is approved", async () => {
  const attempts = [];
  const { core, session } = await open({
    banner: "Visit https://login.example/a\r\n",
    onAttempt: (attempt) => attempts.push(attempt),
  });
  core.answerPrompts({ hostKey: () => true });
  const waiting = () => core.prompts.state.getState().waiting;
  await expect
    .poll(waiting)
    .toMatchObject([{ kind: "approval", question: { banner: "Visit https://login.example/a\r\n" } }]);
  attempts[0].accept();
  await reaches(session, "open");
  expect(waiting()).toEqual([]);
});

test("the answer to a banner takes the place of the engine's time limit", async () => {
  const { host, port } = await forTest(startScriptedServer({ banner: "Wait\r\n", onAttempt() {} }));
  const connection = await engine.transport.connect({
    host,
    port,
    username: "ana",
    keepAliveSec: 0,
    timeoutMs: 3_600_000,
  });
  await expect(connection.verifyHostKey(() => 1)).rejects.toThrow("unreachable");
});

test("a demand for a new password is told from a refusal, and each password is sent once", async () => {
  const sent = [];
  const { core, session } = await open({
    onAttempt(attempt) {
      if (attempt.method === "password") sent.push(attempt.password);
      if (attempt.password === "expired") attempt.requestChange("Your password has expired", () => {});
      else attempt.reject(["password"]);
    },
  });
  const prompts = core.answerPrompts({ hostKey: () => true, password: () => ({ password: "expired", save: false }) });
  expect((await reaches(session, "failed")).failure.code).toBe("passwordChangeRequired");
  expect([sent, prompts[1].question.refused.password]).toEqual([["stale", "expired"], true]);
});
