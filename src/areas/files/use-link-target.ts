import { useQuery } from "@tanstack/react-query";
import pLimit from "p-limit";
import { AppError } from "~/errors/app-error";
import type { FileAccess } from "~/files/file-access";
import { LINKS_AT_ONCE, type LinkTarget, readLinkTarget } from "~/files/operations";
import type { RemotePath } from "~/ssh/sftp";
import { filesKey } from "./use-listing";

/** Rows that scroll away while they wait their turn are never read. */
const inTurn = pLimit(LINKS_AT_ONCE);

/** Reads a symlink's target for as long as its row is drawn. */
export function useLinkTarget(access: FileAccess, link: RemotePath): LinkTarget | undefined {
  return useQuery({
    queryKey: filesKey(access, "link", link),
    gcTime: 10_000,
    queryFn: ({ signal }) =>
      inTurn(() => (signal.aborted ? Promise.reject(new AppError("cancelled")) : readLinkTarget(access, link))),
  }).data;
}
