import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Text } from "~/components/text";
import { compareWords, type ShownLine } from "~/fleet/difference";
import { useResultText } from "./use-result-text";

export interface OutputLinesProps {
  lines: readonly ShownLine[];
  /** Lines that are compared get a column for their signs. */
  isCompared: boolean;
  isFirst: boolean;
  isLast: boolean;
}

/** Draws one stretch of a group's output. */
export function OutputLines({ lines, isCompared, isFirst, isLast }: OutputLinesProps) {
  return (
    <View className={`mx-4 bg-wash px-2 ${isFirst ? "rounded-t-lg pt-2" : ""} ${isLast ? "rounded-b-lg pb-2" : ""}`}>
      {lines.map((line, index) => (
        <Line key={index} line={line} isCompared={isCompared} />
      ))}
    </View>
  );
}

const SIGNS = { same: " ", gap: " ", different: "+", missing: "−" };

function Line({ line, isCompared }: { line: ShownLine; isCompared: boolean }) {
  const { t } = useTranslation();
  const resultText = useResultText();
  if (line.is === "cut") {
    return (
      <Text variant="detail" tone="waiting" className="py-1 text-center">
        {resultText.cut(line.bytes)}
      </Text>
    );
  }

  const { is, text } = line;
  const label = is === "different" || is === "missing" ? t(`fleet.lines.${is}`, { text }) : undefined;
  const pieces = is === "different" ? compareWords(text, line.usual) : [{ text: text || " ", differs: false }];
  return (
    <View accessible role={label ? "group" : undefined} aria-label={label} className="flex-row gap-1">
      {isCompared ? (
        <Text variant="detail" tone="waiting">
          {SIGNS[is]}
        </Text>
      ) : null}
      <Text
        variant="detail"
        tone={is === "missing" || is === "gap" ? "muted" : "ink"}
        className={`flex-1 ${is === "missing" ? "line-through" : ""}`}
      >
        {pieces.map((piece, index) =>
          piece.differs ? (
            <Text key={index} variant="detail" tone="ground" className="bg-waiting">
              {piece.text}
            </Text>
          ) : (
            piece.text
          ),
        )}
      </Text>
    </View>
  );
}
