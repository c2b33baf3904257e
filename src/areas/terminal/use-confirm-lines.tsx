import { useTranslation } from "react-i18next";
import { CodeBlock } from "~/components/code-block";
import { showConfirm } from "~/components/sheets/confirm";
import { linesOf } from "~/terminal/text";

const PREVIEW = { lines: 8, characters: 400 };

/** Returns a function that shows the start of `text` and asks whether to run it. `message` says why it asks. */
export function useConfirmLines(): (
  text: string,
  message: string,
  signal?: AbortSignal,
  aboutHostIds?: string[],
) => Promise<true | undefined> {
  const { t } = useTranslation();
  return (text, message, signal, aboutHostIds) => {
    const lines = linesOf(text);
    const start = lines.slice(0, PREVIEW.lines).join("\n").slice(0, PREVIEW.characters);
    const title = t("terminal.paste.title", { count: lines.length });
    const detail = <CodeBlock>{start === lines.join("\n") ? start : `${start}\n…`}</CodeBlock>;
    return showConfirm({ aboutHostIds, title, message, detail, confirm: t("terminal.paste.confirm") }, signal);
  };
}
