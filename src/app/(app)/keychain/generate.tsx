import { GenerateForm } from "~/areas/keychain/generate-form";

export default function GenerateKeyRoute() {
  return <GenerateForm />;
}
