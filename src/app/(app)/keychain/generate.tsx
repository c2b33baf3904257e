import { GenerateForm } from "~/components/keychain/generate-form";

export default function GenerateKeyRoute() {
  return <GenerateForm />;
}
