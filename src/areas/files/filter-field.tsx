import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { SearchField } from "~/components/search-field";
import type { FileBrowser } from "~/files/file-browser";

/** The only part of the pane that renders at each key press. */
export function FilterField({ browser }: { browser: FileBrowser }) {
  const { t } = useTranslation();
  const text = useStore(browser.state, ({ filter }) => filter ?? "");
  return (
    <SearchField
      label={t("files.filterField")}
      autoFocus={text === ""}
      value={text}
      onChange={(filter) => browser.set({ filter })}
    />
  );
}
