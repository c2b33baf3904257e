import { useTranslation } from "react-i18next";
import { CodeBlock } from "~/components/code-block";
import { Fields } from "~/components/fields";
import { IconButton } from "~/components/icon-button";
import { Row } from "~/components/row";
import { Sheet } from "~/components/sheet";
import { defineSheet, type SheetProps } from "~/components/sheets/registry";
import { TextButton } from "~/components/text-button";
import { useCopy } from "~/hooks/use-copy";

interface ResultProps {
  /** The plugin's. */
  name: string;
  command: string;
  text: string;
}

function PluginResult({ name, command, text, close }: ResultProps & SheetProps) {
  const { t } = useTranslation();
  const copy = useCopy();
  return (
    <Sheet title={command} actions={<IconButton icon="x" label={t("common.close")} onPress={() => close()} />}>
      <Row
        icon="package"
        title={t("plugins.from", { name })}
        control={<TextButton className="px-3" label={t("common.copy")} onPress={() => copy(text)} />}
      />
      <Fields>
        <CodeBlock>{text}</CodeBlock>
      </Fields>
    </Sheet>
  );
}

export const showPluginResult = defineSheet<ResultProps>(PluginResult);
