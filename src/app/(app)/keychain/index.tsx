import { useRouter } from "expo-router";
import { useTranslation } from "react-i18next";
import { CredentialRow } from "~/areas/keychain/credential-row";
import { useAddCredential } from "~/areas/keychain/use-credential-pages";
import { Button } from "~/components/button";
import { EmptyState } from "~/components/empty-state";
import { IconButton } from "~/components/icon-button";
import { Screen } from "~/components/screen";
import { SearchableList } from "~/components/searchable-list";
import { showActions } from "~/components/sheets/choices";
import { useCredentials, useCredentialType } from "~/hooks/use-credentials";

export default function KeychainRoute() {
  const { t } = useTranslation();
  const router = useRouter();
  const credentials = useCredentials();
  const typeOf = useCredentialType();
  // A new key is of no use until its public half is on a server, which its page is for.
  const ways = useAddCredential(({ id, type }) => type === "privateKey" && router.navigate(`/keychain/${id}`)).all;
  const add = t("keychain.add.title");

  return (
    <Screen
      title={t("keychain.title")}
      actions={<IconButton icon="plus" label={add} onPress={() => void showActions(add, ways)} />}
    >
      {credentials.length > 0 ? (
        <SearchableList
          label={t("keychain.search")}
          items={credentials}
          keyOf={({ id }) => id}
          textOf={(credential) =>
            `${credential.name} ${typeOf(credential)} ${credential.type === "privateKey" ? credential.fingerprint : ""}`
          }
          renderRow={(credential) => <CredentialRow credential={credential} />}
        />
      ) : (
        <EmptyState icon="key" title={t("keychain.empty.title")} help={t("keychain.empty.help")}>
          {ways.map(({ label, run }, index) => (
            <Button key={label} kind={index === 0 ? "primary" : "secondary"} label={label} onPress={run} />
          ))}
        </EmptyState>
      )}
    </Screen>
  );
}
