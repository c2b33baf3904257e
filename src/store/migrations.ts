import { z } from "zod";

/** One step of a stored key from one version to the next. */
export interface Migration {
  /** The key's name in `registry.ts`. */
  name: string;
  /** The version that this step produces. Every key starts at 1. */
  toVersion: number;
  /** Converts one record of a collection, or the whole value of any other key. It must not change its argument. */
  upgrade(old: unknown): unknown;
}

/**
 * Every migration, oldest first. A key's current version is the last `toVersion` listed for it. A released entry never
 * changes, and each new one needs a sample in `test/formats/`. A new optional field needs no migration.
 */
export const migrations: readonly Migration[] = [
  {
    name: "stagingFolders",
    toVersion: 2,
    upgrade(old) {
      const record = z.looseObject({ folder: z.string() }).parse(old);
      return { ...record, temporary: `${record.folder}/new`, backup: `${record.folder}/old` };
    },
  },
];
