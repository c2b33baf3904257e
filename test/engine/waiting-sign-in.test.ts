// Neither OpenSSH nor Dropbear waits after a banner or sends a change request, so the ssh2 library's server does.
import { generateKeyPairSync } from "node:crypto";
import { once } from "node:events";
import ssh2 from "ssh2";
import { expect, onTestFinished, test } from "vitest";
import { createTestCore, reaches } from "../fakes/core";
import { startEngine } from "../harness";
import { forFile } from "../harness/lifetimes";

const engine = await forFile(startEngine());
const hostKey = generateKeyPairSync("ec", { namedCurve: "P-256" }).privateKey.export({ type: "sec1", format: "pem" });

async function open({ banner = undefined, onAttempt }) {
  const server = new ssh2.Server({ hostKeys: [hostKey], banner }, (client) => {
    client.on("error", () => {}).on("authentication", onAttempt);
    client.on("session", (accept) =>
      accept()
        .on("pty", (grant) => grant())
        .on("shell", (start) => start()),
    );
  });
  await once(server.listen(0, "127.0.0.1"), "listening");
  const core = createTestCore({ transport: engine.transport });
  onTestFinished(() => void (core.sessions.closeAll(), server.close()));
  const host = await core.addHost({ host: "127.0.0.1", port: server.address().port, password: "stale" });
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
