import { displayPath, joinPath, toRemotePath } from "~/ssh/remote-path";
import type { RemoteEntry, RemotePath, Sftp } from "~/ssh/sftp";
import { compareText, naturalKey } from "~/utils/sort";

export interface ListedEntry extends RemoteEntry {
  /** This leads through no symlink, so that it still means this entry if a symlink above it is pointed elsewhere. */
  path: RemotePath;
  /** This is the name as people see it. */
  label: string;
  sortKey: string;
}

export interface Listing {
  realPath: RemotePath;
  /** Folders come first, and each kind is in `order`. */
  entries: readonly ListedEntry[];
  order: SortOrder;
  complete: boolean;
}

type Compare = (a: ListedEntry, b: ListedEntry) => number;

const byName: Compare = (a, b) => compareText(a.sortKey, b.sortKey) || compareText(a.name, b.name);
/** The size of a folder or a link says nothing of what it holds. */
const sizeOf = ({ kind, size }: ListedEntry) => (kind === "file" ? size : 0);

const ORDERS = {
  name: byName,
  nameReversed: (a, b) => byName(b, a),
  newest: (a, b) => b.modifiedAt - a.modifiedAt,
  oldest: (a, b) => a.modifiedAt - b.modifiedAt,
  largest: (a, b) => sizeOf(b) - sizeOf(a),
  smallest: (a, b) => sizeOf(a) - sizeOf(b),
} satisfies Record<string, Compare>;

export type SortOrder = keyof typeof ORDERS;

export const sortOrders = Object.keys(ORDERS) as SortOrder[];

function comparing(order: SortOrder): Compare {
  const compare = ORDERS[order];
  return (a, b) => Number(b.kind === "directory") - Number(a.kind === "directory") || compare(a, b) || byName(a, b);
}

export function inOrder(listing: Listing, order: SortOrder): Listing {
  return listing.order === order
    ? listing
    : { ...listing, order, entries: [...listing.entries].sort(comparing(order)) };
}

/** Sorts only the arrivals, and finds the place of each by bisection. */
function withArrivals(listing: Listing, arrivals: readonly RemoteEntry[]): Listing {
  const compare = comparing(listing.order);
  const known = listing.entries;
  const entries: ListedEntry[] = [];
  let copied = 0;

  for (const entry of arrivals.map((arrival) => describe(listing.realPath, arrival)).sort(compare)) {
    let place = copied;
    for (let end = known.length; place < end;) {
      const middle = (place + end) >>> 1;
      if (compare(known[middle]!, entry) < 0) place = middle + 1;
      else end = middle;
    }
    while (copied < place) entries.push(known[copied++]!);
    entries.push(entry);
  }
  return { ...listing, entries: entries.concat(known.slice(copied)) };
}

function describe(folder: RemotePath, entry: RemoteEntry): ListedEntry {
  const label = displayPath(entry.name);
  return Object.assign(entry, { path: joinPath(folder, entry.name), label, sortKey: naturalKey(label) });
}

interface ReadOptions {
  /** This is asked as entries arrive, since the user may change it meanwhile. */
  order: () => SortOrder;
  onPartial?: (listing: Listing) => void;
  signal?: AbortSignal;
}

export async function readFolder(
  sftp: Sftp,
  folder: RemotePath,
  { order, onPartial, signal }: ReadOptions,
): Promise<Listing> {
  const early: RemoteEntry[][] = [];
  let take = (arrivals: RemoteEntry[]): unknown => early.push(arrivals);
  // Both requests share a round trip.
  const listed = sftp.list(folder, (arrivals) => take(arrivals), signal);
  listed.catch(() => {});
  let listing: Listing = { realPath: await sftp.realPath(folder), entries: [], order: order(), complete: false };

  take = (arrivals) => {
    listing = withArrivals(inOrder(listing, order()), arrivals);
    if (!signal?.aborted) onPartial?.(listing);
  };
  take(early.flat());
  await listed;
  return { ...listing, complete: true };
}

/** Gives all of a folder's entries, in the server's order. */
export async function listEntries(sftp: Sftp, folder: RemotePath, signal?: AbortSignal): Promise<RemoteEntry[]> {
  const pages: RemoteEntry[][] = [];
  await sftp.list(folder, (page) => pages.push(page), signal);
  return pages.flat();
}

/** Gives `user:group`, by number where the server tells no names. */
export function ownerText({ owner, uid, gid }: RemoteEntry): string {
  return owner ? displayPath(toRemotePath(owner)) : `${uid}:${gid}`;
}
