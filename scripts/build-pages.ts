// Bundles each src/webviews/<name>/main.ts into src/webviews/generated/<name>.ts, which exports one HTML string.
// A policy.json beside main.ts replaces directives of the Content Security Policy, and null removes one.
import { createHash } from "node:crypto";
import { existsSync } from "node:fs";
import { readdir } from "node:fs/promises";
import path from "node:path";
import { build } from "esbuild";
import { readIfPresent, writeIfChanged } from "./lib/files";
import { main } from "./lib/main";
import { ROOT } from "./lib/paths";

const PAGES = path.join(ROOT, "src/webviews");
const GENERATED = path.join(PAGES, "generated");
// The oldest iOS that Expo supports, and the last web view that Android 7 was given.
const TARGETS = ["safari16.4", "chrome119"];

async function policyFor(name: string, script: string): Promise<string> {
  const changes = JSON.parse((await readIfPresent(path.join(PAGES, name, "policy.json"))) ?? "{}") as object;
  const directives: Record<string, string | null> = {
    "default-src": "'none'",
    "script-src": `'sha256-${createHash("sha256").update(script).digest("base64")}'`,
    "style-src": "'unsafe-inline'",
    "font-src": "data:",
    "base-uri": "'none'",
    "form-action": "'none'",
    ...changes,
  };
  return Object.entries(directives)
    .flatMap(([directive, sources]) => (sources === null ? [] : `${directive} ${sources}`))
    .join("; ");
}

async function render(name: string): Promise<string> {
  const { outputFiles } = await build({
    entryPoints: [path.join(PAGES, name, "main.ts")],
    outdir: GENERATED,
    write: false,
    bundle: true,
    minify: true,
    target: TARGETS,
    loader: { ".woff2": "dataurl" },
  });
  const output = (extension: string) => outputFiles.find((file) => file.path.endsWith(extension))?.text ?? "";
  const script = output(".js");
  return [
    `<!doctype html><html><head><meta charset="utf-8">`,
    `<meta http-equiv="Content-Security-Policy" content="${await policyFor(name, script)}">`,
    `<meta name="viewport" content="width=device-width, initial-scale=1, maximum-scale=1, user-scalable=no">`,
    `<style>${output(".css")}</style></head><body><script>${script}</script></body></html>`,
  ].join("");
}

async function buildPage(name: string): Promise<void> {
  const file = path.join(GENERATED, `${name}.ts`);
  const source = `export const html: string = ${JSON.stringify(await render(name))};\n`;
  await writeIfChanged(file, source);
}

main(async () => {
  const names = (await readdir(PAGES)).filter((name) => existsSync(path.join(PAGES, name, "main.ts")));
  await Promise.all(names.map(buildPage));
});
