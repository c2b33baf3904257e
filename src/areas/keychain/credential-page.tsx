import { useQuery } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Banner } from "~/components/banner";
import { Divider } from "~/components/divider";
import { Fields } from "~/components/fields";
import { HostLinks } from "~/components/host-links";
import { Row } from "~/components/row";
import { ScrollScreen } from "~/components/screen";
import { SectionTitle } from "~/components/section-title";
import { showTextPrompt } from "~/components/sheets/text-prompt";
import { TextButton } from "~/components/text-button";
import { useAttempt } from "~/hooks/use-attempt";
import { useCore } from "~/hooks/use-core";
import { useGoBack } from "~/hooks/use-go-back";
import { useRecords } from "~/hooks/use-stored";
import type { Credential, KeyCredential } from "~/store/credentials";
import { CredentialFacts } from "./credential-facts";
import { KeyCertificate } from "./key-certificate";
import { SavePassphraseSwitch } from "./passphrase-fields";
import { PublicKey } from "./public-key";
import { useCredentialActions } from "./use-credential-actions";

export function CredentialPage({ credential }: { credential: Credential }) {
  const { t } = useTranslation();
  const { keychain, store } = useCore();
  const attempt = useAttempt();
  const { rename, replace, remove } = useCredentialActions(credential, useGoBack());
  const hosts = useRecords(store.hosts).filter((host) => host.credentialId === credential.id);

  const setPassphraseSaved = (key: KeyCredential, save: boolean) =>
    void showTextPrompt({
      secret: true,
      title: t(save ? "keychain.passphrase.save" : "keychain.passphrase.ask"),
      message: t(save ? "keychain.passphrase.saveHelp" : "keychain.passphrase.askHelp"),
      label: t("keychain.passphrase.label"),
      confirm: t("common.continue"),
      submit: (passphrase) => keychain.setPassphraseSaved(key, save, passphrase),
    });

  return (
    <ScrollScreen title={credential.name}>
      <UnavailableBanner credential={credential} onEnter={replace.run} />
      <Fields>
        <CredentialFacts credential={credential} facts={["type", "fingerprint", "added"]} />
      </Fields>
      {credential.type === "privateKey" ? <KeySections credential={credential} /> : null}
      <Divider />
      {credential.hasPassphrase ? (
        <>
          <SavePassphraseSwitch
            value={Boolean(credential.passphraseSaved)}
            onChange={(save) => setPassphraseSaved(credential, save)}
          />
          <Divider />
        </>
      ) : null}
      {[rename, replace, remove].map(({ icon, label, destructive, run }) => (
        <Row key={label} icon={icon} title={label} tone={destructive ? "danger" : "ink"} onPress={() => attempt(run)} />
      ))}
      {hosts.length > 0 ? <SectionTitle>{t("keychain.usedBy")}</SectionTitle> : null}
      <HostLinks hosts={hosts} />
    </ScrollScreen>
  );
}

/** A key that has a certificate is mostly opened to renew it, so that comes first. The order stays while the page is open. */
function KeySections({ credential }: { credential: KeyCredential }) {
  const [hadCertificate] = useState(credential.certificate !== undefined);
  const sections = [
    <PublicKey key="public" credential={credential} />,
    <KeyCertificate key="certificate" credential={credential} />,
  ];
  return hadCertificate ? sections.reverse() : sections;
}

/** This banner shows when a secret cannot be read, as after a backup is restored to another device. */
function UnavailableBanner({ credential, onEnter }: { credential: Credential; onEnter: () => void }) {
  const { t } = useTranslation();
  const { keychain } = useCore();
  const { isError } = useQuery({
    queryKey: ["secret-readable", credential.secretRef],
    // The secret itself stays out of the cache.
    queryFn: () => keychain.readSecret(credential).then(() => true),
    gcTime: 0,
  });

  return isError ? (
    <Banner text={t("errors.credentialUnavailable")} detail={t("session.advice.credentialUnavailable")}>
      <TextButton role="link" label={t("keychain.enterAgain")} onPress={onEnter} />
    </Banner>
  ) : null;
}
