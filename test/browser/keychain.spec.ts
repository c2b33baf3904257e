import { generateKeyPairSync } from "node:crypto";
import { rename } from "node:fs/promises";
import { expect, test } from "./support";

const field = (page, name) => page.getByRole("textbox", { name, exact: true });
const link = (page, name) => page.getByRole("link", { name });
const expectConnected = (page) => expect(page.getByRole("tab", { name: "Practice, Connected" })).toBeVisible();

function newKey(passphrase) {
  const { privateKey } = generateKeyPairSync("ed25519");
  return privateKey.export({ format: "pem", type: "pkcs8", cipher: "aes-256-cbc", passphrase });
}

async function chooseFile(app, page, name, text) {
  const [chooser] = await Promise.all([page.waitForEvent("filechooser"), app.button("Choose file").click()]);
  await chooser.setFiles({ name, mimeType: "application/octet-stream", buffer: Buffer.from(text) });
}

test("a key is imported from the host editor, which keeps its draft, and is looked after", async ({ app, page }) => {
  await app.open({ hosts: [{ password: null }] });
  await app.button("Actions for Practice").click();
  await app.button("Edit").click();
  await field(page, "Label").fill("Draft");
  await app.button("Auth method: Password").click();
  await page.getByRole("radio", { name: "Key", exact: true }).click();
  await link(page, "Import a key").click();

  await field(page, "Private key").fill("ssh-ed25519 AAAAC3NzaC1lZDI1NTE5 me@laptop");
  await app.button("Import").click();
  await expect(page.getByRole("alert")).toContainText("This is a public key");
  await chooseFile(app, page, "work.ppk", "PuTTY-User-Key-File-1: ssh-rsa");
  await expect(page.getByText("puttygen KEY")).toBeVisible();
  await chooseFile(app, page, "work.pem", newKey("MARKER"));
  await field(page, "Passphrase").fill("slip");
  await app.button("Import").click();
  await expect(page.getByRole("alert")).toHaveText("Wrong passphrase");
  await field(page, "Passphrase").fill("MARKER");
  await app.button("Import").click();

  await expect(app.button("Credential: work.pem")).toBeVisible();
  for (const [from, to] of [
    ["Key + passphrase", "Password"],
    ["Password", "Key"],
  ]) {
    await app.button(`Auth method: ${from}`).click();
    await page.getByRole("radio", { name: to, exact: true }).click();
  }
  await expect(app.button("Credential: work.pem")).toBeVisible();
  await expect(page.getByText("Will be saved as “Key + passphrase”")).toBeVisible();
  await app.button("Save").click();
  await expect(app.hostRow("Draft")).toBeVisible();
  const [first] = (await app.stored()).store.credentials.all();

  await app.button("Keychain").click();
  await link(page, "work.pem").click();
  await page.getByRole("switch", { name: "Save passphrase" }).click();
  await field(page, "Passphrase").fill("MARKER");
  await app.button("Continue").click();
  await expect(page.getByRole("switch", { name: "Save passphrase" })).not.toBeChecked();
  await app.button("Rename").click();
  await field(page, "Name").fill("Work");
  await app.button("Save").click();
  await app.button("Replace key").click();
  await field(page, "Private key").fill(newKey("MARKER"));
  await field(page, "Passphrase").fill("MARKER");
  await app.button("Save").click();
  await page.getByRole("dialog").getByRole("button", { name: "Replace key" }).click();
  await expect(link(page, "Draft")).toBeVisible();

  const [replaced] = (await app.stored()).store.credentials.all();
  expect(replaced).toMatchObject({ id: first.id, name: "Work", passphraseSaved: false });
  expect(replaced.fingerprint).not.toBe(first.fingerprint);
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toMatch(/MARKER|PRIVATE KEY/);
});

