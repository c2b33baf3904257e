import { memo } from "react";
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
export const OutputLines = memo(function OutputLines({ lines, isCompared, isFirst, isLast }: OutputLinesProps) {
  return (
    <View className={`mx-4 bg-wash px-2 ${isFirst ? "rounded-t-lg pt-2" : ""} ${isLast ? "rounded-b-lg pb-2" : ""}`}>
      {(isCompared ? lines : joinPlainLines(lines)).map((line, index) =>
        line.is === "cut" ? (
          <CutNote key={index} bytes={line.bytes} />
        ) : (
          <Line key={index} line={line} isCompared={isCompared} />
        ),
      )}
    </View>
  );
});

/** Lines that need no sign are drawn as one text, because they are drawn anew as long as output arrives. */
function joinPlainLines(lines: readonly ShownLine[]): ShownLine[] {
  const joined: ShownLine[] = [];
  for (const line of lines) {
    const last = joined.at(-1);
    if (line.is === "same" && last?.is === "same") last.text += `\n${line.text || " "}`;
    else joined.push({ ...line });
  }
  return joined;
}

const SIGNS = { same: " ", gap: " ", different: "+", missing: "−" };

function CutNote({ bytes }: { bytes: number }) {
  return (
    <Text variant="detail" tone="waiting" className="py-1 text-center">
      {useResultText().cut(bytes)}
    </Text>
  );
}

function Line({ line, isCompared }: { line: Exclude<ShownLine, { is: "cut" }>; isCompared: boolean }) {
  const { t } = useTranslation();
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
