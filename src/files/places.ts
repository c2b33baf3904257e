import type { RemotePath } from "~/ssh/sftp";
import { ifStorable, type Store } from "~/store";
import type { HostFolders } from "~/store/host-folders";
import { sortByText } from "~/utils/sort";

const MOST_RECENT = 8;

/** This class keeps one host's start folder, bookmarks and recent folders. */
export class Places {
  constructor(
    private readonly store: Pick<Store, "hosts" | "hostFolders">,
    readonly hostId: string,
  ) {}

  get folders(): HostFolders {
    return this.store.hostFolders.get(this.hostId) ?? { id: this.hostId, bookmarks: [], recent: [] };
  }

  setStart(start: RemotePath | undefined): void {
    this.save({ start });
  }

  setBookmarked(folder: RemotePath, isBookmarked: boolean): void {
    const others = this.folders.bookmarks.filter((other) => other !== folder);
    this.save({ bookmarks: isBookmarked ? sortByText([...others, folder], (path) => path) : others });
  }

  noteVisit(folder: RemotePath): void {
    const { recent } = this.folders;
    if (recent[0] !== folder)
      ifStorable(() => this.save({ recent: [...new Set([folder, ...recent])].slice(0, MOST_RECENT) }));
  }

  clearRecent(): void {
    this.save({ recent: [] });
  }

  private save(changes: Partial<HostFolders>): void {
    if (this.store.hosts.get(this.hostId)) this.store.hostFolders.put({ ...this.folders, ...changes });
  }
}
