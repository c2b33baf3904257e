import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { IconButton } from "~/components/icon-button";
import { Input } from "~/components/input";
import { Unfocusable } from "~/components/terminal/unfocusable";
import { Text } from "~/components/text";
import { type EditorCommand, type Matches, MOST_MATCHES } from "~/files/text/protocol";
import type { Page } from "~/hooks/use-page";

interface EditorSearchProps {
  page: Page<EditorCommand> | null;
  matches: Matches | undefined;
  onClose: () => void;
}

export function EditorSearch({ page, matches, onClose }: EditorSearchProps) {
  const { t } = useTranslation();
  const [query, setQuery] = useState("");
  const go = (step: "next" | "previous") => () => page?.post({ type: "search", query, step });
  const none = !query || !matches?.count;

  useEffect(() => page?.post({ type: "search", query }), [page, query]);
  useEffect(() => () => page?.post({ type: "search", query: "" }), [page]);

  const count = matches && (
    <Text role="status" variant="detail" tone={none ? "danger" : "muted"} className="pr-3">
      {`${matches.index}/${matches.count}${matches.count === MOST_MATCHES ? "+" : ""}`}
    </Text>
  );
  return (
    <>
      <IconButton icon="x" label={t("editor.search.close")} onPress={onClose} />
      <View className="flex-1 py-1">
        <Input
          autoFocus
          role="searchbox"
          aria-label={t("editor.search.label")}
          placeholder={t("common.search")}
          enterKeyHint="search"
          submitBehavior="submit"
          value={query}
          onChangeText={setQuery}
          onSubmitEditing={go("next")}
          trailing={query ? count : null}
        />
      </View>
      <Unfocusable className="flex-row">
        <IconButton icon="chevron-up" label={t("editor.search.previous")} disabled={none} onPress={go("previous")} />
        <IconButton icon="chevron-down" label={t("editor.search.next")} disabled={none} onPress={go("next")} />
      </Unfocusable>
    </>
  );
}
