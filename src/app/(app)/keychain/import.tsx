import { ImportForm } from "~/components/keychain/import-form";

export default function ImportKeyRoute() {
  return <ImportForm />;
}
