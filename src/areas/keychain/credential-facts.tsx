import { useTranslation } from "react-i18next";
import { Fact } from "~/components/fact";
import { useCredentialType } from "~/hooks/use-credentials";
import { useFormat } from "~/hooks/use-format";
import type { Credential } from "~/store/credentials";

interface CredentialFactsProps {
  credential: Credential;
  /** A password has no fingerprint, so that one is left out. */
  facts: ("name" | "type" | "fingerprint" | "added")[];
}

export function CredentialFacts({ credential, facts }: CredentialFactsProps) {
  const { t } = useTranslation();
  const all = {
    name: [t("common.name"), credential.name],
    type: [t("keychain.type"), useCredentialType()(credential)],
    fingerprint: [t("session.hostKey.fingerprint"), credential.type === "privateKey" && credential.fingerprint],
    added: [t("keychain.added"), useFormat().dateTime(credential.createdAt)],
  } as const;

  return facts.map((fact) => {
    const [name, value] = all[fact];
    return value ? <Fact key={fact} name={name} value={value} /> : null;
  });
}
