import { memo, type ReactNode, useCallback, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "~/components/button";
import { Divider } from "~/components/divider";
import { EmptyState } from "~/components/empty-state";
import { NoMatches } from "~/components/no-matches";
import { ReorderableList } from "~/components/reorderable-list";
import { SearchField } from "~/components/search-field";
import { useAttempt } from "~/hooks/use-attempt";
import { useCore } from "~/hooks/use-core";
import { useSearch } from "~/hooks/use-search";
import { useRecords } from "~/hooks/use-stored";
import { reorderSnippets } from "~/snippets/changes";
import { filterSnippets, sameTag, sortSnippets, tagNames } from "~/snippets/snippet-list";
import type { Snippet } from "~/store/snippets";
import { SnippetRow } from "./snippet-row";
import { TagChips } from "./tag-chips";
import { type Drawer, useSnippetActions } from "./use-snippet-actions";

/** Every snippet, to search, filter and reorder. A tap edits one, unless the list is in a `drawer`. */
export function SnippetList({ drawer, onAdd }: { drawer?: Drawer; onAdd: () => void }) {
  const { t } = useTranslation();
  const snippets = useRecords(useCore().store.snippets);
  const tags = useMemo(() => tagNames(snippets), [snippets]);
  const [query, setQuery] = useState("");
  const [picked, setPicked] = useState<string>();
  // A tag stops filtering once its last snippet is gone, since no chip is left to turn it off.
  const tag = tags.find((name) => sameTag(name, picked));
  const sorted = useMemo(() => sortSnippets(snippets), [snippets]);
  const filter = useMemo(() => ({ query, tag }), [query, tag]);
  const { found, query: answered } = useSearch(sorted, filter, filterSnippets);

  if (snippets.length === 0) {
    return (
      <EmptyState icon="code" title={t("snippets.empty.title")} help={t("snippets.empty.help")}>
        <Button label={t("snippets.add")} onPress={onAdd} />
      </EmptyState>
    );
  }

  return (
    <>
      <SearchField label={t("snippets.search")} value={query} onChange={setQuery} />
      <View className="px-4">
        <TagChips
          tags={tags}
          isSelected={(name) => name === tag}
          onPress={(name) => setPicked(name === tag ? undefined : name)}
        />
      </View>
      <Results snippets={found} view={`${answered.tag} ${answered.query}`} drawer={drawer} />
    </>
  );
}

interface ResultsProps {
  snippets: readonly Snippet[];
  view: string;
  drawer?: Drawer;
}

const Results = memo(function Results({ snippets, view, drawer }: ResultsProps) {
  const { store } = useCore();
  const attempt = useAttempt();
  const actions = useSnippetActions(drawer);
  const renderRow = useCallback(
    (snippet: Snippet, handle: ReactNode) => (
      <View className="bg-ground">
        <View className="flex-row items-center pr-1">
          <View className="-mr-1 flex-1">
            <SnippetRow snippet={snippet} actions={actions} />
          </View>
          {handle}
        </View>
        <Divider />
      </View>
    ),
    [actions],
  );
  return (
    <ReorderableList
      items={snippets}
      view={view}
      keyOf={(snippet) => snippet.id}
      nameOf={(snippet) => snippet.name}
      onReorder={(ordered) => attempt(() => reorderSnippets(store, ordered))}
      ListEmptyComponent={NoMatches}
      renderRow={renderRow}
    />
  );
});
