import { zodResolver } from "@hookform/resolvers/zod";
import { useState } from "react";
import { useForm, type UseFormReturn, useFormState } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { parseAddress } from "~/addresses/address";
import { useDiscardGuard } from "~/components/sheets/use-discard-guard";
import { codeOf, hasCode } from "~/errors/app-error";
import { useAttempt } from "~/hooks/use-attempt";
import { useCore } from "~/hooks/use-core";
import { showToast } from "~/hooks/use-toast";
import {
  type HostDraft,
  hostFormSchema,
  type HostFormValues,
  hostFormValues,
  pastedRouteValues,
  UNKNOWN_ROUTE,
} from "~/hosts/host-form";
import type { Host } from "~/store/hosts";

export type HostForm = UseFormReturn<HostFormValues, unknown, HostDraft>;

/** Sets the fields that `values` defines, as if the user had changed them. */
export function setFields(form: HostForm, values: Partial<HostFormValues>): void {
  for (const name of Object.keys(values) as (keyof HostFormValues)[]) {
    const value = values[name];
    if (value === undefined) continue;
    form.setValue(name, value, { shouldDirty: true, shouldValidate: form.getFieldState(name).invalid });
  }
}

/** Returns the function that spreads `user@host:2222` or an `ssh` command over the address and jump host fields. */
export function useSpreadAddress(form: HostForm): (text: string) => void {
  const { t } = useTranslation();
  const { store, services } = useCore();
  return (text) => {
    const { jumps, ...address } = parseAddress(text);
    setFields(form, address);
    if (!jumps) return;
    const others = store.hosts.all().filter(({ id }) => id !== form.getValues("id"));
    const route = pastedRouteValues(jumps, others, () => services.cipher.randomId());
    setFields(form, route);
    void form.trigger("jumpHostId");

    // The jump host field is below the fold, so a toast says what happened to it.
    const label = [...route.newJumpHosts, ...others].find(({ id }) => id === route.jumpHostId)?.label;
    if (label) showToast(t("hosts.fields.pastedJumpHost", { label }));
    if (route.jumpHostId === UNKNOWN_ROUTE) showToast(t("hosts.fields.unknownRoute"), "danger");
  };
}

export function useHostForm(host: Host | undefined): { form: HostForm; saving: boolean; save: () => void } {
  const { t } = useTranslation();
  const { hostBook, store, services } = useCore();
  const attempt = useAttempt();
  const [defaultValues] = useState(() =>
    hostFormValues(host?.id ?? services.cipher.randomId(), host, store.tunnels.all(), store.settings.get()),
  );
  const form: HostForm = useForm({ defaultValues, resolver: zodResolver(hostFormSchema) });
  const { isDirty, isSubmitting } = useFormState({ control: form.control });
  const leave = useDiscardGuard(isDirty);
  const spreadAddress = useSpreadAddress(form);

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
      spreadAddress(form.getValues("host"));
      if (form.getValues("jumpHostId") === UNKNOWN_ROUTE) showToast(t("hosts.fields.unknownRoute"), "danger");
      if (!isSubmitting) attempt(submit);
    },
  };
}
