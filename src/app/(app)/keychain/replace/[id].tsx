import { useLocalSearchParams } from "expo-router";
import { ImportForm } from "~/areas/keychain/import-form";
import { PasswordForm } from "~/areas/keychain/password-form";
import { Missing } from "~/components/missing";
import { useCore } from "~/hooks/use-core";
import { useRecord } from "~/hooks/use-stored";

export default function ReplaceSecretRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const credential = useRecord(useCore().store.credentials, id);
  if (!credential) return <Missing />;
  if (credential.type === "password") return <PasswordForm key={id} replacing={credential} />;
  return <ImportForm key={id} replacing={credential} />;
}
