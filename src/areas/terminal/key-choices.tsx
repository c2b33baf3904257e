import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { IconButton } from "~/components/icon-button";
import { SectionTitle } from "~/components/section-title";
import { Text } from "~/components/text";
import { Touchable } from "~/components/touchable";
import { TOOLBAR_KEYS, type ToolbarKey } from "~/terminal/toolbar-keys";
import { KeyCap, useKeyName } from "./key-cap";

const CAP_BOX = "min-w-16 items-center justify-center rounded-lg px-2";

export function ChosenKey({ name, handle, onRemove }: { name: ToolbarKey; handle: ReactNode; onRemove: () => void }) {
  const { t } = useTranslation();
  const key = useKeyName()(name);
  return (
    <View className="flex-row items-center bg-ground pl-4 pr-1">
      <View aria-hidden className={`${CAP_BOX} h-9 bg-wash`}>
        <KeyCap name={name} />
      </View>
      <Text className="flex-1 pl-4">{key}</Text>
      <IconButton icon="minus-circle" tone="muted" label={t("terminal.keys.remove", { key })} onPress={onRemove} />
      {handle}
    </View>
  );
}

/** The keys that are not on the toolbar. */
export function SpareKeys({ chosen, onAdd }: { chosen: ToolbarKey[]; onAdd: (key: ToolbarKey) => void }) {
  const { t } = useTranslation();
  const keyName = useKeyName();
  const spare = TOOLBAR_KEYS.filter((key) => !chosen.includes(key));
  if (spare.length === 0) return null;

  return (
    <>
      <SectionTitle>{t("terminal.keys.more")}</SectionTitle>
      <View className="flex-row flex-wrap gap-2 px-4 py-2">
        {spare.map((key) => (
          <Touchable
            key={key}
            aria-label={t("terminal.keys.add", { key: keyName(key) })}
            className={`${CAP_BOX} h-11 border-2 border-ink`}
            onPress={() => onAdd(key)}
          >
            <KeyCap name={key} />
          </Touchable>
        ))}
      </View>
    </>
  );
}
