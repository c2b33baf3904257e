import path from "node:path";

/** The checkout. */
export const ROOT = path.resolve(__dirname, "../..");

/** Git-ignored output, which is always safe to delete. */
export const BUILD_DIR = path.join(ROOT, ".build");

/** What the About page lists. */
export const LICENCES_FILE = path.join(ROOT, "src/generated/licences.json");
