import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, View } from "react-native";
import { useStore } from "zustand";
import { Chip } from "~/components/chip";
import { IconButton } from "~/components/icon-button";
import { IconSwitch } from "~/components/icon-switch";
import { Input } from "~/components/input";
import { MOST_QUERY_CHARACTERS } from "~/viewer/limits";
import type { Query } from "~/viewer/search/pattern";
import type { Viewer } from "~/viewer/viewer";

interface SearchBarProps {
  viewer: Viewer;
  canGrow: boolean;
  /** A hidden bar keeps what was typed into it. */
  hidden: boolean;
  onClose: () => void;
}

/** A search may read gigabytes on a server that is in trouble, so it starts with Enter and not with each letter. */
export function SearchBar({ viewer, canGrow, hidden, onClose }: SearchBarProps) {
  const { t } = useTranslation();
  const following = useStore(viewer.state, (state) => state.following);
  const [query, setQuery] = useState<Query>({ text: "", matchCase: false, problemsOnly: false });

  function find(changes: Partial<Query> = {}) {
    const changed = { ...query, ...changes };
    setQuery(changed);
    if (changed.text || changed.problemsOnly) Keyboard.dismiss();
    void viewer.find(changed);
  }

  return (
    <View className={hidden ? "hidden" : "flex"}>
      <View className="flex-row flex-wrap gap-x-2 px-3">
        {(["problemsOnly", "matchCase"] as const).map((option) => (
          <Chip
            key={option}
            label={t(`viewer.search.${option}`)}
            selected={query[option]}
            onPress={() => find({ [option]: !query[option] })}
          />
        ))}
      </View>
      <View className="flex-row items-center pb-1">
        <IconButton icon="x" label={t("editor.search.close")} onPress={onClose} />
        <View className={`flex-1 ${canGrow ? "pr-1" : "pr-3"}`}>
          <Input
            autoFocus
            role="searchbox"
            aria-label={t("viewer.search.label")}
            placeholder={t("viewer.search.label")}
            enterKeyHint="search"
            maxLength={MOST_QUERY_CHARACTERS}
            value={query.text}
            onChangeText={(text) => setQuery({ ...query, text })}
            onSubmitEditing={() => find()}
          />
        </View>
        {canGrow ? (
          <IconSwitch
            icon="radio"
            label={t("viewer.follow")}
            value={following}
            onChange={(on) => (on ? viewer.follow() : viewer.pause())}
          />
        ) : null}
      </View>
    </View>
  );
}
