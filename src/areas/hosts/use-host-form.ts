import { zodResolver } from "@hookform/resolvers/zod";
import { useState } from "react";
import { useForm, type UseFormReturn, useFormState } from "react-hook-form";
import { parseAddress } from "~/addresses/address";
import { useDiscardGuard } from "~/components/sheets/use-discard-guard";
import { codeOf, hasCode } from "~/errors/app-error";
import { useAttempt } from "~/hooks/use-attempt";
import { useCore } from "~/hooks/use-core";
import { type HostDraft, hostFormSchema, type HostFormValues, hostFormValues } from "~/hosts/host-form";
import type { Host } from "~/store/hosts";

export type HostForm = UseFormReturn<HostFormValues, unknown, HostDraft>;

/** Spreads an address such as `user@host:2222` over the Host, Port and Username fields. */
export function spreadAddress(form: HostForm, text: string): void {
  const address = parseAddress(text);
  for (const name of ["host", "port", "username"] as const) {
    const value = address[name];
    if (value === undefined) continue;
    form.setValue(name, value, { shouldDirty: true, shouldValidate: form.getFieldState(name).invalid });
  }
}

export function useHostForm(host: Host | undefined): { form: HostForm; saving: boolean; save: () => void } {
  const { hostBook, store, services } = useCore();
  const attempt = useAttempt();
  const [defaultValues] = useState(() =>
    hostFormValues(host?.id ?? services.cipher.randomId(), host, store.tunnels.all()),
  );
  const form: HostForm = useForm({ defaultValues, resolver: zodResolver(hostFormSchema) });
  const { isDirty, isSubmitting } = useFormState({ control: form.control });
  const leave = useDiscardGuard(isDirty);

  const submit = form.handleSubmit(async (draft) => {
    try {
      await hostBook.save(draft);
      leave();
    } catch (error) {
      if (hasCode(error, "jumpLoop", "jumpHostMissing"))
        form.setError("jumpHostId", { message: `errors.${codeOf(error)}` });
      throw error;
    }
  });

  return {
    form,
    saving: isSubmitting,
    save() {
      spreadAddress(form, form.getValues("host"));
      if (!isSubmitting) attempt(submit);
    },
  };
}
