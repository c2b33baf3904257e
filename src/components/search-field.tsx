import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Icon } from "./icon";
import { IconButton } from "./icon-button";
import { Input } from "./input";

interface SearchFieldProps {
  /** The placeholder and the accessible name. */
  label: string;
  value: string;
  onChange: (query: string) => void;
  /** This makes the keyboard's Enter key read Go, and is called when it is pressed. */
  onGo?: () => void;
  autoFocus?: boolean;
}

export function SearchField({ label, value, onChange, onGo, autoFocus }: SearchFieldProps) {
  const { t } = useTranslation();
  return (
    <View className="px-4 py-2">
      <Input
        role="searchbox"
        aria-label={label}
        placeholder={label}
        enterKeyHint={onGo ? "go" : "search"}
        onSubmitEditing={onGo}
        autoFocus={autoFocus}
        value={value}
        onChangeText={onChange}
        leading={
          <View className="pl-3">
            <Icon name="search" tone="muted" size={20} />
          </View>
        }
        trailing={value ? <IconButton icon="x" label={t("common.clear")} onPress={() => onChange("")} /> : null}
      />
    </View>
  );
}
