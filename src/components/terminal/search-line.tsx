import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useStore } from "zustand";
import { IconButton } from "~/components/icon-button";
import { Input } from "~/components/input";
import { Text } from "~/components/text";
import { MOST_MATCHES, type SearchMatches } from "~/terminal/protocol";
import type { Terminal } from "~/terminal/terminal";
import { Unfocusable } from "./unfocusable";

function MatchCount({ index, count }: SearchMatches) {
  const text = count >= MOST_MATCHES ? `${count}+` : `${index + 1}/${count}`;
  return (
    <Text role="status" variant="detail" tone={count === 0 ? "danger" : "muted"} className="pr-3">
      {text}
    </Text>
  );
}

export function SearchLine({ terminal }: { terminal: Terminal }) {
  const { t } = useTranslation();
  const [query, setQuery] = useState("");
  const matches = useStore(terminal.state, (state) => state.matches);
  const step = (toward: "older" | "newer") => ({
    label: t(`terminal.search.${toward}`),
    disabled: !matches?.count,
    onPress: () => terminal.search(query, toward),
  });

  useEffect(() => terminal.search(query), [terminal, query]);
  useEffect(() => () => terminal.search(""), [terminal]);

  return (
    <>
      <View className="flex-1 py-1">
        <Input
          autoFocus
          role="searchbox"
          aria-label={t("terminal.search.open")}
          placeholder={t("common.search")}
          enterKeyHint="search"
          submitBehavior="submit"
          value={query}
          onChangeText={setQuery}
          onSubmitEditing={() => terminal.search(query)}
          trailing={query && matches ? <MatchCount {...matches} /> : null}
        />
      </View>
      <Unfocusable className="flex-row">
        <IconButton icon="chevron-up" {...step("older")} />
        <IconButton icon="chevron-down" {...step("newer")} />
      </Unfocusable>
    </>
  );
}
