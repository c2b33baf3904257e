import { useEffect } from "react";
import { View } from "react-native";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";
import { InterruptedSaves } from "~/areas/editor/interrupted-saves";
import { UnsavedEdits } from "~/areas/editor/unsaved-edits";
import { RootBanner } from "~/areas/sudo/root-banner";
import type { FileBrowser } from "~/files/file-browser";
import { filterEntries } from "~/files/filter";
import { followShell } from "~/files/terminal-paths";
import { useBackHandler } from "~/hooks/use-back-handler";
import { useCore } from "~/hooks/use-core";
import { useSearch } from "~/hooks/use-search";
import type { Session } from "~/session/session";
import { BatchRow } from "./batch-row";
import { DestinationBar } from "./destination-bar";
import { FailedBatchBanner } from "./failed-batch-banner";
import { FilterField } from "./filter-field";
import { FolderBody } from "./folder-body";
import { PathBar } from "./path-bar";
import { ProblemBanner } from "./problem-banner";
import { SelectionBar } from "./selection-bar";
import { useListing } from "./use-listing";
import { PaneSession } from "./use-terminal-actions";

/** A folder counts as recent once it has been in view this long, so that those on the way to it do not. */
const VISIT_MS = 4000;

/** This pane shows a session's files. All that it must remember while it is out of sight is in its `FileBrowser`. */
export function FilesPane({ session }: { session: Session }) {
  const { files } = useCore();
  const browser = useStore(session.status, () => files.of(session));
  const folder = useStore(browser.state, (state) => state.folder);
  // If the shell's folder cannot be found out, the browser stays where it was.
  useEffect(() => void followShell(session, browser).catch(() => {}), [session, browser]);
  return (
    <PaneSession value={session}>
      <Folder key={`${session.id}/${browser.user.connection.id}/${folder}`} browser={browser} />
    </PaneSession>
  );
}

function Folder({ browser }: { browser: FileBrowser }) {
  const access = useStore(browser.state, (state) => state.access);
  const selection = useStore(browser.state, (state) => state.selection);
  const pending = useStore(browser.state, (state) => state.pending);
  const { running, failed } = useStore(browser.batches.state);
  const filtering = useStore(browser.state, (state) => state.filter !== undefined);
  const typed = useStore(
    browser.state,
    useShallow(({ filter = "", showHidden }) => ({ query: filter, showHidden })),
  );
  const listing = useListing(browser);
  const { found: rows, query: filter } = useSearch(listing.entries, typed, filterEntries);

  const visited = listing.complete ? listing.location : undefined;
  useEffect(() => {
    const timer = setTimeout(() => visited && browser.places.noteVisit(visited), VISIT_MS);
    return () => clearTimeout(timer);
  }, [browser, visited]);

  useBackHandler(selection !== undefined || filtering, () =>
    browser.set(selection ? { selection: undefined } : { filter: undefined }),
  );

  return (
    <View className="flex-1 bg-ground">
      {access.isRoot ? <RootBanner onLeave={() => browser.leaveRoot()} /> : null}
      <View className="min-h-12 flex-row items-center border-b border-line px-1">
        {selection ? (
          <SelectionBar browser={browser} selection={selection} entries={listing.entries} rows={rows} />
        ) : (
          <PathBar browser={browser} listing={listing} filtering={filtering} />
        )}
      </View>
      {filtering ? <FilterField browser={browser} /> : null}
      <InterruptedSaves connection={browser.user.connection} />
      <UnsavedEdits />
      <ProblemBanner browser={browser} />
      {failed.map((batch) => (
        <FailedBatchBanner key={batch.id} browser={browser} batch={batch} />
      ))}
      {running.map((batch) => (
        <BatchRow key={batch.id} batch={batch} />
      ))}
      <FolderBody browser={browser} listing={listing} rows={rows} query={filter.query} />
      {pending ? <DestinationBar browser={browser} entries={pending} location={listing.location} /> : null}
    </View>
  );
}
