// Gathers the licences of the fonts, Go modules and npm packages that ship in the app, for the About page.
import { readdirSync } from "node:fs";
import path from "node:path";
import { writeIfChanged } from "./lib/files";
import { main } from "./lib/main";
import { ENGINE_DIR, LICENCES_FILE, ROOT } from "./lib/paths";
import { findGo } from "./lib/programs";
import { capture } from "./lib/run";
import { npmPackages } from "./licences/npm";
import { noticesIn, readNotice, type Work } from "./licences/work";

const FONTS = path.join(ROOT, "assets/fonts");
const FONT_NOTICE = "-LICENSE.txt";

function fonts(): Work[] {
  return readdirSync(FONTS, { recursive: true, encoding: "utf8" })
    .filter((file) => file.endsWith(FONT_NOTICE))
    .map((file) => ({
      name: path.basename(file, FONT_NOTICE),
      version: "",
      licence: "",
      text: readNotice(path.join(FONTS, file)),
    }));
}

/** What the engine links, with Go's own library and gomobile's bridge. */
async function goModules(): Promise<Work[]> {
  const go = async (...args: string[]) => (await capture(findGo(), args, { cwd: ENGINE_DIR })).trim();
  const format = "{{with .Module}}{{if not .Main}}{{.Path}}\t{{.Version}}\t{{.Dir}}{{end}}{{end}}";
  const lines = await go("list", "-deps", "-f", format, ".", "golang.org/x/mobile/bind/seq");
  const modules = [...new Set(lines.split("\n"))].sort().map((line) => {
    const [name = "", version = "", folder = ""] = line.split("\t");
    return { name, version, licence: "", text: noticesIn(folder) };
  });
  // Packagers move Go's licence out of GOROOT. The golang.org/x modules carry the same one.
  const text = modules.find(({ name }) => name.startsWith("golang.org/x/"))?.text ?? "";
  return [{ name: "Go", version: await go("env", "GOVERSION"), licence: "", text }, ...modules];
}

main(async () => {
  const all = [...fonts(), ...(await goModules()), ...npmPackages()];
  const texts = [...new Set(all.map(({ text }) => text))];
  const works = all.map((work) => ({ ...work, text: texts.indexOf(work.text) }));
  await writeIfChanged(LICENCES_FILE, JSON.stringify({ own: noticesIn(ROOT), works, texts }));
});
