import { readFile, symlink, writeFile } from "node:fs/promises";
import path from "node:path";
import { ROOT } from "../../scripts/lib/paths";
import { tempFolder } from "../harness";

/** A PATH for a test server's commands, on which the only programs are `sh`, `env` and, if `installed`, a stand-in sudo. */
export async function makeSudoPath({ installed = true, password = "", allowed = "*" } = {}) {
  const folder = await tempFolder();
  const file = (name: string) => path.join(folder.path, name);
  await Promise.all([
    symlink("/bin/sh", file("sh")),
    symlink("/usr/bin/env", file("env")),
    installed && symlink(path.join(ROOT, "test/fakes/sudo.sh"), file("sudo")),
    writeFile(file("password"), `${password}\n`),
    writeFile(file("allowed"), `${allowed}\n`),
    writeFile(file("log"), ""),
  ]);
  return {
    ...folder,
    /** The arguments of each call so far. */
    calls: async () => (await readFile(file("log"), "utf8")).split("\n").filter(Boolean),
  };
}
