import type { ReactNode } from "react";
import { type FieldValues, FormProvider } from "react-hook-form";
import { ScrollScreen } from "~/components/screen";
import { SubmitButton } from "~/components/submit-button";
import { type CredentialSaving, useCredentialForm } from "./use-credential-form";

interface CredentialFormProps<Values extends FieldValues> extends CredentialSaving<Values> {
  title: string;
  /** If not "Save". */
  confirm?: string;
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
    <ScrollScreen title={title} actions={<SubmitButton label={confirm} busy={saving} onPress={submit} />}>
      <FormProvider {...props.form}>{children}</FormProvider>
    </ScrollScreen>
  );
}
