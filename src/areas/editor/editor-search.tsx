import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { FindField } from "~/components/find-field";
import { IconButton } from "~/components/icon-button";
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
  const step = (toward: "next" | "previous") => ({
    label: t(`editor.search.${toward}`),
    disabled: !query || !matches?.count,
    onPress: () => page?.post({ type: "search", query, step: toward }),
  });

  useEffect(() => page?.post({ type: "search", query }), [page, query]);
  useEffect(() => () => page?.post({ type: "search", query: "" }), [page]);

  return (
    <>
      <IconButton icon="x" label={t("editor.search.close")} onPress={onClose} />
      <FindField
        label={t("editor.search.label")}
        query={query}
        onChange={setQuery}
        onSubmit={step("next").onPress}
        position={matches && `${matches.index}/${matches.count}${matches.count === MOST_MATCHES ? "+" : ""}`}
        found={Boolean(matches?.count)}
        up={step("previous")}
        down={step("next")}
      />
    </>
  );
}
