import { useMutation } from "@tanstack/react-query";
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
import { installKey } from "~/keychain/install-key";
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
    async mutationFn() {
      return session.connection.withChannel((ssh) => installKey(ssh, credential));
    },
  });
  if (data && data.outcome !== "failed") return <Installed {...props} outcome={data.outcome} />;

  return (
    <Sheet title={t("keychain.install.title", { label: session.host.label })}>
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

/** Offers to switch the profile to the key, unless it uses it already. */
function Installed({
  session,
  credential,
  outcome,
  close,
}: InstallProps & SheetProps & { outcome: "added" | "present" }) {
  const { t } = useTranslation();
  const { store, hostBook } = useCore();
  const attempt = useAttempt();
  const linked = useRecord(store.hosts, session.host.id)?.credentialId === credential.id;
  const names = { name: credential.name, label: session.host.label };

  const link = () => {
    hostBook.linkKey(session.host.id, credential.id);
    close();
    showToast(t("keychain.linked", names));
  };

  return (
    <Sheet title={t(`keychain.install.${outcome}`)}>
      <Fields>
        <Text tone="muted">{t(linked ? "keychain.linked" : "keychain.install.offer", names)}</Text>
        {linked ? null : <Button label={t("keychain.install.use")} onPress={() => attempt(link)} />}
        <Button
          kind="secondary"
          label={t(linked ? "common.done" : "keychain.install.notNow")}
          onPress={() => close()}
        />
      </Fields>
    </Sheet>
  );
}

export const showInstallKey = defineSheet<InstallProps>(InstallKey);
