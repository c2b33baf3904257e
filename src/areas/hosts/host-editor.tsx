import { useTranslation } from "react-i18next";
import { Fields } from "~/components/fields";
import { ScrollScreen } from "~/components/screen";
import { SectionTitle } from "~/components/section-title";
import { SubmitButton } from "~/components/submit-button";
import type { Host } from "~/store/hosts";
import { AddressFields } from "./address-fields";
import { AuthFields } from "./auth-fields";
import { ConnectionFields } from "./connection-fields";
import { GroupField } from "./group-field";
import { TunnelFields } from "./tunnel-fields";
import { useHostForm } from "./use-host-form";

export function HostEditor({ host }: { host?: Host }) {
  const { t } = useTranslation();
  const { form, saving, save } = useHostForm(host);

  return (
    <ScrollScreen title={t(host ? "hosts.edit" : "hosts.new")} actions={<SubmitButton busy={saving} onPress={save} />}>
      <Fields>
        <AddressFields form={form} />
        <GroupField form={form} />
      </Fields>
      <SectionTitle>{t("hosts.sections.signIn")}</SectionTitle>
      <AuthFields form={form} />
      <SectionTitle>{t("hosts.sections.connection")}</SectionTitle>
      <ConnectionFields form={form} />
      <SectionTitle>{t("tunnels.title")}</SectionTitle>
      <TunnelFields form={form} />
    </ScrollScreen>
  );
}
