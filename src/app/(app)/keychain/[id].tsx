import { useLocalSearchParams } from "expo-router";
import { CredentialPage } from "~/areas/keychain/credential-page";
import { Missing } from "~/components/missing";
import { useCore } from "~/hooks/use-core";
import { useRecord } from "~/hooks/use-stored";

export default function CredentialRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const credential = useRecord(useCore().store.credentials, id);
  return credential ? <CredentialPage credential={credential} /> : <Missing />;
}