test("a new key is installed over a password session, then signs in with a code", async ({ app, page, practice }) => {
  await app.open({ hosts: [{ password: null }], knownHosts: [{}] });
  await app.hostRow().click();
  await field(page, "Password").fill("slip");
  await app.button("Sign in").click();
  await expect(page.getByRole("alert")).toContainText("Authentication failed");
  await field(page, "Password").fill(practice.password);
  await page.getByRole("checkbox", { name: "Save this password" }).click();
  await app.button("Sign in").click();
  await expectConnected(page);

  await app.button("Session menu").click();
  await app.button("Install key on host").click();
  await app.button("Generate a key").click();
  await field(page, "Passphrase").fill("phrase");
  await page.getByRole("switch", { name: "Save passphrase" }).click();
  await app.button("Generate").click();
  await expect(page.getByRole("alert")).toHaveText("The passphrases differ");
  await field(page, "Repeat passphrase").fill("phrase");
  await app.button("Generate").click();
  await app.button("Install").click();
  await expect(app.button("Use this key")).toBeVisible();
  const authorizedKeys = `${practice.home}/.ssh/authorized_keys`;
  await rename(authorizedKeys, `${authorizedKeys}.unread`);
  await app.button("Use this key").click();
  await field(page, "Passphrase for Whelk key").fill("phrase");
  await app.button("Sign in").click();
  await expect(page.getByRole("alert")).toContainText("The server refused the key");
  expect((await app.stored()).store.hosts.all()).toMatchObject([{ authMethod: "password" }]);

  await rename(`${authorizedKeys}.unread`, authorizedKeys);
  await app.button("Retry").click();
  await field(page, "Passphrase for Whelk key").fill("phrase");
  await app.button("Sign in").click();
  await expect(page.getByText("Practice signs in with Whelk key.")).toBeVisible();
  await app.tool("Disconnect");
  await page.getByRole("dialog").getByRole("button", { name: "Disconnect" }).click();
  await expect(app.hostRow()).toBeVisible();

  const questions = [
    { text: "Device:", answer: "phone", echo: true },
    { text: "Verification code:", answer: "123456" },
  ];
  await practice.restart({
    auth: [["publickey"], ["keyboard-interactive"]],
    banner: "<b>Staff only</b>\n",
    rounds: [{ instruction: "Open your authenticator.", questions }],
  });
  await app.hostRow().click();
  await page.getByRole("dialog").getByText("<b>Staff only</b>").click();
  await field(page, "Passphrase for Whelk key").fill("phrase");
  await app.button("Sign in").click();
  await field(page, "Device:").click();
  for (const { text, answer } of questions) await field(page, text).fill(answer);
  await app.button("Sign in").click();
  await expectConnected(page);
});

test.describe("on a server that takes only keys", () => {
  test.use({ practiceOptions: { auth: [["publickey"]] } });

  test("the prompt for a key leads to a new one, which the host then uses", async ({ app, page, practice }) => {
    await app.open({ hosts: [{ password: null }], knownHosts: [{}] });
    await app.hostRow().click();
    await link(page, "Generate a key").hover();
    await link(page, "Generate a key").click();
    await app.button("Generate").click();

    await practice.authorize(await page.getByText(/^ssh-ed25519 /).textContent());
    await app.button("Back").click();
    await app.connect();
  });
});

test("a lost secret is entered again, and a forgotten host key is asked about", async ({ app, page, practice }) => {
  await app.open({
    route: "/settings/known-hosts",
    hosts: [{}],
    knownHosts: [{}, { host: "other.test" }],
    prepare: ({ services, store }) => services.secrets.remove(store.credentials.all()[0].secretRef),
  });
  const forget = page.getByRole("button", { name: /^Forget ./ });
  await expect(forget).toHaveCount(2);
  await page.getByRole("searchbox").fill("practice");
  await expect(forget).toHaveCount(1);
  await forget.click();
  await app.button("Forget").click();
  await expect(page.getByText("No matches")).toBeVisible();

  await app.button("Back").click();
  await app.hostRow().click();
  await expect(page.getByRole("heading", { name: "Credential unavailable" })).toBeVisible();
  expect(practice.eventsOf("connect")).toEqual([]);
  await app.button("Enter it again").click();
  await field(page, "Password").fill(practice.password);
  await app.button("Save").click();
  await app.button("Trust and connect").click();
  await expectConnected(page);
});
