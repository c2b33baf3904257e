import { expect, test } from "./support";
import { terminalOf } from "./terminal-driver";

test.use({ contextOptions: { reducedMotion: "no-preference" } });

const PASSPHRASE = "four quite unrelated words";

const field = (page, name) => page.getByRole("textbox", { name, exact: true });
const heading = (page, name) => page.getByRole("heading", { name, exact: true });
const lockSwitch = (page) => page.getByRole("switch", { name: "App lock" });
const setDevice = (page, name, value) =>
  page.evaluate((item) => localStorage.setItem(...item), [`device:${name}`, value]);

/** Answers the stand-in for the biometric prompt. */
function fingerOn(page) {
  const finger = { passes: true, prompts: 0 };
  page.on("dialog", (dialog) => {
    finger.prompts++;
    return finger.passes ? dialog.accept() : dialog.dismiss();
  });
  return finger;
}

async function choosePassphrase(page, passphrase) {
  await field(page, "New recovery passphrase").fill(passphrase);
  await field(page, "Repeat the passphrase").fill(passphrase);
}

/** From Hosts, and back to it. */
async function turnOn(app, page) {
  await app.button("Settings").click();
  await page.getByRole("link", { name: "App lock" }).click();
  await lockSwitch(page).click();
  await choosePassphrase(page, PASSPHRASE);
  await app.button("Turn on").click();
  await expect(lockSwitch(page)).toBeChecked();
  await app.button("Back").click();
  await app.button("Back").click();
}

function setVisibility(page, state, minutesLater = 0) {
  return page.evaluate(
    ([value, minutes]) => {
      const now = Date.now;
      Date.now = () => now() + minutes * 60_000;
      Object.defineProperty(document, "visibilityState", { value, configurable: true });
      document.dispatchEvent(new Event("visibilitychange"));
    },
    [state, minutesLater],
  );
}

async function stayAway(page, finger) {
  finger.passes = false;
  await setVisibility(page, "hidden");
  await expect(page.getByTestId("cover").last()).toBeVisible();
  await setVisibility(page, "visible", 5);
  await expect(page.getByRole("alert")).toContainText("Biometrics were not confirmed");
  finger.passes = true;
}

test("a link waits behind the lock, and the passphrase outlives a new fingerprint", async ({ app, page }) => {
  const finger = fingerOn(page);
  await app.open({ hosts: [{}], knownHosts: [{}] });
  await turnOn(app, page);

  finger.passes = false;
  for (const route of ["/no-such-page", "/_sitemap", "/settings/theme"]) {
    await page.goto(route);
    await expect(page.getByRole("alert")).toContainText("Biometrics were not confirmed");
    await expect(page.getByRole("heading", { includeHidden: true })).toHaveText(["Whelk is locked"]);
  }
  await expect(page.locator("html")).toHaveAttribute("data-preview-hidden");
  finger.passes = true;
  await app.button("Unlock").click();
  await expect(heading(page, "Theme")).toBeVisible();

  await setDevice(page, "enrolment", "another finger");
  await page.goto("/");
  await field(page, "Recovery passphrase").fill("not the passphrase");
  await app.button("Unlock").click();
  await expect(page.getByRole("alert")).toHaveText("That is not the recovery passphrase");
  await field(page, "Recovery passphrase").fill(PASSPHRASE);
  await app.button("Unlock").click();
  await app.connect();

  await page.goto("/settings/app-lock");
  await page.getByRole("link", { name: "Change recovery passphrase" }).click();
  await choosePassphrase(page, "a second passphrase");
  await app.button("Save").click();
  await expect(page.getByRole("status")).toContainText("Recovery passphrase changed");

  finger.passes = false;
  await lockSwitch(page).click();
  await field(page, "Current recovery passphrase").fill("a second passphrase");
  await app.button("Continue").click();
  await expect(lockSwitch(page)).not.toBeChecked();
  await setDevice(page, "biometrics", "weak");
  await lockSwitch(page).click();
  await expect(page.getByRole("alert")).toContainText("too weak");
});

test("a prompt, a session and a draft survive a later lock, out of reach", async ({ app, page, practice }) => {
  const finger = fingerOn(page);
  const terminal = terminalOf(page);
  await app.open({ hosts: [{}] });
  await turnOn(app, page);

  await app.hostRow().click();
  await expect(app.button("Trust and connect")).toBeVisible();
  await stayAway(page, finger);
  await expect(page.getByRole("button")).toHaveText(["Unlock", "Use recovery passphrase"]);
  await app.button("Unlock").click();
  await app.button("Trust and connect").click();
  await terminal.run("echo kept-$((1+1))");
  await terminal.expectText("kept-2");

  await stayAway(page, finger);
  for (const key of ["Tab", "Tab", "Tab", "Shift+Tab", "Shift+Tab", "Shift+Tab", "Shift+Tab", "Escape"]) {
    await page.keyboard.type("Z");
    await page.keyboard.press(key);
  }
  await app.button("Unlock").click();
  await terminal.run("echo after-$((1+2))");
  await terminal.expectText("after-3");
  expect(await terminal.text()).toMatch(/^[^Z]*kept-2[^Z]*$/);

  await stayAway(page, finger);
  const { prompts } = finger;
  const tab = (name) => page.getByRole("tab", { name, includeHidden: true }).last();
  await practice.shutDown();
  await expect(tab("Practice, Reconnecting")).toBeAttached();
  await practice.restart();
  await expect(tab("Practice, Connected")).toBeAttached();
  expect(finger.prompts).toBe(prompts);
  await app.button("Unlock").click();

  await app.button("Back").click();
  await app.button("New host").click();
  await field(page, "Label").fill("Half typed");
  await stayAway(page, finger);
  await page.keyboard.type("Z");
  await app.button("Unlock").click();
  await expect(field(page, "Label")).toHaveValue("Half typed");
});

test("text typed into a sheet survives a later lock, out of reach", async ({ app, page }) => {
  const finger = fingerOn(page);
  await app.open({ hosts: [{}] });
  await turnOn(app, page);
  await page.goto("/keychain");
  await app.button("Actions for Practice").click();
  await app.button("Rename").click();
  await field(page, "Name").fill("Half typed");

  await stayAway(page, finger);
  await expect(field(page, "Name")).toBeHidden();
  await page.keyboard.type("Z");
  await page.keyboard.press("Escape");
  await app.button("Unlock").click();
  await expect(field(page, "Name")).toHaveValue("Half typed");

  await field(page, "Name").press("Enter");
  await expect(app.button("Actions for Half typed")).toBeVisible();
});

test("with biometrics and the passphrase both lost, a confirmed erase starts afresh", async ({ app, page }) => {
  fingerOn(page);
  await app.open({ hosts: [{}] });
  await turnOn(app, page);
  await setDevice(page, "biometrics", "notEnrolled");
  await page.reload();

  await app.button("I have lost the passphrase").click();
  await expect(app.button("Erase everything")).toBeDisabled();
  await page.getByRole("checkbox", { name: "I understand" }).click();
  await app.button("Erase everything").click();

  await expect(heading(page, "No hosts yet")).toBeVisible();
  expect(await page.evaluate(() => Object.keys(localStorage))).toEqual(["device:biometrics"]);
});
