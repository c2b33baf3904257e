import { existsSync, readFileSync } from "node:fs";
import path from "node:path";
import { build } from "esbuild";
import { ROOT } from "../../scripts/lib/paths";
import { expect, test } from "./support";

declare const standIns;

// Loads the stand-ins as the global `standIns`, in the app's origin but without the app.
test.beforeEach(async ({ page }) => {
  const contents = ["biometrics", "device-files", "secrets"].map((name) => `export * from "./${name}";`).join("");
  const stdin = { contents, resolveDir: path.join(ROOT, "dev/stand-ins") };
  const { outputFiles } = await build({ stdin, bundle: true, write: false, globalName: "standIns" });
  await page.goto("/preview.json");
  await page.addScriptTag({ content: outputFiles[0].text });
});

test("files pass between the browser and the engine's scratch folder", async ({ page, preview }) => {
  const files = await page.evaluateHandle((address) => standIns.createDeviceFiles(address), preview.engine.address);

  const chosen = { name: "notes.txt", mimeType: "text/plain", buffer: Buffer.from("picked text") };
  page.on("filechooser", (chooser) => chooser.setFiles(chosen));
  await page.mouse.click(0, 0);
  const picked = await files.evaluateHandle(async (files) => (await files.pick())[0]);
  expect(await picked.evaluate(async (file) => new TextDecoder().decode(await file.read(6)))).toBe("picked");
  const copy = await files.evaluate(async (files, file) => files.reopen(await file.keep()).enginePath, picked);
  expect(readFileSync(copy, "utf8")).toBe("picked text");
  await picked.evaluate((file) => file.release());
  expect(existsSync(copy)).toBe(false);

  const [download] = await Promise.all([
    page.waitForEvent("download"),
    files.evaluate(async (files) => {
      const outgoing = await files.reserve("hosts #1.json");
      await outgoing.write("shared text");
      await outgoing.share();
      await outgoing.remove();
    }),
  ]);
  expect(download.suggestedFilename()).toBe("hosts #1.json");
  expect(readFileSync(await download.path(), "utf8")).toBe("shared text");
});

test("a gated secret needs the prompt, and is lost when the enrolment changes", async ({ page }) => {
  const answers = ["accept", "accept", "dismiss"];
  page.on("dialog", (dialog) => dialog[answers.shift()]());
  const readGated = () => page.evaluate(() => standIns.secrets.get("gated", { prompt: "Unlock" }));

  await page.evaluate(async () => {
    await standIns.secrets.set("plain", "one");
    await standIns.secrets.set("gated", "two", { prompt: "Lock" });
  });
  expect(await readGated()).toBe("two");
  await expect(readGated()).rejects.toThrow("cancelled");

  await page.evaluate(() => localStorage.setItem("device:enrolment", "another finger"));
  expect(await readGated()).toBeNull();
  expect(await page.evaluate(() => standIns.secrets.get("plain"))).toBe("one");
});
