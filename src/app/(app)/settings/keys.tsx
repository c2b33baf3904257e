import { useTranslation } from "react-i18next";
import { useKeyName } from "~/areas/terminal/key-cap";
import { ChosenKey, SpareKeys } from "~/areas/terminal/key-choices";
import { Fields } from "~/components/fields";
import { IconButton } from "~/components/icon-button";
import { ReorderableList } from "~/components/reorderable-list";
import { Screen } from "~/components/screen";
import { SectionTitle } from "~/components/section-title";
import { SelectField } from "~/components/select-field";
import { showConfirm } from "~/components/sheets/confirm";
import { Text } from "~/components/text";
import { useSetting } from "~/hooks/use-stored";
import { DEFAULT_TOOLBAR_KEYS, TMUX_PREFIXES } from "~/terminal/toolbar-keys";

export default function KeySettings() {
  const { t } = useTranslation();
  const keyName = useKeyName();
  const [keys, setKeys] = useSetting("toolbarKeys");
  const [prefix, setPrefix] = useSetting("tmuxPrefix");

  async function restoreDefaults() {
    const confirmed = await showConfirm({
      title: t("terminal.keys.reset"),
      message: t("terminal.keys.resetMessage"),
      confirm: t("terminal.keys.resetConfirm"),
    });
    if (confirmed) setKeys(DEFAULT_TOOLBAR_KEYS);
  }

  return (
    <Screen
      title={t("terminal.keys.title")}
      actions={<IconButton icon="rotate-ccw" label={t("terminal.keys.reset")} onPress={() => void restoreDefaults()} />}
    >
      <ReorderableList
        items={keys}
        keyOf={(key) => key}
        nameOf={keyName}
        onReorder={setKeys}
        renderRow={(key, handle) => (
          <ChosenKey name={key} handle={handle} onRemove={() => setKeys(keys.filter((other) => other !== key))} />
        )}
        ListHeaderComponent={<SectionTitle>{t("terminal.keys.shown")}</SectionTitle>}
        ListEmptyComponent={
          <Text tone="muted" className="p-4">
            {t("terminal.keys.none")}
          </Text>
        }
        ListFooterComponent={
          <>
            <SpareKeys chosen={keys} onAdd={(key) => setKeys([...keys, key])} />
            <Fields>
              <SelectField
                className="py-4"
                label={t("terminal.key.tmuxPrefix")}
                value={prefix}
                choices={TMUX_PREFIXES.map((value) => ({ value, label: value }))}
                onChange={setPrefix}
              />
            </Fields>
          </>
        }
      />
    </Screen>
  );
}
