import pLimit, { type LimitFunction } from "p-limit";
import type { HostConnection } from "~/connections/host-connection";
import type { Sftp } from "~/ssh/sftp";
import type { TransferRecord } from "~/store/transfers";

const MIB = 1024 * 1024;

/** Small files cost round trips and large ones cost bandwidth, so many of the first run at once and few of the second. */
export const LANES = [
  { mostBytes: MIB / 4, atOnce: 64, atOnceInFolder: 128 },
  { mostBytes: 32 * MIB, atOnce: 4, atOnceInFolder: 4 },
  { mostBytes: Infinity, atOnce: 2, atOnceInFolder: 2 },
];
const FOLDERS_AT_ONCE = 2;
/** The copies of one folder share this many places, so that a lane starts while the one before it runs out. */
export const PLACES_IN_FOLDER = 384;
const BYTES_PER_PLACE = 4096;

/** Gives the index into `LANES` for a file of this size. */
export function laneOf(size: number): number {
  return LANES.findIndex(({ mostBytes }) => size <= mostBytes);
}

export function isSmall(size: number | null): boolean {
  return size !== null && laneOf(size) === 0;
}

/** The smallest files run in greater numbers than their lane's, where the server cannot run out of handles for them. */
export function placesInFolder(size: number, { statesLimits }: Sftp): number {
  const places = PLACES_IN_FOLDER / LANES[laneOf(size)]!.atOnceInFolder;
  return statesLimits ? Math.min(Math.ceil(size / BYTES_PER_PLACE) || 1, places) : places;
}

/** Each connection has lanes of its own, so neither a huge file nor a dead connection holds up the rest. */
export class Lanes {
  private readonly byConnection = new WeakMap<HostConnection, { files: LimitFunction[]; folders: LimitFunction }>();

  for(connection: HostConnection, { isFolder, size }: TransferRecord): LimitFunction {
    const lanes = this.byConnection.get(connection) ?? {
      files: LANES.map(({ atOnce }) => pLimit(atOnce)),
      folders: pLimit(FOLDERS_AT_ONCE),
    };
    this.byConnection.set(connection, lanes);
    return isFolder ? lanes.folders : lanes.files[laneOf(size ?? MIB)]!;
  }
}
