import { mkdir, readFile, writeFile } from "node:fs/promises";
import { SUDO } from "../fakes/service-programs";
import { expect, test } from "./support";

test("a snippet runs on a group, the odd host comes first and is run again, and sudo asks once for all", async ({
  app,
  page,
  practice,
}) => {
  const sheet = page.getByRole("dialog");
  // The hosts are one server, so the first to get there plays the sick one.
  const body = "echo ran >>log\nif mkdir sick 2>/dev/null; then echo {{unit}} failed; exit 3; fi\necho {{unit}} active";
  const bin = `${practice.home}/stand-ins`;
  await mkdir(bin);
  await writeFile(`${bin}/sudo`, `#!/bin/sh${SUDO}`, { mode: 0o755 });
  await practice.restart({ env: { PATH: `${bin}:${process.env.PATH}` } });
  await app.open({
    hosts: ["web-1", "web-2", "web-3"].map((label) => ({ label, groupName: "Shop" })),
    knownHosts: [{}],
    snippets: [{ name: "Check", body, variables: [{ name: "unit", defaultValue: "" }] }],
  });
  await app.button("Actions for Shop").click();
  await app.button("Run a command").click();
  await app.button("Choose a snippet").click();
  await sheet.getByRole("button", { name: /^Check/ }).click();
  await sheet.getByRole("textbox", { name: "unit" }).fill("my app");
  await app.button("Insert").click();
  await expect(sheet).toContainText(/echo 'my app' active.*web-1.*web-2.*web-3/);
  await app.button("Run on 3 hosts").click();

  const statuses = page.getByRole("heading", { name: "Exit status" });
  await expect(page.getByText("2 of 3 succeeded")).toBeVisible();
  await expect(statuses).toHaveText(["Exit status 3", "Exit status 0"]);
  await expect(page.getByRole("group", { name: "Differs: my app failed" })).toBeVisible();

  await app.button("Share report").click();
  const [download] = await Promise.all([page.waitForEvent("download"), app.button("Save to device").click()]);
  expect(await readFile(await download.path(), "utf8")).toMatch(
    /== Exit status 3 · 1 host\n== web-\d .* s\nmy app failed\n\n== Exit status 0 · 2 hosts\n(== web.*\n){2}my app active\n$/,
  );

  await page.getByRole("button", { name: /^web-2, [\d.]+ s/ }).click();
  await sheet.getByRole("button", { name: "Open terminal" }).click();
  await expect(page.getByRole("tab", { name: "web-2, Connected" })).toBeVisible();
  await app.button("Back").click();
  await expect(statuses).toHaveCount(2);
  await app.button("Back").click();
  await app.button("Actions for Shop").click();
  await app.button("Run a command").click();
  await app.button("Last results").click();

  await app.button("Run again on failed (1)").click();
  await app.button("Run on 1 host").click();
  await expect(page.getByText("3 of 3 succeeded")).toBeVisible();
  expect(await readFile(`${practice.home}/log`, "utf8")).toBe("ran\n".repeat(4));

  await app.button("Change command").click();
  await sheet.getByRole("textbox", { name: "Command" }).fill("echo through sudo for $SUDO_USER");
  await sheet.getByRole("switch", { name: "As root" }).click();
  await app.button("Run on 3 hosts").click();
  await app.button("Enter sudo password").click();
  await expect(sheet).toContainText("web-1, web-2, web-3");
  await sheet.locator("input[type=password]").fill("secret");
  await app.button("Run on 3 hosts").click();
  await expect(page.getByText("3 of 3 succeeded")).toBeVisible();
  await expect(page.getByText("through sudo for demo")).toBeVisible();
});
