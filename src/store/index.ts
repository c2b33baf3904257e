import { hasCode } from "~/errors/app-error";
import type { DeviceStorage } from "~/services/storage";
import { JournaledStorage } from "./journal";
import { type Migration, migrations } from "./migrations";
import { registry } from "./registry";

type Parts = { readonly [Name in keyof typeof registry]: ReturnType<(typeof registry)[Name]> };

/** The store has one member for each line of the registry. */
export interface Store extends Parts {
  /** Stores every change that `change` makes, or none. */
  transaction(change: () => void): void;
  /** Counts the records and settings that are kept but cannot be read. */
  countUnreadable(): number;
  /** Removes every key. Later writes fail as on a full device, so that nothing in memory can be stored again. */
  erase(): void;
}

export function openStore(keyValue: DeviceStorage, steps: readonly Migration[] = migrations): Store {
  const storage = new JournaledStorage(keyValue);
  const stepsOf = (name: string): Migration[] => steps.filter((step) => step.name === name);
  const opened = Object.entries(registry).map(([name, open]) => [name, open(storage, name, stepsOf(name))] as const);
  const inMemory = opened.map(([, part]) => part).filter((part) => "reload" in part);

  return {
    ...(Object.fromEntries(opened) as Parts),
    transaction(change) {
      try {
        storage.transaction(change);
      } catch (error) {
        for (const part of inMemory) part.reload();
        throw error;
      }
    },
    erase: () => storage.erase(),
    countUnreadable: () => inMemory.reduce((count, part) => count + part.unreadableCount, 0),
  };
}

/** Makes a change that the app can do without. It returns false if a full device or a newer format prevents it. */
export function ifStorable(change: () => void): boolean {
  try {
    change();
    return true;
  } catch (error) {
    if (!hasCode(error, "localDiskFull", "newerFormat")) throw error;
    return false;
  }
}
