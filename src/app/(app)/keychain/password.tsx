import { PasswordForm } from "~/areas/keychain/password-form";

export default function AddPasswordRoute() {
  return <PasswordForm />;
}
