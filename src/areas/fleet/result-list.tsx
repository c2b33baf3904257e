import { memo, type ReactElement, useCallback, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, View } from "react-native";
import { useStore } from "zustand";
import { TextButton } from "~/components/text-button";
import type { CommandRun } from "~/fleet/command-run";
import { compareLines, previewLines } from "~/fleet/difference";
import type { ResultGroup } from "~/fleet/groups";
import type { HostResult } from "~/fleet/result";
import { FOLDED_HOSTS, GroupHeader } from "./group-header";
import { OutputLines, type OutputLinesProps } from "./output-lines";

const LINES_PER_ITEM = 20;

/** A folded group is one item, which is compared only when it is drawn. An unfolded one is many, so that it scrolls. */
type Item = { key: string; group: ResultGroup } & (
  { is: "folded" | "header" | "footer" } | ({ is: "lines" } & Omit<OutputLinesProps, "isCompared">)
);

function unfold(group: ResultGroup): Item[] {
  const all = compareLines(group.output, group.differsFrom?.output);
  const count = Math.ceil(all.length / LINES_PER_ITEM);
  const stretches = Array.from({ length: count }, (_, index): Item => {
    const lines = all.slice(index * LINES_PER_ITEM, (index + 1) * LINES_PER_ITEM);
    return {
      is: "lines",
      key: `${group.id} ${index}`,
      group,
      lines,
      isFirst: index === 0,
      isLast: index === count - 1,
    };
  });
  return [{ is: "header", key: group.id, group }, ...stretches, { is: "footer", key: `${group.id} end`, group }];
}

interface ResultListProps {
  run: CommandRun;
  header: ReactElement;
  onPressHost: (result: HostResult) => void;
}

export function ResultList({ run, header, onPressHost }: ResultListProps) {
  const { t } = useTranslation();
  const { groups } = useStore(run.state);
  const [unfolded, setUnfolded] = useState<readonly string[]>([]);
  const showAll = useCallback((id: string) => setUnfolded((ids) => [...ids, id]), []);
  const items = useMemo(
    () =>
      groups.flatMap((group): Item[] =>
        unfolded.includes(group.id) ? unfold(group) : [{ is: "folded", key: group.id, group }],
      ),
    [groups, unfolded],
  );

  function renderItem({ item }: { item: Item }) {
    const { group } = item;
    if (item.is === "lines") {
      const { lines, isFirst, isLast } = item;
      return <OutputLines lines={lines} isFirst={isFirst} isLast={isLast} isCompared={Boolean(group.differsFrom)} />;
    }
    if (item.is === "header") return <GroupHeader isUnfolded group={group} onPressHost={onPressHost} />;
    if (item.is === "footer") {
      const fold = () => setUnfolded(unfolded.filter((id) => id !== group.id));
      return <TextButton className="mx-4" label={t("fleet.showLess")} onPress={fold} />;
    }
    return <FoldedGroup group={group} onPressHost={onPressHost} onUnfold={showAll} />;
  }

  // Groups merge and move as output arrives, so recycled rows would reach a screen reader out of order.
  return (
    <FlatList
      data={items}
      initialNumToRender={4}
      maxToRenderPerBatch={2}
      windowSize={3}
      ListHeaderComponent={header}
      renderItem={renderItem}
    />
  );
}

interface FoldedGroupProps extends Pick<ResultListProps, "onPressHost"> {
  group: ResultGroup;
  onUnfold: (groupId: string) => void;
}

const FoldedGroup = memo(function FoldedGroup({ group, onPressHost, onUnfold }: FoldedGroupProps) {
  const { t } = useTranslation();
  const { output, results } = group;
  const usual = group.differsFrom?.output;
  const all = useMemo(() => compareLines(output, usual), [output, usual]);
  const lines = useMemo(() => previewLines(all), [all]);
  return (
    <View>
      <GroupHeader group={group} isUnfolded={false} onPressHost={onPressHost} />
      {lines.length > 0 ? <OutputLines isFirst isLast lines={lines} isCompared={Boolean(usual)} /> : null}
      {lines !== all || results.length > FOLDED_HOSTS ? (
        <TextButton className="mx-4" label={t("fleet.showAll")} onPress={() => onUnfold(group.id)} />
      ) : (
        <View className={lines.length > 0 ? "h-4" : "h-1"} />
      )}
    </View>
  );
});
