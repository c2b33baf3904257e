import { useNavigation } from "expo-router";
import type { ReactNode } from "react";
import { type FieldValues, FormProvider, type Path, type UseFormReturn, useFormState } from "react-hook-form";
import { ScrollScreen } from "~/components/screen";
import { useDiscardGuard } from "~/components/sheets/use-discard-guard";
import { SubmitButton } from "~/components/submit-button";
import { useAttempt } from "~/hooks/use-attempt";
import { keyProblem } from "~/keychain/key-problem";
import type { Credential } from "~/store/credentials";
import { useTellOpener } from "./use-credential-pages";

interface CredentialFormProps<Values extends FieldValues> extends CredentialSaving<Values> {
  title: string;
  /** This label replaces "Save" on the button. */
  confirm?: string;
  children: ReactNode;
}

/** Every page that saves a secret has this frame. */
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

interface CredentialSaving<Values extends FieldValues> {
  form: UseFormReturn<Values>;
  /** Resolves with undefined to stay on the page. */
  save: (values: Values) => Promise<Credential | undefined>;
}

/** Saves a credential's form and leaves its page. What is wrong with a key is shown at its field. */
function useCredentialForm<Values extends FieldValues>({
  form,
  save,
}: CredentialSaving<Values>): {
  saving: boolean;
  submit: () => void;
} {
  const attempt = useAttempt();
  const navigation = useNavigation();
  const tellOpener = useTellOpener();
  const { isDirty, isSubmitting } = useFormState({ control: form.control });
  const leave = useDiscardGuard(isDirty);

  const submit = form.handleSubmit(async (values) => {
    const credential = await save(values).catch((error: unknown) => {
      const problem = keyProblem(error);
      if (!problem) throw error;
      const { field, message } = problem;
      form.setError(field as Path<Values>, { message }, { shouldFocus: field === "passphrase" });
    });
    if (!credential) return;
    // The user may have left while a key was being made.
    if (navigation.isFocused()) leave();
    tellOpener(credential);
  });

  return { saving: isSubmitting, submit: () => isSubmitting || attempt(submit) };
}
