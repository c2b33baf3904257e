import { randomUUID } from "node:crypto";
import { routeTo } from "~/addresses/route";
import { applyPlan, DEFAULT_CHOICES } from "~/exchange/plan";
import { readImport } from "~/exchange/read-import";
import { readPickedFiles } from "~/exchange/source-files";
import { createTestCore } from "./core";

function pickedFile([name, contents]) {
  const bytes = Buffer.from(contents);
  return { name, size: null, read: async (limit) => bytes.subarray(0, limit), release: async () => {} };
}

/** Reads `{ name: contents }` as files that were picked together. */
export const looseFiles = (files) => readPickedFiles(Object.entries(files).map(pickedFile));

/** Reads `{ path: contents }` as a picked folder. */
export const folderOf = (files) =>
  Object.entries(files).map(([path, contents]) => ({ path, bytes: Buffer.from(contents), isLoose: false }));

/**
 * Makes a fresh install that imports one file's text or bytes, or else `looseFiles` or a `folderOf`. Its user answers
 * with `username`, and with `passphrases` by the key's file name.
 */
export function createImporter({ username = "me", passphrases = {}, core = createTestCore() } = {}) {
  const { store, keychain } = core;
  const asked = [];
  const context = {
    store,
    keychain,
    newId: randomUUID,
    async askUsername(suggestion) {
      asked.push(suggestion ? `username (${suggestion})` : "username");
      return username ?? undefined;
    },
    async askPassphrase(name, open) {
      asked.push(name);
      if (passphrases[name]) await open(passphrases[name]);
    },
  };

  async function plan(contents, choices = {}) {
    const isOneFile = typeof contents === "string" || contents instanceof Uint8Array;
    const planner = await readImport(await (isOneFile ? looseFiles({ file: contents }) : contents), context);
    return planner({ ...DEFAULT_CHOICES, ...choices });
  }

  return {
    core,
    keyValue: core.services.keyValue,
    store,
    asked,
    plan,
    apply: (planned) => applyPlan(context, planned),
    async take(contents, choices = {}) {
      const planned = await plan(contents, choices);
      await applyPlan(context, planned);
      return planned;
    },
    host: (label) => store.hosts.all().find((host) => host.label === label),
    route: (host) => routeTo(host, (id) => store.hosts.get(id)),
  };
}
