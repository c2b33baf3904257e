import { type QueryKey, useQuery, useQueryClient } from "@tanstack/react-query";
import { useCallback, useEffect, useEffectEvent, useMemo } from "react";
import { useStore } from "zustand";
import type { FileAccess } from "~/files/file-access";
import { type FileBrowser, HOME } from "~/files/file-browser";
import { inOrder, type ListedEntry, type Listing, readFolder } from "~/files/listing";
import { RelistingTimer } from "~/files/relisting-timer";
import type { RemotePath } from "~/ssh/sftp";

/** A folder that was just left shows at once on the way back. A large one is megabytes, so none is kept for long. */
const KEEP_MS = 2 * 60_000;

export interface FolderListing {
  /** Undefined until the server has named the home folder. */
  location: RemotePath | undefined;
  entries: readonly ListedEntry[];
  complete: boolean;
  loading: boolean;
  error: Error | null;
  refresh: () => Promise<unknown>;
  /** Keeps what has arrived. */
  stop: () => void;
}

export function filesKey({ connection, isRoot }: FileAccess, kind: "folder" | "link", ...path: RemotePath[]): QueryKey {
  return ["files", connection.id, isRoot, kind, ...path];
}

/** The browser's folder. The first time its entries show as they arrive; later the old ones stay until all have. */
export function useListing(browser: FileBrowser): FolderListing {
  const client = useQueryClient();
  const access = useStore(browser.state, (state) => state.access);
  const folder = useStore(browser.state, (state) => state.folder);
  const order = useStore(browser.state, (state) => state.order);
  const queryKey = useMemo(() => filesKey(access, "folder", folder), [access, folder]);

  const { data, error, isFetching, refetch } = useQuery({
    queryKey,
    gcTime: KEEP_MS,
    structuralSharing: false,
    queryFn: async ({ signal }) => {
      const show = (partial: Listing) => void client.setQueryData(queryKey, partial);
      const onPartial = client.getQueryData<Listing>(queryKey)?.complete ? undefined : show;
      return readFolder(await access.sftp(), folder, {
        order: () => browser.state.getState().order,
        onPartial,
        signal,
      });
    },
  });

  const refresh = useCallback(async () => {
    // A reading that is under way may have missed the change. All who wait for it share the next one.
    if (client.isFetching({ queryKey })) await refetch({ cancelRefetch: false });
    void client.invalidateQueries({ queryKey: filesKey(access, "link") });
    return refetch({ cancelRefetch: false });
  }, [client, queryKey, access, refetch]);
  const isShown = useEffectEvent((changed: RemotePath) => changed === folder || changed === data?.realPath);
  const onChange = useEffectEvent(() => void refresh());
  const countEntries = useEffectEvent(() => data?.entries.length ?? 0);
  useEffect(() => {
    const timer = new RelistingTimer(() => onChange());
    const unsubscribe = browser.changed.subscribe((changed) => isShown(changed) && timer.noteChange(countEntries()));
    return () => {
      unsubscribe();
      timer.stop();
    };
  }, [browser]);
  useEffect(() => access.opened.subscribe(() => onChange()), [access]);

  return {
    location: folder === HOME ? data?.realPath : folder,
    entries: useMemo(() => (data ? inOrder(data, order).entries : []), [data, order]),
    complete: data?.complete ?? false,
    loading: isFetching,
    error: isFetching ? null : error,
    refresh,
    stop: () => void client.cancelQueries({ queryKey }),
  };
}
