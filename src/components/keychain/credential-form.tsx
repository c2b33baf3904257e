import type { ReactNode } from "react";
import { type FieldValues, FormProvider } from "react-hook-form";
import { Button } from "~/components/button";
import { Fields } from "~/components/fields";
import { ScrollScreen } from "~/components/screen";
import { type CredentialSaving, useCredentialForm } from "~/hooks/keychain/use-credential-form";

interface CredentialFormProps<Values extends FieldValues> extends CredentialSaving<Values> {
  title: string;
  confirm: string;
  children: ReactNode;
}

/** The frame of every page that saves a secret. */
export function CredentialForm<Values extends FieldValues>({
  title,
  confirm,
  children,
  ...props
}: CredentialFormProps<Values>) {
  const { saving, submit } = useCredentialForm(props);
  return (
    <ScrollScreen title={title}>
      <FormProvider {...props.form}>{children}</FormProvider>
      <Fields>
        <Button label={confirm} busy={saving} onPress={submit} />
      </Fields>
    </ScrollScreen>
  );
}
