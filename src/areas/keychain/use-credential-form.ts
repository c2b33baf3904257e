import { useNavigation } from "expo-router";
import { type FieldValues, type Path, type UseFormReturn, useFormState } from "react-hook-form";
import { useDiscardGuard } from "~/components/sheets/use-discard-guard";
import { useAttempt } from "~/hooks/use-attempt";
import { keyProblem } from "~/keychain/key-problem";
import type { Credential } from "~/store/credentials";
import { useTellOpener } from "./use-credential-pages";

export interface CredentialSaving<Values extends FieldValues> {
  form: UseFormReturn<Values>;
  /** Resolves with undefined to stay on the page. */
  save: (values: Values) => Promise<Credential | undefined>;
}

/** Saves a credential's form and leaves its page. What is wrong with a key is shown at its field. */
export function useCredentialForm<Values extends FieldValues>({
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
