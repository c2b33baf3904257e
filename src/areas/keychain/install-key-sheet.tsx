import { useMutation } from "@tanstack/react-query";
import { useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";
import { formatAddress } from "~/addresses/address";
import { Banner } from "~/components/banner";
import { Button } from "~/components/button";
import { CodeBlock } from "~/components/code-block";
import { Fields } from "~/components/fields";
import { Sheet } from "~/components/sheet";
import { defineSheet, type SheetProps } from "~/components/sheets/registry";
import { Text } from "~/components/text";
import { useAttempt } from "~/hooks/use-attempt";
import { useCore } from "~/hooks/use-core";
import { useErrorText } from "~/hooks/use-error-text";
import { useRecord } from "~/hooks/use-stored";
import { showToast } from "~/hooks/use-toast";
import { installKey } from "~/keychain/authorized-keys";
import type { Session } from "~/session/session";
import type { KeyCredential } from "~/store/credentials";
import { inertText } from "~/terminal/text";

interface InstallProps {
  session: Session;
  credential: KeyCredential;
}

function InstallKey(props: InstallProps & SheetProps) {
  const { session, credential, close } = props;
  const { t } = useTranslation();
  const errorText = useErrorText();
  const { data, error, isPending, mutate } = useMutation({
    mutationFn: () => installKey(session.connection, credential),
  });
  if (data && data.outcome !== "failed") return <Installed {...props} outcome={data.outcome} />;

  return (
    <Sheet title={t("keychain.install.title", { label: session.connection.title })}>
      {error ? <Banner text={errorText(error)} /> : null}
      {data ? <Banner text={t("keychain.install.failed")} detail={t("keychain.install.failedHelp")} /> : null}
      <Fields>
        {data?.serverSaid ? <CodeBlock>{inertText(data.serverSaid, "\n")}</CodeBlock> : null}
        <Text tone="muted">
          {t("keychain.install.message", { name: credential.name, address: formatAddress(session.host) })}
        </Text>
        <Button
          label={t(error || data ? "common.retry" : "keychain.install.confirm")}
          busy={isPending}
          onPress={() => mutate()}
        />
        <Button kind="secondary" label={t(isPending ? "common.close" : "common.cancel")} onPress={() => close()} />
      </Fields>
    </Sheet>
  );
}

/** Offers to switch the host to the key. The host keeps its present credential until the server has accepted the key. */
function Installed({
  session,
  credential,
  outcome,
  close,
}: InstallProps & SheetProps & { outcome: "added" | "present" }) {
  const { t } = useTranslation();
  const { store, hostBook } = useCore();
  const attempt = useAttempt();
  const errorText = useErrorText();
  const { connection, host } = session;
  const linked = useRecord(store.hosts, host.id)?.credentialId === credential.id;
  // A host that has been edited to lead elsewhere has not got the key.
  const canLink = !linked && !connection.isOutdated;
  const names = { name: credential.name, label: connection.title };
  const trial = useRef<AbortController>(undefined);
  useEffect(() => () => trial.current?.abort(), []);

  const finish = () =>
    attempt(() => {
      if (canLink) hostBook.setCredential([host.id], credential);
      close();
      showToast(t(canLink ? "keychain.linked" : "keychain.install.accepted", names));
    });
  const { data, error, isPending, mutate } = useMutation({
    mutationFn: (signal: AbortSignal) => connection.tryKey(credential, signal),
    onSuccess: (result) => result === "accepted" && finish(),
  });
  const tryKey = () => {
    trial.current = new AbortController();
    mutate(trial.current.signal);
  };
  const firstTry = canLink ? "keychain.install.use" : "keychain.install.try";

  return (
    <Sheet title={t(`keychain.install.${outcome}`)}>
      {error ? <Banner text={t("keychain.install.untried")} detail={errorText(error)} /> : null}
      {data === "refused" ? (
        <Banner text={t("keychain.install.refused")} detail={t("keychain.install.refusedHelp")} />
      ) : null}
      {data === "partial" ? (
        <Banner tone="waiting" text={t("keychain.install.partial")} detail={t("keychain.install.partialHelp")} />
      ) : null}
      <Fields>
        {data ? null : (
          <Text tone="muted">{t(canLink ? "keychain.install.offer" : "keychain.install.tryHelp", names)}</Text>
        )}
        {data !== "partial" ? (
          <Button label={t(error || data ? "common.retry" : firstTry)} busy={isPending} onPress={tryKey} />
        ) : canLink ? (
          <Button label={t("keychain.install.useAnyway")} onPress={finish} />
        ) : null}
        <Button
          kind="secondary"
          label={t(canLink ? "keychain.install.notNow" : "common.done")}
          onPress={() => close()}
        />
      </Fields>
    </Sheet>
  );
}

export const showInstallKey = defineSheet<InstallProps>(InstallKey);
