import { describe, expect, test } from "vitest";
import { createPhone, GATE, PASSPHRASE, SECRET } from "../../test/fakes/locked-phone";

const NEXT_PASSPHRASE = "another passphrase";

const changes = [
  ["turning it on", false, (lock) => lock.turnOn(PASSPHRASE, GATE), ["off", "sealed"]],
  ["turning it off", true, (lock) => lock.turnOff(GATE), ["off", "sealed"]],
  ["changing the passphrase", true, (lock) => lock.changePassphrase(NEXT_PASSPHRASE, GATE), ["sealed"]],
  ["renewing biometrics", true, (lock) => lock.renewBiometrics(GATE), ["sealed"]],
];

function fail() {
  throw new Error("Interrupted");
}

/** What becomes of a storage call, given how many calls it comes after the unlucky one. */
const mishaps = {
  "the app is killed": (after, call) => (after >= 0 ? fail() : call()),
  "one call fails": (after, call) => (after === 0 ? fail() : call()),
  "one call takes effect but reports a failure": (after, call) => (after === 0 ? fail(call()) : call()),
  "one secure write is lost unreported": (after, call, name) =>
    after === 0 && name === "secrets.set" ? undefined : call(),
};

/** Yields a phone for each storage call that `change` makes, with `mishap` striking there, and last an undisturbed one. */
async function* interrupted(lockOn, change, mishap) {
  for (let step = 0, struck = true; struck; step++) {
    const phone = await createPhone({ lockOn });
    let after = -Infinity;
    const secrets = {};
    const keyValue = { keys: phone.keyValue.keys };
    for (const name of ["get", "set", "remove", "clear"]) {
      secrets[name] = async (...args) => mishap(after++, () => phone.device[name](...args), `secrets.${name}`);
      keyValue[name] = (...args) => mishap(after++, () => phone.keyValue[name](...args));
    }
    const { lock } = await phone.launch({ secrets, keyValue });
    await lock.unlock(GATE);

    after = -step;
    const succeeded = await change(lock).then(
      () => true,
      () => false,
    );
    struck = after > 0;
    yield { ...phone, succeeded, shownOff: lock.state.getState().phase === "off" };
  }
}

describe.each(Object.entries(mishaps))("%s", (_, mishap) => {
  test.each(changes)("at each step of %s: no secret is lost", async (_, lockOn, change, outcomes) => {
    const seen = new Set();
    for await (const { launch, succeeded, shownOff } of interrupted(lockOn, change, mishap)) {
      const app = await launch();
      seen.add(app.phase());
      if (succeeded) expect(app.phase() === "off").toBe(shownOff);
      expect(app.store.settings.get().appLock).toBe(app.phase() === "sealed");

      if (app.phase() === "sealed") {
        await expect(app.secret()).rejects.toThrow();
        await app.lock.unlock({ passphrase: PASSPHRASE }).catch(() => app.lock.unlock({ passphrase: NEXT_PASSPHRASE }));
      }
      expect(await app.secret()).toEqual(SECRET);
    }
    expect(seen).toEqual(new Set(outcomes));
  });
});

test("an erase that is cut short never leaves records behind an open lock", async () => {
  const seen = new Set();
  for await (const { launch } of interrupted(true, (lock) => lock.eraseEverything(), mishaps["the app is killed"])) {
    const app = await launch();
    seen.add(`${app.phase()} with ${app.store.hosts.all().length}`);
  }
  expect([...seen]).toEqual(["sealed with 1", "sealed with 0", "off with 0"]);
});
