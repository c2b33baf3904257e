import { z } from "zod";
import { Collection, type Identified, type Layout } from "./collection";
import { credentialSchema } from "./credentials";
import { fileCheckSchema } from "./file-checks";
import { groupSchema } from "./groups";
import { hostFoldersSchema } from "./host-folders";
import { hostSchema } from "./hosts";
import type { JournaledStorage } from "./journal";
import { hostKeyRuleSchema, knownHostSchema } from "./known-hosts";
import type { Migration } from "./migrations";
import { moshServerSchema } from "./mosh-servers";
import { pluginLogSchema, pluginSchema, pluginStorageSchema } from "./plugins";
import { SettingsStore } from "./settings";
import { snippetSchema } from "./snippets";
import { stagingRecordSchema } from "./staging-records";
import { StoredValue, StoredValues } from "./stored-value";
import { transferPlanSchema, transferRecordSchema } from "./transfers";
import { tunnelSchema } from "./tunnels";
import { workspaceSchema } from "./workspace";

/**
 * The registry names everything that Whelk stores, and each line becomes a member of `Store`. A new line needs a row in
 * `docs/data-formats.md` and a sample in `test/formats/`. The versions are in `migrations.ts`.
 */
export const registry = {
  hosts: collection(hostSchema),
  groups: collection(groupSchema),
  credentials: collection(credentialSchema),
  /**
   * These refs name secrets that belong to no credential: not yet, or no longer. The secure store cannot be listed, so
   * without them a secret that an interrupted change left there could never be deleted.
   */
  looseSecrets: value(z.array(z.string())),
  knownHosts: collection(knownHostSchema),
  hostKeyRules: collection(hostKeyRuleSchema),
  snippets: collection(snippetSchema),
  tunnels: collection(tunnelSchema),
  settings: settings(),
  workspace: value(workspaceSchema),
  plugins: collection(pluginSchema),
  pluginSource: valuePerId("plugin/<id>/source", z.string()),
  pluginStorage: valuePerId("plugin/<id>/storage", pluginStorageSchema),
  pluginLog: valuePerId("plugin/<id>/log", pluginLogSchema),
  /** Each draft is the unsaved text of one file, sealed with the vault key. */
  drafts: valuePerId("draft/<id>", z.string()),
  hostFolders: collection(hostFoldersSchema, "keyPerRecord"),
  fileChecks: collection(fileCheckSchema),
  moshServers: collection(moshServerSchema),
  stagingFolders: collection(stagingRecordSchema, "keyPerRecord"),
  transfers: collection(transferRecordSchema, "keyPerRecord"),
  transferPlans: valuePerId("transferPlan/<id>", transferPlanSchema),
};

type Opener<Part> = (storage: JournaledStorage, name: string, migrations: readonly Migration[]) => Part;

/** Declares records that have ids, are held in memory, and can be subscribed to. */
function collection<Item extends Identified>(
  schema: z.ZodType<Item>,
  layout: Layout = "oneKey",
): Opener<Collection<Item>> {
  return (storage, name, migrations) => new Collection(storage, name, { schema, migrations }, layout);
}

/** Declares one value that is read and written whole. */
function value<Data>(schema: z.ZodType<Data>): Opener<StoredValue<Data>> {
  return (storage, name, migrations) => new StoredValue(storage, name, { schema, migrations });
}

/** Declares values that are too large to hold in memory together. */
function valuePerId<Data>(pattern: `${string}<id>${string}`, schema: z.ZodType<Data>): Opener<StoredValues<Data>> {
  return (storage, _name, migrations) => new StoredValues(storage, pattern, { schema, migrations });
}

function settings(): Opener<SettingsStore> {
  return (storage, name, migrations) => new SettingsStore(storage, name, migrations);
}
