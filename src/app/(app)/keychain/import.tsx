import { ImportForm } from "~/areas/keychain/import-form";

export default function ImportKeyRoute() {
  return <ImportForm />;
}
