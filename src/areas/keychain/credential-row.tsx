import { useRouter } from "expo-router";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { DetailLine } from "~/components/detail-line";
import type { Action } from "~/components/sheets/choices";
import { SwipeRow } from "~/components/swipe-row";
import { useCopy } from "~/hooks/use-copy";
import { useCredentialType } from "~/hooks/use-credentials";
import { publicKeyLine } from "~/keychain/credential";
import type { Credential } from "~/store/credentials";
import { CertificateLine } from "./key-certificate";
import { useCredentialActions } from "./use-credential-actions";

export const CredentialRow = memo(function CredentialRow({ credential }: { credential: Credential }) {
  const { t } = useTranslation();
  const router = useRouter();
  const copy = useCopy();
  const typeOf = useCredentialType();
  const { rename, remove } = useCredentialActions(credential);
  const { id, name } = credential;
  const key = credential.type === "privateKey" ? credential : undefined;
  const copyKey: Action | undefined = key && {
    icon: "copy",
    label: t("common.copy"),
    detail: t("keychain.publicKey"),
    run: () => copy(publicKeyLine(key)),
  };

  return (
    <SwipeRow
      id={id}
      role="link"
      icon={key ? "key" : "lock"}
      title={name}
      actions={copyKey ? [copyKey, rename, remove] : [rename, remove]}
      onPress={() => router.navigate(`/keychain/${id}`)}
    >
      <DetailLine text={typeOf(credential)} />
      {key ? <DetailLine text={key.fingerprint} /> : null}
      {key?.certificate ? <CertificateLine certificate={key.certificate} /> : null}
    </SwipeRow>
  );
});
