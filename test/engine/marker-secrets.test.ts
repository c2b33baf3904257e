import { generateKeyPairSync } from "node:crypto";
import { inspect } from "node:util";
import { expect, onTestFinished, test, vi } from "vitest";
import { writeExport } from "~/exchange/json/write";
import { hostFormSchema, hostFormValues } from "~/hosts/host-form";
import { installKey } from "~/keychain/authorized-keys";
import { createTestCore, reaches } from "../fakes/core";
import { createFakeServices } from "../fakes/services";
import { addServerHost, startEngine, startPracticeServer } from "../harness";

const [password, passphrase, code, recovery, wrong] = [1, 2, 3, 4, 5].map((serial) => `MARKER-secret-${serial}`);

test("secrets used in every flow reach no stored record, export, log line, error or prompt", async () => {
  const rounds = [{ questions: [{ text: "Code:", answer: code }] }];
  const [engine, server] = await Promise.all([startEngine(), startPracticeServer({ password, rounds })]);
  const services = createFakeServices({ transport: engine.transport });
  // Every write counts, also one that is later undone.
  const spies = [
    vi.spyOn(services.keyValue, "set"),
    vi.spyOn(services.secrets, "set"),
    ...["log", "info", "warn", "error", "debug"].map((level) => vi.spyOn(console, level)),
  ];
  const core = createTestCore(services);
  const { keychain, hostBook, sessions, store } = core;
  store.settings.set("crashReporting", true);
  onTestFinished(async () => {
    vi.restoreAllMocks();
    await Promise.all([engine.stop(), server.stop()]);
  });

  const errors = [];
  const fails = (work) =>
    work.then(
      () => expect.unreachable(),
      (error) => errors.push(error),
    );
  const prompts = core.answerPrompts({
    password: ({ refused }) => ({ password: refused ? password : wrong, save: true }),
    passphrase: (question) => (question.wrong ? passphrase : wrong),
    challenge: ({ refused }) => [refused ? code : wrong],
  });
  const { id } = await addServerHost(core, server, { credentialId: undefined });
  async function connect(state, during = (_connection) => {}) {
    const session = sessions.open(store.hosts.get(id));
    const { failure } = await reaches(session, state);
    errors.push(failure, await during(session.connection.ssh));
    sessions.close(session);
  }

  const encrypted = { format: "pem", type: "pkcs8", cipher: "aes-256-cbc", passphrase };
  const privateKey = generateKeyPairSync("ed25519").privateKey.export(encrypted);
  await fails(keychain.addKey("Key", { privateKey, passphrase: wrong }));
  await fails(keychain.addKey("Key", { privateKey: privateKey.slice(0, -60), passphrase }));
  await fails(keychain.addKey("Key", { privateKey: password }));
  await fails(keychain.addKey("", { privateKey, passphrase }));
  const imported = await keychain.addKey("Imported", { privateKey, passphrase });
  const generated = await keychain.generateKey("Generated", { algo: "ed25519", passphrase });
  const keyTexts = [privateKey, (await keychain.readSecret(generated)).privateKey];
  await keychain.writeSecret(generated, { privateKey, passphrase });
  await keychain.setPassphraseSaved(imported, false, passphrase);

  await connect("open", () => expect.poll(() => store.hosts.get(id).credentialId).toBeDefined());
  const draft = { ...hostFormValues(id, store.hosts.get(id), []), credentialId: "", password };
  await hostBook.save(hostFormSchema.parse(draft));
  await connect("open", (connection) => installKey(connection, imported));
  await server.restart({ password: "another" });
  await connect("closed");

  await server.restart({ auth: [["publickey"], ["keyboard-interactive"]] });
  hostBook.linkKey(id, imported.id);
  await connect("open");
  await fails(keychain.remove(imported));
  await services.secrets.remove(store.credentials.get(imported.id).secretRef);
  await connect("failed");
  await keychain.remove(generated);

  await core.lock.turnOn(recovery, { prompt: "Unlock" });
  await fails(core.lock.turnOff({ passphrase: wrong }));
  await core.lock.turnOff({ passphrase: recovery });

  // The engine must not quote a request that it cannot read.
  const request = JSON.stringify({ method: "keys.inspect", params: { privateKey, passphrase: [passphrase] } });
  errors.push(await engine.call(request), await engine.call(request.slice(0, -1)));
  await engine.stop();

  const exported = writeExport(store, "1.0.0");
  expect(exported).toContain(id);
  const outputs = [exported, engine.log(), services.crashReporter, server.eventsOf("exec")];
  const traces = [spies.map((spy) => spy.mock.calls), errors, prompts, outputs];
  const text = inspect(traces, { depth: null, maxArrayLength: null, maxStringLength: null, showHidden: true });
  for (const trace of [imported.fingerprint, "wrongPassphrase", "credentialUnavailable"]) expect(text).toContain(trace);
  const keyLines = keyTexts.flatMap((key) => key.match(/^[\w+/]{64}$/gm));
  for (const marker of ["MARKER", ...keyLines]) expect(text).not.toContain(marker);
});
