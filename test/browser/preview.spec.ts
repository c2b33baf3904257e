import { expect, test } from "./support";

test("the plain address is a fresh install", async ({ app, page }) => {
  await app.open();

  await expect(page.getByText("No hosts yet")).toBeVisible();
  const { store } = await app.stored();
  for (const records of [store.hosts, store.credentials, store.knownHosts, store.snippets, store.tunnels]) {
    expect(records.all()).toEqual([]);
  }
});

test("a sample host connects to the practice server", async ({ app, practice }) => {
  await app.openSample();
  await app.connect("web-01", { trust: true });

  const { store } = await app.stored();
  expect(store.knownHosts.all()).toMatchObject([{ port: practice.port, fingerprintSha256: practice.fingerprint }]);
});

test("loading the samples again adds nothing, and keeps the user's own records", async ({ app }) => {
  await app.open({ route: "/?sample", hosts: [{ label: "Mine", password: "my own" }] });
  await expect(app.hostRow("web-01")).toBeVisible();
  const first = await app.stored();

  await app.openSample();
  await expect(app.hostRow("Mine")).toBeVisible();

  const { store, keychain } = await app.stored();
  for (const name of ["hosts", "credentials", "snippets", "tunnels"]) {
    expect(store[name].all().length).toBeGreaterThan(1);
    expect(store[name].all()).toEqual(first.store[name].all());
  }
  expect(await keychain.readSecret(store.credentials.all()[0])).toEqual({ password: "my own" });
});
