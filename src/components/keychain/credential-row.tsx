import { useRouter } from "expo-router";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { DetailLine } from "~/components/detail-line";
import { SwipeRow } from "~/components/swipe-row";
import { useCredentialActions } from "~/hooks/keychain/use-credential-actions";
import { useCredentialType } from "~/hooks/keychain/use-credentials";
import { useCopy } from "~/hooks/use-copy";
import { publicKeyLine } from "~/keychain/credential";
import type { Action } from "~/sheets/choices";
import type { Credential } from "~/store/credentials";

export const CredentialRow = memo(function CredentialRow({ credential }: { credential: Credential }) {
  const { t } = useTranslation();
  const router = useRouter();
  const copy = useCopy();
  const typeOf = useCredentialType();
  const { rename, remove } = useCredentialActions(credential);
  const { id, name, fingerprint } = credential;
  const copyKey: Action = {
    icon: "copy",
    label: t("common.copy"),
    detail: t("keychain.publicKey"),
    run: () => copy(publicKeyLine(credential)),
  };

  return (
    <SwipeRow
      id={id}
      role="link"
      icon={fingerprint ? "key" : "lock"}
      title={name}
      actions={fingerprint ? [copyKey, rename, remove] : [rename, remove]}
      onPress={() => router.navigate(`/keychain/${id}`)}
    >
      <DetailLine text={typeOf(credential)} />
      {fingerprint ? <DetailLine text={fingerprint} /> : null}
    </SwipeRow>
  );
});
