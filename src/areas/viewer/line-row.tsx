import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";
import { Text } from "~/components/text";
import type { Row } from "~/viewer/rows";

const TAB = "    ";
/** iOS draws nothing in a view wider than its largest texture, so an unwrapped row is set in pieces. */
const PIECE = /[^]{1,200}/gu;
const MOST_HIGHLIGHTS = 20;

/** The bar tells the levels apart from other lines without colour. */
const LOOKS = {
  error: { tone: "danger", bar: "border-danger" },
  warning: { tone: "waiting", bar: "border-waiting" },
  plain: { tone: "ink", bar: "border-ground" },
  selected: { tone: "ink", bar: "border-accent" },
} as const;

interface LineRowProps {
  row: Row;
  wrap: boolean;
  isSelected: boolean;
  /** The row holds the match whose context is shown. */
  isMarked: boolean;
  highlight?: RegExp;
  onPress: (row: Row) => void;
  onLongPress: (row: Row) => void;
}

/** Gives a width, in characters, that the row does not exceed when it is not wrapped. */
export function columnsOf({ text }: Row): number {
  return text.replace(/[^\0-\u024f]/g, "  ").replaceAll("\t", TAB).length;
}

export const LineRow = memo(function LineRow(props: LineRowProps) {
  const { row, wrap, isSelected, isMarked, highlight, onPress, onLongPress } = props;
  const { tone, bar } = LOOKS[isSelected ? "selected" : (row.level ?? "plain")];
  const ground = isSelected ? "bg-line" : isMarked ? "bg-wash" : "bg-ground";
  const text = row.text || " ";
  const matches = highlight ? Array.from(text.matchAll(highlight)).slice(0, MOST_HIGHLIGHTS) : [];

  function draw(from: number, to: number): ReactNode {
    const slice = (start: number, end: number) =>
      text.slice(Math.max(start, from), Math.min(end, to)).replaceAll("\t", TAB);
    const parts: ReactNode[] = [];
    let drawn = from;
    for (const { 0: found, index } of matches) {
      if (index >= to || index + found.length <= from) continue;
      parts.push(
        slice(drawn, index),
        <Text key={index} variant="detail" tone="ground" className="bg-accent">
          {slice(index, index + found.length)}
        </Text>,
      );
      drawn = index + found.length;
    }
    return (
      <Text key={from} variant="detail" tone={tone} textBreakStrategy="simple" className={wrap ? "flex-1" : "shrink-0"}>
        {parts}
        {slice(drawn, to)}
      </Text>
    );
  }

  return (
    <>
      {row.gap ? <GapNote gap={row.gap} /> : null}
      <Pressable
        testID="line"
        accessibilityState={{ selected: isSelected }}
        className={`flex-row border-l-4 px-3 ${wrap ? "py-1" : "py-0.5"} ${isMarked ? "border-accent" : bar} ${ground} active:bg-wash`}
        onPress={() => onPress(row)}
        onLongPress={() => onLongPress(row)}
      >
        {wrap
          ? draw(0, text.length)
          : Array.from(text.matchAll(PIECE), ({ 0: piece, index }) => draw(index, index + piece.length))}
      </Pressable>
    </>
  );
});

function GapNote({ gap }: Required<Pick<Row, "gap">>) {
  const { t } = useTranslation();
  return (
    <View className="my-1 border-y border-line bg-wash px-4 py-2">
      <Text variant="detail">{t(`viewer.gap.${gap}`)}</Text>
    </View>
  );
}
