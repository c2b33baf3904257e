import { useTranslation } from "react-i18next";
import { formatAddress } from "~/addresses/address";
import type { CommandRequest, CommandRun } from "~/fleet/command-run";
import { compareLines } from "~/fleet/difference";
import type { Output } from "~/fleet/output";
import type { HostResult, Outcome } from "~/fleet/result";
import { useFormat } from "~/hooks/use-format";

interface ResultText {
  outcome(outcome: Outcome): string;
  /** Gives text such as "0.4 s", or nothing for a command that has not ended. */
  duration(result: HostResult): string;
  cut(bytes: number): string;
  /** Gives the lines, with a note where some were cut. */
  output(output: Output): string[];
  /** Gives text such as "6 hosts · root". */
  request(request: CommandRequest): string;
  /** Gives the whole run as plain text. */
  report(run: CommandRun): string;
}

export function useResultText(): ResultText {
  const { t } = useTranslation();
  const format = useFormat();

  const text: ResultText = {
    outcome(outcome) {
      if (outcome.is === "exited") return t("fleet.outcomes.exited", { status: outcome.exitCode });
      if (!("code" in outcome)) return t(`fleet.outcomes.${outcome.is}`);
      return [outcome.jumpHost, t(`errors.${outcome.code}`)].filter(Boolean).join(": ");
    },
    duration: ({ durationMs }) =>
      durationMs === undefined ? "" : t("fleet.seconds", { seconds: Math.ceil(durationMs / 100) / 10 }),
    cut: (bytes) => t("fleet.cut", { size: format.bytes(bytes) }),
    output: (output) =>
      compareLines(output).map((line) => (line.is === "cut" ? `[${text.cut(line.bytes)}]` : line.text)),
    request: ({ hosts, inTurn, asRoot }) =>
      [t("hosts.count", { count: hosts.length }), asRoot && "root", inTurn && t("fleet.inTurn")]
        .filter(Boolean)
        .join(" · "),
    report({ request, startedAt, state }) {
      const sections = state
        .getState()
        .groups.map(({ outcome, output, results }) => [
          `== ${text.outcome(outcome)} · ${t("hosts.count", { count: results.length })}`,
          ...results.map((each) => `== ${each.host.label} (${formatAddress(each.host)}) ${text.duration(each)}`.trim()),
          ...text.output(output),
        ]);
      const heading = [`$ ${request.command}`, `${format.dateTime(startedAt)} · ${text.request(request)}`];
      return [heading, ...sections].map((lines) => `${lines.join("\n")}\n`).join("\n");
    },
  };
  return text;
}
