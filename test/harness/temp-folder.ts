import { mkdtemp, realpath, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { run } from "../../scripts/lib/run";

/** Makes a private folder whose path has no symlink in it. */
export async function tempFolder() {
  const folder = await realpath(await mkdtemp(path.join(tmpdir(), "whelk-")));
  const removeAll = () => rm(folder, { recursive: true, force: true, maxRetries: 3 });
  return {
    path: folder,
    // A test may leave a read-only folder behind.
    remove: () => removeAll().catch(() => run("chmod", ["-R", "u+rwX", folder]).then(removeAll)),
  };
}
