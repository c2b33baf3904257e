import { createHash } from "node:crypto";
import { expect, test } from "../support";

test("3. Key generation", async ({ app, page, context }) => {
  await context.grantPermissions(["clipboard-read", "clipboard-write"]);
  await app.open();
  await app.button("Keychain").click();
  await app.button("Generate a key").click();
  await expect(page.getByRole("radio", { name: "Ed25519" })).toBeChecked();
  await app.button("Generate").click();

  await app.button("Copy").click();
  const clipboard = () => page.evaluate(() => navigator.clipboard.readText());
  await expect.poll(clipboard).toMatch(/^ssh-ed25519 AAAA\S+ Whelk key$/);
  const digest = createHash("sha256")
    .update((await clipboard()).split(" ")[1], "base64")
    .digest("base64");
  await app.button("Back").click();
  await expect(page.getByRole("link", { name: "Whelk key" })).toContainText(`SHA256:${digest.replace("=", "")}`);
});

test("10. Credential in use", async ({ app, page }) => {
  await app.open({
    route: "/keychain",
    hosts: ["web", "db"].map((label) => ({ label, password: null })),
    async prepare({ keychain, store }) {
      const { id } = await keychain.addPassword("Shared", "secret");
      for (const host of store.hosts.all()) store.hosts.update(host.id, { credentialId: id });
    },
  });
  await app.button("Actions for Shared").click();
  await app.button("Delete").click();

  const sheet = page.getByRole("dialog");
  await expect(sheet.getByRole("heading")).toHaveText("Credential in use");
  await expect(sheet.getByRole("link")).toContainText(["web", "db"]);
  expect((await app.stored()).store.credentials.all()).toHaveLength(1);
  await sheet.getByRole("link", { name: "db" }).click();
  await expect(page.getByRole("textbox", { name: "Label" })).toHaveValue("db");
});
