import { readFile } from "node:fs/promises";
import path from "node:path";
import { ROOT } from "../../scripts/lib/paths";
import { expect, test } from "./support";

const route = "/settings/exchange";

async function choose(page, name, text) {
  const button = page.getByRole("button", { name: "Choose files or a zip" });
  const [picker] = await Promise.all([page.waitForEvent("filechooser"), button.click()]);
  await picker.setFiles({ name, mimeType: "text/plain", buffer: Buffer.from(text) });
}

test("an export restores a fresh install, whose host then asks for its password", async ({ app, page, practice }) => {
  await app.open({ route, hosts: [{}], snippets: [{ body: "uptime" }], tunnels: [{ bindPort: 8080, destPort: 80 }] });
  const before = (await app.stored()).store;
  await app.button("Export file").click();
  const [download] = await Promise.all([page.waitForEvent("download"), app.button("Save to device").click()]);
  const text = await readFile(await download.path(), "utf8");
  expect(JSON.parse(text).appVersion).toMatch(/^\d+\.\d+\.\d+/);

  await page.evaluate(() => localStorage.clear());
  await page.reload();
  await expect(app.button("Export file")).toBeDisabled();
  await choose(page, download.suggestedFilename(), text);
  await app.button("Import").click();
  await expect(page.getByText("Imported 1 host, 1 snippet, 1 tunnel")).toBeVisible();
  const after = (await app.stored()).store;
  expect(after.hosts.all()).toEqual(before.hosts.all().map(({ credentialId, ...host }) => host));
  expect([after.snippets.all(), after.tunnels.all()]).toEqual([before.snippets.all(), before.tunnels.all()]);

  await page.getByRole("link", { name: "Go to Hosts" }).click();
  await app.hostRow().click();
  await app.button("Trust and connect").click();
  const password = page.getByRole("textbox", { name: "Password" });
  await password.fill(practice.password);
  await password.press("Enter");
  await expect(page.getByRole("tab", { name: "Practice, Connected" })).toBeVisible();
});

test("a fault is named, and the preview shows what would run before anything is stored", async ({ app, page }) => {
  const sample = await readFile(path.join(ROOT, "test/formats/export-1.json"), "utf8");
  await app.open({ route });
  await choose(page, "bad.json", sample.replace("2222", "70000"));
  await expect(page.getByText("Host 2 (Büro 数据库), field “port”: Enter a port from 1 to 65535")).toBeVisible();

  await choose(page, "whelk.json", sample);
  await expect(page.getByText("uptime df -h").first()).toBeInViewport();
  await expect(page.getByText("5432 → localhost:5432")).toBeInViewport();
  await app.button("Back").click();
  await expect(page.getByText("Nothing to export yet")).toBeVisible();
});

test("an OpenSSH config asks about a missing Include and for a username, and adds nothing twice", async ({
  app,
  page,
}) => {
  const config = "Include conf.d/*\nHost web\n  HostName %h.example.com\n  ProxyJump ops@gate.example.com\n";
  const review = async () => {
    await choose(page, "config", config);
    await expect(page.getByText("1 host is left out.")).toBeVisible();
    await app.button("Continue without it").click();
    await page.getByRole("textbox", { name: "Username" }).fill("ada");
    await app.button("Continue").click();
    await expect(page.getByText("Read as if there were no such file.")).toBeVisible();
  };
  await app.open({ route });
  await review();
  await expect(page.getByText("ada@web.example.com:22")).toBeVisible();
  await app.button("Import").click();
  await expect(page.getByText("Imported 2 hosts")).toBeVisible();

  await review();
  await expect(page.getByText("Skipped as duplicates: 2 hosts")).toBeVisible();
  await app.button("Close").click();

  await choose(page, "fleet", Array.from({ length: 10_000 }, (_, n) => `Host node-${n}\n User root\n`).join(""));
  await expect(page.getByText("Adds 10,000 hosts")).toBeVisible();
  await expect(page.getByText("root@node-0:22")).toBeVisible();
  expect(await page.getByText(/^root@node-/).count()).toBeLessThan(100);
});
