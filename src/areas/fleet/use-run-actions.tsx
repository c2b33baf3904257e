import dayjs from "dayjs";
import { useTranslation } from "react-i18next";
import { formatAddress } from "~/addresses/address";
import { CodeBlock } from "~/components/code-block";
import { showActions } from "~/components/sheets/choices";
import { showConfirm } from "~/components/sheets/confirm";
import { showSaveOrShare } from "~/components/sheets/save-or-share";
import { showTextPrompt } from "~/components/sheets/text-prompt";
import type { CommandRun } from "~/fleet/command-run";
import { type HostResult, isPending } from "~/fleet/result";
import { useCopy } from "~/hooks/use-copy";
import { useCore } from "~/hooks/use-core";
import { useShowSession } from "~/hooks/use-sessions";
import { onDevice } from "~/transfers/on-device";
import { useResultText } from "./use-result-text";

interface RunActions {
  runAgain(results: readonly HostResult[]): Promise<void>;
  givePassword(results: readonly HostResult[]): Promise<void>;
  /** Lets a waiting host ask its question, and shows the menu of any other. */
  pressHost(result: HostResult): Promise<void>;
  shareReport(): Promise<void>;
}

function describeHosts(results: readonly HostResult[]) {
  const hosts = results.map(({ host }) => host);
  return { hosts, aboutHostIds: hosts.map(({ id }) => id), labels: hosts.map(({ label }) => label).join(", ") };
}

export function useRunActions(run: CommandRun): RunActions {
  const { t } = useTranslation();
  const { sessions, services } = useCore();
  const showSession = useShowSession();
  const copy = useCopy();
  const text = useResultText();

  async function runAgain(results: readonly HostResult[]) {
    const { hosts, aboutHostIds, labels } = describeHosts(results);
    const isUnknown = results.some(({ outcome }) => outcome.is === "unknown");
    const agreed = await showConfirm({
      aboutHostIds,
      title: t("fleet.again.title"),
      message: [isUnknown && t("fleet.help.unknown"), labels, run.request.asRoot && t("fleet.asRoot")]
        .filter(Boolean)
        .join("\n\n"),
      detail: <CodeBlock>{run.request.command}</CodeBlock>,
      confirm: t("fleet.confirm", { count: hosts.length }),
      destructive: isUnknown,
    });
    if (agreed) run.runAgain(hosts);
  }

  async function givePassword(results: readonly HostResult[]) {
    const { hosts, aboutHostIds, labels } = describeHosts(results);
    const password = await showTextPrompt({
      aboutHostIds,
      title: t("files.sudo.continue"),
      message: t("fleet.password.help", { labels }),
      label: t("files.sudo.password"),
      secret: true,
      confirm: t("fleet.confirm", { count: hosts.length }),
      submit: (typed) => (typed ? undefined : t("validation.required")),
    });
    if (password) run.runAgain(hosts, password);
  }

  async function pressHost(result: HostResult) {
    const { host, outcome, output } = result;
    if (outcome.is === "needsAnswer") return run.answer(host);
    if (outcome.is === "needsPassword") return givePassword([result]);
    const openTerminal = () => showSession(sessions.reach(host), "terminal");
    await showActions(
      host.label,
      [
        { icon: "terminal", label: t("fleet.openTerminal"), detail: formatAddress(host), run: openTerminal },
        { icon: "repeat", label: t("fleet.again.one"), disabled: isPending(outcome), run: () => runAgain([result]) },
        {
          icon: "copy",
          label: t("fleet.copyOutput"),
          disabled: output.lines.length === 0,
          run: () => copy(text.output(output).join("\n")),
        },
      ],
      [host.id],
    );
  }

  async function shareReport() {
    const file = await onDevice(
      services.files.reserve(`whelk-run-${dayjs(run.startedAt).format("YYYY-MM-DD-HHmm")}.txt`),
    );
    await onDevice(file.write(text.report(run)));
    await showSaveOrShare(t, t("fleet.share"), file);
  }

  return { runAgain, givePassword, pressHost, shareReport };
}
