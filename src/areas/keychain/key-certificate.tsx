import { useState } from "react";
import { useTranslation } from "react-i18next";
import { DetailLine } from "~/components/detail-line";
import { Fact } from "~/components/fact";
import { Fields } from "~/components/fields";
import { SectionTitle } from "~/components/section-title";
import { showConfirm } from "~/components/sheets/confirm";
import { Text } from "~/components/text";
import { TextButton } from "~/components/text-button";
import type { Tone } from "~/constants/theme";
import { useAnnouncement } from "~/hooks/use-announcement";
import { useAttempt } from "~/hooks/use-attempt";
import { useCore } from "~/hooks/use-core";
import { useFormat } from "~/hooks/use-format";
import { showToast } from "~/hooks/use-toast";
import { type Certificate, CertificateError, parseCertificate, validityOf } from "~/keychain/certificate";
import type { KeyCredential } from "~/store/credentials";
import { PasteOrFile } from "./paste-or-file";

/** This section of a key's page shows its certificate, and takes a new one. */
export function KeyCertificate({ credential }: { credential: KeyCredential }) {
  const { t } = useTranslation();
  const { keychain } = useCore();
  const attempt = useAttempt();
  const [problem, setProblem] = useState<CertificateError["code"]>();
  const certificate = credential.certificate ? parseCertificate(credential.certificate) : undefined;

  const problemText = problem && t(`signIn.certificate.problems.${problem}`);
  useAnnouncement(problemText);

  const save = (text: string) => {
    try {
      keychain.setCertificate(credential, text);
      setProblem(undefined);
      showToast(t("signIn.certificate.saved"));
    } catch (error) {
      if (!(error instanceof CertificateError)) throw error;
      setProblem(error.code);
    }
  };
  const remove = async () => {
    const confirmed = await showConfirm({
      title: t("signIn.certificate.removeTitle"),
      message: t("signIn.certificate.removeHelp"),
      confirm: t("signIn.certificate.remove"),
      destructive: true,
    });
    if (confirmed) keychain.setCertificate(credential, undefined);
  };

  return (
    <>
      <SectionTitle>{t("signIn.certificate.title")}</SectionTitle>
      <Fields>
        {certificate ? <ValidityFacts certificate={certificate} /> : null}
        <Text variant="detail">{t(certificate ? "signIn.certificate.renewHelp" : "signIn.certificate.addHelp")}</Text>
        <PasteOrFile onText={save} />
        {problem ? (
          <Text role="alert" variant="detail" tone="danger">
            {problemText}
          </Text>
        ) : null}
        {certificate ? (
          <>
            {certificate.keyId ? <Fact name={t("signIn.certificate.keyId")} value={certificate.keyId} /> : null}
            <Fact
              name={t("signIn.hostCertificate.authority", { algo: certificate.authority.algo })}
              value={certificate.authority.fingerprint}
            />
            <TextButton label={t("signIn.certificate.remove")} onPress={() => attempt(remove)} />
          </>
        ) : null}
      </Fields>
    </>
  );
}

function ValidityFacts({ certificate }: { certificate: Certificate }) {
  const { t } = useTranslation();
  const { text, tone } = useValidity(certificate);
  const { principals } = certificate;
  return (
    <>
      <Fact name={t("signIn.certificate.validity")} value={text} tone={tone} />
      <Fact name={t("signIn.certificate.principals")} value={principals.join(", ") || t("common.none")} />
    </>
  );
}

/** This line of a key's row says how long its certificate lasts. */
export function CertificateLine({ certificate }: { certificate: string }) {
  const { t } = useTranslation();
  const { text, tone } = useValidity(parseCertificate(certificate));
  return <DetailLine text={`${t("signIn.certificate.title")} · ${text}`} tone={tone} />;
}

function useValidity(certificate: Certificate): { text: string; tone?: Tone } {
  const { t } = useTranslation();
  const format = useFormat();
  const validity = validityOf(certificate);
  const time = validity === "notYetValid" ? certificate.validAfter : certificate.validBefore;
  if (time === Infinity) return { text: t("signIn.certificate.forever") };
  const text = t(`signIn.certificate.${validity}`, { time: format.dateTime(time) });
  return { text, tone: validity === "valid" ? undefined : "danger" };
}
