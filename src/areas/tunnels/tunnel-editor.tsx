import { useMemo } from "react";
import { FormProvider, useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Banner } from "~/components/banner";
import { Fields } from "~/components/fields";
import { hostChoice } from "~/components/host-choice";
import { ScrollScreen } from "~/components/screen";
import { SelectField } from "~/components/select-field";
import { SubmitButton } from "~/components/submit-button";
import { useCore } from "~/hooks/use-core";
import { useRecords } from "~/hooks/use-stored";
import { useTunnelStatus } from "~/hooks/use-tunnel-status";
import { useValidationText } from "~/hooks/use-validation-text";
import { sortHosts } from "~/hosts/host-list";
import type { Tunnel } from "~/store/tunnels";
import { isOn } from "~/tunnels/status";
import { TunnelInputs } from "./tunnel-inputs";
import { useTunnelForm } from "./use-tunnel-form";

/** Edits `tunnel`, or makes a new one, which starts out on the host `hostId`. */
export function TunnelEditor({ tunnel, hostId }: { tunnel?: Tunnel; hostId?: string }) {
  const { t } = useTranslation();
  const { form, save } = useTunnelForm(tunnel, hostId);

  return (
    <ScrollScreen title={t(tunnel ? "tunnels.edit" : "tunnels.new")} actions={<SubmitButton onPress={save} />}>
      {tunnel ? <RunningNotice id={tunnel.id} /> : null}
      <FormProvider {...form}>
        <Fields>
          <HostField />
        </Fields>
        <TunnelInputs name="tunnel" />
      </FormProvider>
    </ScrollScreen>
  );
}

function RunningNotice({ id }: { id: string }) {
  const { t } = useTranslation();
  return isOn(useTunnelStatus(id)) ? <Banner tone="waiting" icon="info" text={t("tunnels.editStops")} /> : null;
}

function HostField() {
  const { t } = useTranslation();
  const hosts = useRecords(useCore().store.hosts);
  const { field, fieldState } = useController<{ hostId: string }>({ name: "hostId" });
  const { value, onChange } = field;
  const error = useValidationText()(fieldState.error?.message);
  const choices = useMemo(() => sortHosts(hosts).map(hostChoice), [hosts]);
  return (
    <SelectField
      label={t("tunnels.fields.host")}
      placeholder={t("tunnels.chooseHost")}
      {...{ value, choices, error, onChange }}
    />
  );
}
