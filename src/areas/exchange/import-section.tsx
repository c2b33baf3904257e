import { useRouter } from "expo-router";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Banner } from "~/components/banner";
import { Button } from "~/components/button";
import { CodeBlock } from "~/components/code-block";
import { Fields } from "~/components/fields";
import { Row } from "~/components/row";
import { TextButton } from "~/components/text-button";
import type { FieldFault, ImportError } from "~/exchange/import-error";
import { MOST_FILE_BYTES, MOST_FILES, MOST_RECORDS } from "~/exchange/limits";
import { useFormat } from "~/hooks/use-format";
import { useValidationText } from "~/hooks/use-validation-text";
import { useCountsText } from "./use-counts-text";
import type { Importer, ImportResult } from "./use-import";

export function ImportSection({ importer: { state, choose } }: { importer: Importer }) {
  const { t } = useTranslation(undefined, { keyPrefix: "exchange.import" });
  const reading = state.step === "reading" ? state.source : undefined;
  return (
    <>
      <Row icon="terminal" title={t("openssh")} detail={t("opensshHelp")}>
        <View className="pt-1">
          <CodeBlock>cd ~ && zip -r ssh.zip .ssh</CodeBlock>
        </View>
      </Row>
      <Row icon="file-text" title={t("whelk")} detail={t("whelkHelp")} />
      <Fields>
        {(["files", "folder"] as const).map((source) => (
          <Button
            key={source}
            kind={source === "files" ? "primary" : "secondary"}
            label={t(source)}
            busy={reading === source}
            disabled={reading !== undefined}
            onPress={() => choose(source)}
          />
        ))}
      </Fields>
    </>
  );
}

/** Tells how the last import ended. */
export function ImportOutcome({ importer: { state, dismiss } }: { importer: Importer }) {
  if (state.step === "refused") return <RefusalBanner {...state} onDismiss={dismiss} />;
  return state.step === "done" ? <ImportedBanner {...state} /> : null;
}

function ImportedBanner({ added, updated, duplicates }: ImportResult) {
  const { t } = useTranslation();
  const router = useRouter();
  const countsText = useCountsText();
  const describe = (outcome: "imported" | "updated" | "skipped", records: string) =>
    records && t(`exchange.${outcome}`, { records });
  const [text = "", ...details] = [
    describe("imported", countsText(added)),
    describe("updated", countsText(updated)),
    describe("skipped", countsText(duplicates)),
  ].filter(Boolean);
  if (added.keys) details.push(t("exchange.deleteFiles"));
  return (
    <Banner tone="ok" icon="check-circle" text={text} detail={details.join("\n")}>
      <TextButton role="link" label={t("common.missing.action")} onPress={() => router.dismissTo("/")} />
    </Banner>
  );
}

interface RefusalBannerProps {
  fileName: string;
  error: ImportError;
  onDismiss: () => void;
}

export function RefusalBanner({ fileName, error: { code, fault }, onDismiss }: RefusalBannerProps) {
  const { t } = useTranslation();
  const limit = useFormat().bytes(MOST_FILE_BYTES);
  const message = useValidationText()(fault?.message);

  function placeOf({ record, field }: FieldFault) {
    const name = record?.name ? ` (${record.name})` : "";
    const where = record && t(`exchange.records.${record.kind}`, { number: record.number }) + name;
    return [where, field && t("exchange.field", { field })].filter(Boolean).join(t("exchange.separator"));
  }

  const cause = t(`exchange.problems.${code}`, {
    limit,
    most: MOST_RECORDS,
    files: MOST_FILES,
    message,
    place: fault && placeOf(fault),
  });
  return <Banner text={t("exchange.refused", { name: fileName })} detail={cause} onDismiss={onDismiss} />;
}
