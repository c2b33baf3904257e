import { useEffect, useEffectEvent } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { Banner } from "~/components/banner";
import { TextButton } from "~/components/text-button";
import { useAttempt } from "~/hooks/use-attempt";
import { useCopy } from "~/hooks/use-copy";
import { useCore } from "~/hooks/use-core";
import { useLocked } from "~/hooks/use-lock";
import type { Session } from "~/session/session";
import { toPlainLine } from "~/utils/plain-text";

const EXCERPT_LENGTH = 80;

/** Answers a program that wants to set the clipboard. Even an allowed host has to ask unless the user was watching it. */
export function CopyRequestBanner({ session }: { session: Session }) {
  const { t } = useTranslation();
  const { store } = useCore();
  const attempt = useAttempt();
  const copy = useCopy();
  const locked = useLocked();
  const { copyRequest } = session.terminal.signals;
  const request = useStore(copyRequest);
  const { id, label } = session.host;
  const consent = store.hosts.get(id)?.programsCopy;
  const needsAnswer = consent === undefined || (consent === "always" && !request?.wasInView);

  function answer(takesIt: boolean, programsCopy?: "always" | "never") {
    if (programsCopy) attempt(() => store.hosts.update(id, { programsCopy }));
    if (takesIt && request) copy(request.text);
    copyRequest.setState(null);
  }

  const answerUnasked = useEffectEvent(() => {
    if (!request || needsAnswer) return;
    if (locked && consent === "always") copyRequest.setState({ ...request, wasInView: false });
    else answer(consent === "always");
  });
  useEffect(() => answerUnasked(), [request, consent]);
  if (!request || !needsAnswer) return null;

  const { text } = request;
  return (
    <Banner
      tone="ink"
      icon="clipboard"
      text={t("programs.copy.request", { label, count: text.length })}
      detail={toPlainLine(text, EXCERPT_LENGTH) + (text.length > EXCERPT_LENGTH ? "…" : "")}
    >
      {consent ? null : <TextButton label={t("programs.copy.never")} onPress={() => answer(false, "never")} />}
      <TextButton label={t("programs.copy.no")} onPress={() => answer(false)} />
      {consent ? null : <TextButton label={t("programs.copy.always")} onPress={() => answer(true, "always")} />}
      <TextButton label={t("common.copy")} onPress={() => answer(true)} />
    </Banner>
  );
}
