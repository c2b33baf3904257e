import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { FindField } from "~/components/find-field";
import { MOST_MATCHES, type SearchMatches } from "~/terminal/protocol";
import type { Terminal } from "~/terminal/terminal";

function positionOf({ index, count }: SearchMatches): string {
  return count >= MOST_MATCHES ? `${count}+` : `${index + 1}/${count}`;
}

export function SearchLine({ terminal, onClose }: { terminal: Terminal; onClose: () => void }) {
  const { t } = useTranslation();
  const [query, setQuery] = useState("");
  const matches = useStore(terminal.state, (state) => state.matches);
  // With nothing to find, the arrows turn pages, for those who cannot drag.
  const step = (toward: "older" | "newer") =>
    query
      ? {
          label: t(`terminal.search.${toward}`),
          disabled: !matches?.count,
          onPress: () => terminal.search(query, toward),
        }
      : { label: t(`terminal.page.${toward}`), onPress: () => terminal.scrollPage(toward) };

  useEffect(() => terminal.search(query), [terminal, query]);
  useEffect(() => () => terminal.search(""), [terminal]);

  return (
    <FindField
      label={t("terminal.search.open")}
      query={query}
      onChange={setQuery}
      // Enter in the empty field gives a hardware keyboard its way back to the terminal.
      onSubmit={() => (query ? terminal.search(query) : onClose())}
      position={matches ? positionOf(matches) : undefined}
      found={Boolean(matches?.count)}
      up={step("older")}
      down={step("newer")}
    />
  );
}
