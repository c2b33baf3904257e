import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { IconButton } from "./icon-button";
import { Input } from "./input";
import { Text } from "./text";
import { Unfocusable } from "./unfocusable";

interface Step {
  label: string;
  disabled?: boolean;
  onPress: () => void;
}

interface FindFieldProps {
  /** The accessible name. */
  label: string;
  query: string;
  onChange: (query: string) => void;
  onSubmit: () => void;
  /** Such as "2/7". */
  position: string | undefined;
  found: boolean;
  up: Step;
  down: Step;
}

/** Searches a text and steps through its matches, in a toolbar's row. */
export function FindField({ label, query, onChange, onSubmit, position, found, up, down }: FindFieldProps) {
  const { t } = useTranslation();
  const count = (
    <Text role="status" variant="detail" tone={found ? "muted" : "danger"} className="pr-3">
      {position}
    </Text>
  );
  return (
    <>
      <View className="flex-1 py-1">
        <Input
          autoFocus
          role="searchbox"
          aria-label={label}
          placeholder={t("common.search")}
          enterKeyHint="search"
          submitBehavior="submit"
          value={query}
          onChangeText={onChange}
          onSubmitEditing={onSubmit}
          trailing={query && position ? count : null}
        />
      </View>
      <Unfocusable className="flex-row">
        <IconButton icon="chevron-up" {...up} />
        <IconButton icon="chevron-down" {...down} />
      </Unfocusable>
    </>
  );
}
