import path from "node:path";

/** The checkout. */
export const ROOT = path.resolve(__dirname, "../..");

/** Git-ignored output, which is always safe to delete. */
export const BUILD_DIR = path.join(ROOT, ".build");

/** The Go module that ships in the app. */
export const ENGINE_DIR = path.join(ROOT, "modules/ssh-engine/go");

/** The Go module of the engine host and the practice server. */
export const DEV_GO_DIR = path.join(ROOT, "dev/go");

/** What the About page lists. */
export const LICENCES_FILE = path.join(ROOT, "src/generated/licences.json");
