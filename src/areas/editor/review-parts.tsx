import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Banner } from "~/components/banner";
import { Button } from "~/components/button";
import { EmptyState } from "~/components/empty-state";
import { IconButton } from "~/components/icon-button";
import { Spinner } from "~/components/spinner";
import { Text } from "~/components/text";
import { TextButton } from "~/components/text-button";
import type { DiffSummary } from "~/files/text/protocol";
import { type Comparison, isConflict } from "~/files/text/review";
import type { TextFile } from "~/files/text/text-file";
import { useAttempt } from "~/hooks/use-attempt";
import { useErrorText } from "~/hooks/use-error-text";
import { useEditorActions } from "./use-editor-actions";

interface ReviewProps {
  file: TextFile;
  comparison: Comparison;
}

/** Says, above the diff, which two texts it compares. */
export function ReviewBanner({ file, comparison }: ReviewProps) {
  const { t } = useTranslation();
  const attempt = useAttempt();
  const errorText = useErrorText();
  const { reload, retryReview } = useEditorActions(file);
  const { job, server, before } = comparison;

  if (isConflict(comparison)) {
    return (
      <Banner
        text={t("editor.ask.changed.title")}
        detail={before === undefined ? undefined : t("editor.review.conflict")}
      >
        <TextButton label={t("editor.reload")} onPress={() => attempt(reload)} />
      </Banner>
    );
  }
  if (server.is === "unknown") {
    return (
      <Banner
        tone="waiting"
        text={errorText(server.error)}
        detail={before === undefined ? undefined : t("editor.review.lastSeen")}
      >
        <TextButton label={t("common.retry")} onPress={() => attempt(() => retryReview(job))} />
      </Banner>
    );
  }
  if (server.is === "deleted") {
    return <Banner tone="waiting" text={t("editor.ask.deleted.title")} detail={t("editor.why.deleted")} />;
  }
  return (
    <Banner
      tone="ink"
      icon={server.is === "reading" ? "loader" : "git-commit"}
      text={t(server.is === "reading" ? "editor.review.reading" : "editor.review.compared")}
    />
  );
}

/** Stands in for a diff that is on its way, empty or impossible. */
export function NoDiff({
  comparison: { before, server },
  summary,
}: Pick<ReviewToolbarProps, "comparison" | "summary">) {
  const { t } = useTranslation();
  if (server.is === "reading" || (before !== undefined && !summary))
    return <EmptyState figure={<Spinner />} title={t("editor.review.comparing")} />;
  if (before === undefined) {
    const help = server.is === "notText" ? t("editor.review.notText") : t("editor.review.notRead");
    return <EmptyState failed title={t("editor.review.impossible")} help={help} />;
  }
  const help = t(server.is === "changed" ? "editor.review.sameLines" : "editor.review.sameText");
  return <EmptyState icon="check" title={t("editor.review.none")} help={help} />;
}

interface ReviewToolbarProps extends ReviewProps {
  summary: DiffSummary | undefined;
  onStep: (step: "next" | "previous") => void;
}

export function ReviewToolbar({ file, comparison, summary, onStep }: ReviewToolbarProps) {
  const { t } = useTranslation();
  const attempt = useAttempt();
  const { write } = useEditorActions(file);
  const { added = 0, removed = 0, places = 0 } = summary ?? {};
  const step = (toward: "next" | "previous") => ({
    label: t(`editor.review.${toward}`),
    disabled: places === 0,
    onPress: () => onStep(toward),
  });

  return (
    <View className="flex-1 flex-row flex-wrap items-center justify-end pr-2">
      <IconButton compact icon="chevron-up" {...step("previous")} />
      <IconButton compact icon="chevron-down" {...step("next")} />
      <View
        accessible
        role="img"
        aria-label={t("editor.review.counts", { added, removed })}
        className="grow flex-row gap-2 px-2"
      >
        <Text variant="label" tone="ok">{`+${added}`}</Text>
        <Text variant="label" tone="danger">{`−${removed}`}</Text>
      </View>
      {isConflict(comparison) ? (
        <Button
          kind="danger"
          className="my-2"
          label={t("editor.ask.changed.confirm")}
          disabled={file.state.getState().readOnly}
          onPress={() => attempt(() => write(comparison.job, comparison))}
        />
      ) : (
        <TextButton className="my-0.5 px-1" label={t("common.discard.cancel")} onPress={() => file.review.close()} />
      )}
    </View>
  );
}
