import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { ConnectionFailure } from "~/connections/failure";
import type { HostJob } from "~/connections/fleet-run";
import type { Tone } from "~/constants/theme";
import { useErrorText } from "~/hooks/use-error-text";
import { useIsProduction } from "~/hooks/use-production";
import type { Host } from "~/store/hosts";
import { Icon, type IconName } from "./icon";
import { ProductionTag } from "./production";
import { Row } from "./row";
import { Text } from "./text";

export interface JobLook {
  icon: IconName;
  tone: Tone;
  text: string;
  detail?: string;
}

interface HostJobRowProps<Result> {
  job: HostJob<Result>;
  lookOf: (result: Result) => JobLook;
  /** This is called for a tap on a host that has a question or has failed. */
  onAnswer: () => void;
}

/** Returns the function that puts a host's error into words. It names the jump host if the error arose there. */
export function useHostErrorText(host: Host): (error: unknown) => string {
  const errorText = useErrorText();
  return (error) => {
    const isAtJumpHost = error instanceof ConnectionFailure && error.host.id !== host.id;
    return isAtJumpHost ? `${error.host.label}: ${errorText(error)}` : errorText(error);
  };
}

/** This row shows how far a fleet run has got on one host. */
export function HostJobRow<Result>({ job: { host, progress }, lookOf, onAnswer }: HostJobRowProps<Result>) {
  const { t } = useTranslation();
  const errorText = useHostErrorText(host);
  const isProduction = useIsProduction(host.id);
  const now = useStore(progress);
  const canAnswer = "error" in now;

  function describe(): JobLook {
    if (now.state === "done") return lookOf(now.result);
    if (!("error" in now)) {
      return { icon: now.state === "queued" ? "clock" : "loader", tone: "muted", text: t(`hosts.job.${now.state}`) };
    }
    const text = errorText(now.error);
    if (now.state === "needsAnswer") return { icon: "help-circle", tone: "waiting", text, detail: t("hosts.job.tap") };
    return {
      icon: "alert-triangle",
      tone: "danger",
      text,
      detail: now.wasStarted ? t("hosts.job.unknown") : undefined,
    };
  }

  const { icon, tone, text, detail } = describe();
  return (
    <Row
      icon={icon}
      iconTone={tone}
      title={host.label}
      tag={isProduction ? <ProductionTag /> : null}
      trailing={
        canAnswer ? (
          <Icon name={now.state === "failed" ? "refresh-cw" : "chevron-right"} tone="muted" size={20} />
        ) : null
      }
      onPress={canAnswer ? onAnswer : undefined}
    >
      <Text variant="detail" tone={tone}>
        {text}
      </Text>
      {detail ? (
        <Text variant="detail" numberOfLines={6}>
          {detail}
        </Text>
      ) : null}
    </Row>
  );
}
