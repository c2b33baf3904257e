import { useState } from "react";
import { FormProvider, useFieldArray, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { TunnelInputs } from "~/areas/tunnels/tunnel-inputs";
import { Divider } from "~/components/divider";
import { Icon } from "~/components/icon";
import { IconButton } from "~/components/icon-button";
import { Row } from "~/components/row";
import { useCore } from "~/hooks/use-core";
import { tunnelFormSchema, tunnelFormValues } from "~/hosts/tunnel-form";
import { tunnelTitle } from "~/tunnels/route";
import type { HostForm } from "./use-host-form";

/** The host editor's tunnel list is part of the host's draft, and is saved or discarded with it. */
export function TunnelFields({ form }: { form: HostForm }) {
  const { t } = useTranslation();
  const { cipher } = useCore().services;
  const { fields, append, remove } = useFieldArray({ control: form.control, name: "tunnels" });
  const add = () => append(tunnelFormValues(cipher.randomId()), { focusName: `tunnels.${fields.length}.bindPort` });

  return (
    <FormProvider {...form}>
      {fields.map(({ id }, index) => (
        <DraftTunnel key={id} form={form} index={index} onRemove={() => remove(index)} />
      ))}
      <Row icon="plus" tone="accent" title={t("tunnels.add")} onPress={add} />
    </FormProvider>
  );
}

function DraftTunnel({ form, index, onRemove }: { form: HostForm; index: number; onRemove: () => void }) {
  const { t } = useTranslation();
  const name = `tunnels.${index}` as const;
  const values = useWatch({ control: form.control, name });
  const tunnel = tunnelFormSchema.safeParse(values).data;
  const [unfolded, setUnfolded] = useState(!tunnel);
  const title = tunnel ? tunnelTitle(tunnel) : t("tunnels.unfinished");
  const traits = [t(`tunnels.types.${values.type}.name`), values.autoStart && t("tunnels.fields.autoStart")];

  return (
    <>
      <Row
        title={title}
        detail={traits.filter(Boolean).join(" · ")}
        aria-expanded={unfolded}
        // An unfinished tunnel stays unfolded, so that its errors are in view.
        onPress={() => setUnfolded(!unfolded || !tunnel)}
        trailing={tunnel ? <Icon name={unfolded ? "chevron-up" : "chevron-down"} tone="muted" size={20} /> : null}
        control={
          <IconButton icon="trash-2" tone="muted" label={t("tunnels.remove", { name: title })} onPress={onRemove} />
        }
      />
      {unfolded ? <TunnelInputs name={name} /> : null}
      <Divider />
    </>
  );
}
