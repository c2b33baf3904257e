import { mkdir, writeFile } from "node:fs/promises";
import path from "node:path";
import { startShopServer } from "../../dev/processes/shop-servers";
import { sampleCredential, sampleShop } from "../../dev/sample/records";
import { filesOf } from "./files-driver";
import { expect, test } from "./support";

test("two taps find the sick host of the sample shop, and its Status leads to the cause and the cure", async ({
  app,
  page,
  practice,
}) => {
  const { password } = practice;
  const disk = path.join(path.dirname(practice.home), "disk");
  await mkdir(`${disk}/spool`, { recursive: true });
  await writeFile(`${disk}/spool/debug.log`, "retrying\n".repeat(100_000), { flush: true });
  const start = (health) => startShopServer(path.dirname(practice.home), health, password, disk);
  const [healthy, sick] = await Promise.all([start("healthy"), start("sick")]);
  page.once("close", () => void Promise.all([healthy.stop(), sick.stop()]));
  await app.open({
    async prepare({ store, keychain }) {
      const { hosts, knownHosts } = sampleShop({ healthy, sick });
      store.credentials.put(sampleCredential);
      await keychain.writeSecret(sampleCredential, { password });
      store.hosts.putAll(hosts);
      store.knownHosts.putAll(knownHosts);
    },
  });

  await app.button("Actions for Shop").click();
  await app.button("Overview").click();
  const fullDisks = page.getByRole("button", { name: "/disk is 98% full" });
  await expect(page.getByRole("button", { name: "Disk 44%" })).toHaveCount(5);
  await expect(fullDisks).toContainText(/shop-4.*1 failed service: shop-worker\.service/);

  await fullDisks.click();
  const service = page.getByRole("button", { name: /^shop-worker\.service.*Shop queue worker/ });
  await service.click();
  await page.getByRole("button", { name: "Show logs" }).click();
  await expect(page.getByText("No space left on device")).toBeVisible();
  await app.button("Back").click();
  await service.click();
  await app.button("Restart").click();
  await expect(page.getByText("systemctl restart shop-worker.service", { exact: true })).toBeVisible();
  await app.button("Restart").last().click();
  await expect(page.getByText(/^Done: systemctl/)).toBeVisible();
  await expect(service).toBeHidden();

  await page.getByRole("button", { name: /\/disk 98%/ }).click();
  await page.getByRole("button", { name: /^spool/ }).click();
  await page.getByRole("button", { name: /^debug\.log/ }).click();
  await expect(filesOf(page).row("debug.log")).toBeVisible();

  await page.goBack();
  await expect(fullDisks).not.toContainText("failed service");
});

test("hosts with no group, as an import leaves them, have an overview within two taps", async ({ app, page }) => {
  await app.open({ hosts: [{ label: "web-1" }, { label: "web-2" }] });
  await app.button("Actions for All hosts").click();
  await app.button("Overview").click();
  await expect(page.getByRole("button", { name: /^web-\d.*Tap to answer/ })).toHaveCount(2);
});

test.describe("with an account that has no shell", () => {
  test.use({ practiceOptions: { shell: false } });

  test("the overview's row leads to Files", async ({ app, page }) => {
    await app.open({ hosts: [{ label: "nas" }, { label: "backup" }], knownHosts: [{}] });
    await app.button("Actions for All hosts").click();
    await app.button("Overview").click();
    await page.getByRole("button", { name: /^nas Status needs/ }).click();
    await expect(app.button("Folder menu")).toBeVisible();
  });
});
