import { zodResolver } from "@hookform/resolvers/zod";
import { useState } from "react";
import { useForm, type UseFormReturn, useFormState } from "react-hook-form";
import { z } from "zod";
import { useDiscardGuard } from "~/components/sheets/use-discard-guard";
import { useAttempt } from "~/hooks/use-attempt";
import { useCore } from "~/hooks/use-core";
import { tunnelFormSchema, tunnelFormValues } from "~/hosts/tunnel-form";
import type { Tunnel } from "~/store/tunnels";

const schema = z.object({ hostId: z.string().min(1, "tunnels.chooseHost"), tunnel: tunnelFormSchema });

type TunnelForm = UseFormReturn<z.input<typeof schema>, unknown, z.output<typeof schema>>;

/** The form for `saved`, or for a new tunnel. With only one host, there is none to choose. */
export function useTunnelForm(saved?: Tunnel, hostId = saved?.hostId): { form: TunnelForm; save: () => void } {
  const { store, services } = useCore();
  const attempt = useAttempt();
  const [defaultValues] = useState((): z.input<typeof schema> => {
    const [first, second] = store.hosts.all();
    const host = second ? store.hosts.get(hostId) : first;
    return { hostId: host?.id ?? "", tunnel: tunnelFormValues(saved?.id ?? services.cipher.randomId(), saved) };
  });
  const form: TunnelForm = useForm({ defaultValues, resolver: zodResolver(schema) });
  const leave = useDiscardGuard(useFormState({ control: form.control }).isDirty);

  const submit = form.handleSubmit((draft) => {
    store.tunnels.put({ ...draft.tunnel, hostId: draft.hostId });
    leave();
  });
  return { form, save: () => attempt(submit) };
}
