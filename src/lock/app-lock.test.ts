import { existsSync } from "node:fs";
import { describe, expect, test, vi } from "vitest";
import { createPhone, GATE, PASSPHRASE, SECRET } from "../../test/fakes/locked-phone";

const refusal = (promise) =>
  promise.then(
    () => "none",
    (error) => error.code,
  );

async function expectShut(app, device) {
  const before = new Map(device.items);
  expect(app.phase()).toBe("sealed");
  await expect(app.secret()).rejects.toThrow("credentialUnavailable");
  await expect(app.keychain.addPassword("New", "another")).rejects.toThrow();
  expect(device.items).toEqual(before);
}

test("with the lock on, the key is stored only behind biometrics or the passphrase", async () => {
  const { app, device, keyValue } = await createPhone({ lockOn: false });
  const { key } = JSON.parse(await device.get("vault.record"));
  await app.lock.turnOn(PASSPHRASE, GATE);

  const ungated = [...device.items.values()].filter((item) => !item.enrolment).map((item) => item.value);
  const readable = [...ungated, ...keyValue.entries.values()].join();
  for (const secret of [key, PASSPHRASE, SECRET.password]) expect(readable).not.toContain(secret);
  expect(app.services.display.previewHidden).toBe(true);
});

test("a launch stays shut through a cancelled prompt, and opens with one that passes", async () => {
  const { launch, device } = await createPhone();
  const app = await launch();
  device.approves = false;
  expect(await refusal(app.lock.unlock(GATE))).toBe("notConfirmed");
  await expectShut(app, device);

  Object.assign(device, { approves: true, prompts: 0 });
  await Promise.all([app.lock.unlock(GATE), app.lock.unlock(GATE)]);
  expect(await app.secret()).toEqual(SECRET);
  expect(device.prompts).toBe(1);
});

test.each(["weak", "notEnrolled", "noHardware"])("turning it on is refused with the reason: %s", async (level) => {
  const { app, device } = await createPhone({ lockOn: false });
  device.level = level;
  expect(await refusal(app.lock.turnOn(PASSPHRASE, GATE))).toBe(level);
  expect(app.phase()).toBe("off");
});

test("a cancelled prompt turns nothing on or off, and changes no passphrase", async () => {
  const off = await createPhone({ lockOn: false });
  const on = await createPhone();
  const stored = () =>
    [off, on].map(({ device, keyValue, app }) => [[...device.items], [...keyValue.entries], app.phase()]);
  const before = stored();
  off.device.approves = on.device.approves = false;

  expect(await refusal(off.app.lock.turnOn(PASSPHRASE, GATE))).toBe("notConfirmed");
  expect(await refusal(on.app.lock.turnOff(GATE))).toBe("notConfirmed");
  expect(await refusal(on.app.lock.changePassphrase("another passphrase", GATE))).toBe("notConfirmed");
  expect(stored()).toEqual(before);
});

test("turning it off leaves no gated item, and the next launch asks nothing", async () => {
  const { app, launch, device } = await createPhone();
  await app.lock.turnOff(GATE);
  expect(app.services.display.previewHidden).toBe(false);
  expect(device.items.has("vault.gated")).toBe(false);

  device.approves = false;
  expect(await (await launch()).secret()).toEqual(SECRET);
});

test("a changed passphrase replaces the old one, however a keyboard encodes it", async () => {
  const { app, launch } = await createPhone();
  await app.lock.changePassphrase("mañana at 12 sharp", GATE);

  const next = await launch();
  expect(await refusal(next.lock.unlock({ passphrase: PASSPHRASE }))).toBe("wrongPassphrase");
  await next.lock.unlock({ passphrase: "man\u0303ana at １２ sharp " });
  expect(await next.secret()).toEqual(SECRET);
});

test("after a new fingerprint, only the passphrase opens it, and lets biometrics in again", async () => {
  const { launch, device } = await createPhone();
  device.enrolment++;
  const app = await launch();

  expect(await refusal(app.lock.unlock(GATE))).toBe("changed");
  expect(await refusal(app.lock.unlock({ passphrase: "" }))).toBe("wrongPassphrase");
  expect(await refusal(app.lock.renewBiometrics(GATE))).toBe("notConfirmed");
  expect(await refusal(app.lock.continueWithoutKey(GATE))).toBe("notConfirmed");
  expect(await refusal(app.lock.turnOn("another passphrase", GATE))).toBe("notConfirmed");
  await expectShut(app, device);

  await app.lock.unlock({ passphrase: PASSPHRASE });
  await app.lock.renewBiometrics(GATE);
  const next = await launch();
  await next.lock.unlock(GATE);
  expect(await next.secret()).toEqual(SECRET);
});

test("after the device lock is removed, the passphrase opens it and turns it off", async () => {
  const { launch, device } = await createPhone();
  Object.assign(device, { level: "notEnrolled", enrolment: 2 });
  const app = await launch();
  expect(await refusal(app.lock.unlock(GATE))).toBe("notEnrolled");
  await expectShut(app, device);

  await app.lock.unlock({ passphrase: PASSPHRASE });
  await app.lock.turnOff({ passphrase: PASSPHRASE });
  expect(await (await launch()).secret()).toEqual(SECRET);
});

