import { useTranslation } from "react-i18next";
import { formatEndpoint } from "~/addresses/address";
import { Button } from "~/components/button";
import { Fact } from "~/components/fact";
import { Fields } from "~/components/fields";
import { Sheet } from "~/components/sheet";
import { defineSheet, type SheetProps } from "~/components/sheets/registry";
import { Text } from "~/components/text";
import type { Question } from "~/connections/prompts";

function HostKey({
  host,
  offered,
  known,
  knownElsewhere,
  certificateProblem,
  close,
}: Question<"hostKey"> & SheetProps<true>) {
  const { t } = useTranslation();
  const names = { label: host.label, endpoint: formatEndpoint(host.host, host.port) };
  const problem = certificateProblem ? <Text>{t(`signIn.hostCertificate.${certificateProblem}`)}</Text> : null;

  return known ? (
    <Sheet title={t(known.isAuthority ? "errors.hostNotCertified" : "errors.hostKeyChanged")} tone="danger">
      <Fields>
        <Text role="alert" tone="danger">
          {t(known.isAuthority ? "signIn.hostCertificate.lost" : "session.hostKey.changed", names)}
        </Text>
        {problem}
        <Fact
          name={t(known.isAuthority ? "signIn.hostCertificate.authority" : "session.hostKey.old", { algo: known.algo })}
          value={known.fingerprintSha256}
        />
        <Fact name={t("session.hostKey.new", { algo: offered.algo })} value={offered.fingerprint} tone="danger" />
        <Button label={t("session.hostKey.abort")} onPress={() => close()} />
        <Button
          kind="dangerSecondary"
          label={t(known.isAuthority ? "session.hostKey.trust" : "common.replace")}
          onPress={() => close(true)}
        />
      </Fields>
    </Sheet>
  ) : (
    <Sheet title={t("session.hostKey.unknownTitle")}>
      <Fields>
        <Text tone="muted">{t("session.hostKey.unknown", names)}</Text>
        {problem}
        {knownElsewhere ? <Text>{t("keychain.knownHosts.elsewhere")}</Text> : null}
        <Fact name={t("session.hostKey.algorithm")} value={offered.algo} />
        <Fact name={t("session.hostKey.fingerprint")} value={offered.fingerprint} />
        <Button label={t("session.hostKey.trust")} onPress={() => close(true)} />
        <Button kind="secondary" label={t("common.cancel")} onPress={() => close()} />
      </Fields>
    </Sheet>
  );
}

export const showHostKey = defineSheet<Question<"hostKey">, true>(HostKey);
