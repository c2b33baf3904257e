import { expect, test } from "../support";

test("4. Unknown host key", async ({ app, page, practice }) => {
  await app.open();
  await app.addHost();
  await app.hostRow().click();

  const prompt = page.getByRole("dialog");
  await expect(prompt).toContainText("ssh-ed25519");
  await expect(prompt).toContainText(practice.fingerprint);
  await app.button("Trust and connect").click();

  await expect(page.getByRole("tab", { name: "Practice, Connected" })).toBeVisible();
  expect((await app.stored()).store.knownHosts.all()).toMatchObject([
    { host: practice.host, port: practice.port, algo: "ssh-ed25519", fingerprintSha256: practice.fingerprint },
  ]);
});

test("5. Changed host key", async ({ app, page, practice }) => {
  const old = `SHA256:${"o".repeat(43)}`;
  await app.open({ hosts: [{}], knownHosts: [{ fingerprintSha256: old }] });
  await app.hostRow().click();

  const prompt = page.getByRole("dialog");
  await expect(prompt.getByRole("heading", { name: "Host key changed" })).toHaveCSS("color", "rgb(200, 30, 30)");
  await expect(prompt).toContainText(old);
  await expect(prompt).toContainText(practice.fingerprint);
  await app.button("Abort").click();
  await expect(page.getByText("Nothing was sent to it")).toBeVisible();

  await app.button("Reconnect").click();
  await expect(app.button("Replace")).toBeVisible();
  expect(practice.eventsOf("auth")).toEqual([]);
  await app.button("Replace").click();

  await expect(page.getByRole("tab", { name: "Practice, Connected" })).toBeVisible();
  await expect.poll(() => practice.eventsOf("auth")).not.toEqual([]);
  expect((await app.stored()).store.knownHosts.all()).toMatchObject([{ fingerprintSha256: practice.fingerprint }]);
});