test.each([
  ["settings that are not JSON", (entries) => entries.set("settings", '{"version":1,"da')],
  ["a setting of the wrong type", (entries) => entries.set("settings", '{"version":1,"data":{"appLock":"yes"}}')],
  ["a setting that says off", (entries) => entries.set("settings", '{"version":1,"data":{"appLock":false}}')],
  ["settings from a newer Whelk", (entries) => entries.set("settings", '{"version":9,"data":{}}')],
])("the lock outlasts %s", async (_, damage) => {
  const { launch, device, keyValue } = await createPhone();
  damage(keyValue.entries);
  const app = await launch();
  await expectShut(app, device);
  await app.lock.unlock(GATE);
  expect(await app.secret()).toEqual(SECRET);
});

test("a reinstall finds the lock still shut, and the same key behind it", async () => {
  const { launch, device, keyValue, credential } = await createPhone();
  keyValue.clear();
  const app = await launch();
  app.store.credentials.put(credential);
  await expectShut(app, device);
  await app.lock.unlock(GATE);
  expect(await app.secret()).toEqual(SECRET);
});

test("a restored backup stays shut until the user gives up its secrets, and keeps its hosts", async () => {
  const { launch, device, host } = await createPhone();
  device.items.clear();
  const app = await launch();
  expect(await refusal(app.lock.unlock(GATE))).toBe("changed");
  expect(await refusal(app.lock.unlock({ passphrase: PASSPHRASE }))).toBe("noPassphrase");
  device.approves = false;
  expect(await refusal(app.lock.continueWithoutKey(GATE))).toBe("notConfirmed");
  await expectShut(app, device);

  device.approves = true;
  await app.lock.continueWithoutKey(GATE);
  expect(app.phase()).toBe("off");
  expect(app.store.hosts.all()).toEqual([host]);
  await expect(app.secret()).rejects.toThrow("credentialUnavailable");
  expect(await app.keychain.readSecret(await app.keychain.addPassword("New", "again"))).toEqual({ password: "again" });
});

test("biometrics open a lock whose record is damaged, and a new passphrase mends it", async () => {
  const { launch, device } = await createPhone();
  await device.set("vault.record", '{"kind":"wra');
  const app = await launch();
  await expectShut(app, device);
  await app.lock.unlock(GATE);
  expect(app.lock.state.getState().recoverable).toBe(false);
  await app.lock.changePassphrase(PASSPHRASE, GATE);

  const next = await launch();
  await next.lock.unlock({ passphrase: PASSPHRASE });
  expect(await next.secret()).toEqual(SECRET);
});

test.each([
  [true, "sealed"],
  [false, "off"],
])("a secure store that fails for a while costs no secret (lock on: %s)", async (lockOn, phase) => {
  const { launch, device } = await createPhone({ lockOn });
  device.get = () => Promise.reject(new Error("User interaction is not allowed"));
  const app = await launch();
  expect(app.phase()).toBe(phase);
  await expect(app.secret()).rejects.toThrow("credentialUnavailable");
  await expect(app.keychain.addPassword("New", "another")).rejects.toThrow();

  delete device.get;
  await app.lock.unlock(GATE);
  expect(await app.secret()).toEqual(SECRET);
});

describe("the last resort", () => {
  test("leaves no session, record or secret", async () => {
    const { app, host, launch, device, keyValue } = await createPhone();
    app.sessions.open(host);
    await app.lock.eraseEverything();

    expect([...app.sessions.all(), ...device.items, ...keyValue.entries]).toEqual([]);
    expect((await launch()).phase()).toBe("off");
  });

  test("leaves no download or export", async () => {
    const { app } = await createPhone();
    const file = await app.services.files.reserve("export.json");
    await file.write("{}");
    await app.lock.eraseEverything();

    expect(existsSync(file.enginePath)).toBe(false);
  });

  test("removes a secret that an interrupted deletion left behind", async () => {
    const { app, device } = await createPhone();
    const spare = await app.keychain.addPassword("Spare", "secret");
    const refusing = vi.spyOn(device, "remove").mockRejectedValue(new Error("busy"));
    await app.keychain.remove(spare);
    refusing.mockRestore();
    expect(device.items.has(spare.secretRef)).toBe(true);
    await app.lock.eraseEverything();

    expect([...device.items]).toEqual([]);
  });

  test("keeps the lock on if a file cannot be deleted", async () => {
    const { app, launch } = await createPhone();
    vi.spyOn(app.services.files, "erase").mockRejectedValue(new Error("busy"));

    await expect(app.lock.eraseEverything()).rejects.toThrow("busy");
    expect((await launch()).phase()).toBe("sealed");
  });

  test("never opens what is still in memory", async () => {
    const app = await (await createPhone()).launch();
    await app.lock.eraseEverything();
    expect(await refusal(app.lock.unlock(GATE))).toBe("changed");
    expect(await refusal(app.lock.continueWithoutKey(GATE))).toBe("notConfirmed");
    expect(app.phase()).toBe("sealed");
  });
});
