import { PasswordForm } from "~/components/keychain/password-form";

export default function AddPasswordRoute() {
  return <PasswordForm />;
}
