import { createHmac, generateKeyPairSync, randomBytes } from "node:crypto";
import { mkdir, readdir, readFile, writeFile } from "node:fs/promises";
import path from "node:path";
import ssh2 from "ssh2";
import { expect, test } from "./support";

/** A phone's folder picker takes three taps: the folder, Use this folder, and Allow. */
const PICKER_TAPS = 3;

function publicKeyOf(privateKey, passphrase?) {
  const key = ssh2.utils.parseKey(privateKey, passphrase);
  return `${key.type} ${key.getPublicSSH().toString("base64")}`;
}

function newKey(passphrase?) {
  const { privateKey } = generateKeyPairSync("ec", { namedCurve: "P-256" });
  return privateKey.export({ format: "pem", type: "sec1", ...(passphrase && { cipher: "aes-128-cbc", passphrase }) });
}

async function writeLaptopFolder(practice) {
  const [hostKeyFile] = await readdir(practice.keyFolder);
  const hostKey = publicKeyOf(await readFile(path.join(practice.keyFolder, hostKeyFile)));
  const salt = randomBytes(20);
  const hash = createHmac("sha1", salt).update(`[${practice.host}]:${practice.port}`).digest("base64");
  const names = (prefix) => Array.from({ length: 12 }, (_, index) => `${prefix}${index + 1}`).join(" ");
  const keys = { id_rsa: newKey(), id_ecdsa: newKey("open sesame"), work: newKey("open sesame") };
  const files = {
    ...keys,
    "id_ecdsa.pub": `${publicKeyOf(keys.id_ecdsa, "open sesame")} ${practice.username}@laptop\n`,
    config: `Include conf.d/*\nHost app ${names("web")}\nHost *\n HostName ${practice.host}\n Port ${practice.port}\n`,
    "conf.d/work": `Host ${names("db")}\n IdentityFile ~/.ssh/work\nHost db*\n ProxyJump web1\n`,
    known_hosts: `|1|${salt.toString("base64")}|${hash} ${hostKey}\n`,
  };
  for (const key of [keys.id_ecdsa, keys.work]) await practice.authorize(publicKeyOf(key, "open sesame"));

  const folder = path.join(practice.home, "laptop");
  await mkdir(path.join(folder, "conf.d"), { recursive: true });
  for (const [name, text] of Object.entries(files)) await writeFile(path.join(folder, name), text);
  return folder;
}

test("a laptop's 25 hosts go in within eight taps, and connect with one", async ({ app, page, practice }) => {
  const folder = await writeLaptopFolder(practice);
  await page.addInitScript(() => addEventListener("pointerdown", () => (window.taps = (window.taps ?? 0) + 1), true));
  await app.open();

  await app.button("Import from a computer").click();
  const [picker] = await Promise.all([page.waitForEvent("filechooser"), app.button("Choose a folder").click()]);
  await picker.setFiles(folder);
  const passphrase = page.getByRole("textbox", { name: "Passphrase" });
  await passphrase.fill("a slip");
  await passphrase.press("Enter");
  await expect(page.getByText("Wrong passphrase")).toBeVisible();
  await passphrase.fill("open sesame");
  await passphrase.press("Enter");
  await expect(page.getByRole("textbox", { name: "Username" })).toHaveValue(practice.username);
  await app.button("Continue").click();
  await expect(page.getByText("Adds 25 hosts, 3 keys, 1 host key")).toBeVisible();
  expect((await app.stored()).store.credentials.all()).toEqual([]);
  await app.button("Import").click();
  await page.getByRole("link", { name: "Go to Hosts" }).click();
  expect((await page.evaluate(() => window.taps)) + PICKER_TAPS).toBe(8);

  await app.connect("app");
  await page.goBack();
  await app.connect("db1");
});
