import { test } from "./support";

test("App lock", async ({ app, page, ui, scene }) => {
  const setDevice = (name, value) => page.evaluate((item) => localStorage.setItem(...item), [`device:${name}`, value]);
  let fingerPasses = true;
  page.on("dialog", (prompt) => (fingerPasses ? prompt.accept() : prompt.dismiss()));

  await app.open({ route: "/settings/app-lock" });
  await scene("off", ui.text("lock.help"));
  await setDevice("biometrics", "notEnrolled");
  await ui.press("lock.title");
  await scene("no-biometrics", ui.text("lock.stillOff"));
  await setDevice("biometrics", "strong");
  await ui.press("lock.title");
  await scene("passphrase", ui.text("lock.editor.why"));
  for (const name of ["passphrase", "repeat"]) await ui.field(`lock.editor.${name}`).fill("four quite unrelated words");
  await ui.press("lock.editor.turnOn");
  await scene("on", ui.control("lock.prompts.change"));

  fingerPasses = false;
  await page.reload();
  await scene("locked", ui.text("lock.errors.notConfirmed"));
  await ui.press("lock.recovery.use");
  await scene("recovery", ui.text("lock.recovery.help"));
  await setDevice("enrolment", "another finger");
  await ui.press("lock.recovery.biometrics");
  await scene("new-finger", ui.text("lock.recovery.changed"));
  await ui.press("lock.recovery.forgotten");
  await scene("erase", ui.heading("lock.erase.title"));
});

test("a restored backup", async ({ app, ui, scene }) => {
  await app.open({ settings: { appLock: true } });
  await scene("missing-key", ui.heading("lock.missing.title"));
});
