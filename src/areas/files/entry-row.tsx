import dayjs from "dayjs";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useStore } from "zustand";
import { DetailLine } from "~/components/detail-line";
import type { IconName } from "~/components/icon";
import { IconButton } from "~/components/icon-button";
import { Row } from "~/components/row";
import { Text } from "~/components/text";
import type { FileBrowser } from "~/files/file-browser";
import { type ListedEntry, ownerText } from "~/files/listing";
import { formatMode } from "~/files/mode";
import type { LinkTarget } from "~/files/operations";
import { useFormat } from "~/hooks/use-format";
import { displayPath } from "~/ssh/remote-path";
import type { EntryPress } from "./use-entry-press";
import { useLinkTarget } from "./use-link-target";

const ICONS: Record<ListedEntry["kind"], IconName> = {
  directory: "folder",
  file: "file",
  symlink: "link",
  special: "cpu",
};

interface EntryRowProps {
  browser: FileBrowser;
  entry: ListedEntry;
  /** A symlink has this once it has been read. */
  target?: LinkTarget;
  onPress: EntryPress;
}

export const EntryRow = memo(function EntryRow({ browser, entry, target, onPress }: EntryRowProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const selected = useStore(browser.state, ({ selection }) => selection?.has(entry.path));
  const selecting = selected !== undefined;
  const toggle = () => browser.toggleSelected(entry.path);

  const { kind, label } = entry;
  const isFolder = (target?.stat ?? entry).kind === "directory";
  const size = kind === "file" ? format.bytes(entry.size) : undefined;
  // The form is that of `ls -l --time-style=long-iso`, which lines up and fits the narrowest phone.
  const facts = `${formatMode(entry)} ${dayjs(entry.modifiedAt * 1000).format("YYYY-MM-DD HH:mm")}`;
  const hasMenu = !selecting && (kind === "directory" || kind === "symlink");
  const owner = ownerText(entry);
  const targetText = target ? displayPath(target.path) : "…";
  const link = kind === "symlink" && `${target?.broken ? `${t("files.broken")} ` : ""}-> ${targetText}`;

  return (
    <Row
      checked={selected}
      aria-label={[label, t(`files.kinds.${kind}`), link, size, facts, owner].filter(Boolean).join(", ")}
      icon={ICONS[kind]}
      iconTone={isFolder ? "accent" : "ink"}
      title={label}
      tag={
        <Text variant="detail" numberOfLines={1} className="flex-1 text-right">
          {owner}
        </Text>
      }
      aside={
        <Text variant="detail" className="shrink">
          {facts}
        </Text>
      }
      // The size and the menu button take the same room, so that the owners line up.
      trailing={
        hasMenu ? (
          <View className="w-2" />
        ) : (
          <Text variant="detail" className="-ml-2 min-w-14 text-right">
            {size}
          </Text>
        )
      }
      onPress={selecting ? toggle : () => onPress("row", entry, target)}
      onLongPress={toggle}
      control={
        hasMenu ? (
          <IconButton
            icon="more-vertical"
            tone="muted"
            label={t("common.moreFor", { name: label })}
            onPress={() => onPress("menu", entry, target)}
          />
        ) : null
      }
    >
      {link ? <DetailLine text={link} tone={target?.broken ? "danger" : undefined} /> : null}
    </Row>
  );
});

export const SymlinkRow = memo(function SymlinkRow(props: EntryRowProps) {
  const access = useStore(props.browser.state, (state) => state.access);
  return <EntryRow {...props} target={useLinkTarget(access, props.entry.path)} />;
});
