import { useMemo } from "react";
import { useController, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { formatAddress } from "~/addresses/address";
import { Fields } from "~/components/fields";
import { FormText } from "~/components/form-text";
import { hostChoice } from "~/components/host-choice";
import { SelectField } from "~/components/select-field";
import { SwitchRow } from "~/components/switch";
import { useCore } from "~/hooks/use-core";
import { useRecords } from "~/hooks/use-stored";
import { useValidationText } from "~/hooks/use-validation-text";
import { excerpt, sortSnippets } from "~/snippets/snippet-list";
import { sortByText } from "~/utils/sort";
import { AgentFields } from "./agent-fields";
import type { HostForm } from "./use-host-form";

export function ConnectionFields({ form }: { form: HostForm }) {
  return (
    <>
      <SwitchField form={form} name="resumeWithTmux" />
      <SwitchField form={form} name="useMosh" />
      <Fields>
        <JumpHostField form={form} />
        <StartupSnippetField form={form} />
      </Fields>
    </>
  );
}

/** Few hosts need these fields. Only an import gives a host a key alias. */
export function AdvancedFields({ form, hasAlias }: { form: HostForm; hasAlias: boolean }) {
  const { t } = useTranslation();
  const { control } = form;
  return (
    <>
      <Fields>
        <FormText
          control={control}
          name="keepAliveSec"
          label={t("hosts.fields.keepAlive")}
          help={t("hosts.fields.keepAliveHelp")}
          inputMode="numeric"
        />
        <ProgramsCopyField form={form} />
        {hasAlias ? (
          <FormText control={control} name="hostKeyAlias" label={t("signIn.alias")} help={t("signIn.aliasHelp")} />
        ) : null}
      </Fields>
      <AgentFields form={form} />
      <SwitchField form={form} name="legacyAlgorithms" />
    </>
  );
}

function SwitchField({ form, name }: { form: HostForm; name: "resumeWithTmux" | "useMosh" | "legacyAlgorithms" }) {
  const { t } = useTranslation();
  const { value, onChange } = useController({ control: form.control, name }).field;
  return (
    <SwitchRow
      title={t(`hosts.fields.${name}`)}
      detail={t(`hosts.fields.${name}Help`)}
      value={value}
      onChange={onChange}
    />
  );
}

function ProgramsCopyField({ form }: { form: HostForm }) {
  const { t } = useTranslation();
  const { value, onChange } = useController({ control: form.control, name: "programsCopy" }).field;
  return (
    <SelectField
      label={t("programs.copy.field")}
      help={t("programs.copy.fieldHelp")}
      value={value}
      choices={(["ask", "always", "never"] as const).map((each) => ({
        value: each,
        label: t(`programs.copy.${each}`),
      }))}
      onChange={onChange}
    />
  );
}

function JumpHostField({ form }: { form: HostForm }) {
  const { t } = useTranslation();
  const hosts = useRecords(useCore().store.hosts);
  const { field, fieldState } = useController({ control: form.control, name: "jumpHostId" });
  const { value, onChange } = field;
  const ownId = form.getValues("id");
  const others = useMemo(
    () =>
      sortByText(hosts, (host) => host.label)
        .filter((host) => host.id !== ownId)
        .map(hostChoice),
    [hosts, ownId],
  );
  const [newJumpHosts, username] = useWatch({ control: form.control, name: ["newJumpHosts", "username"] });
  const unsaved = newJumpHosts.map((host) => ({
    value: host.id,
    label: t("hosts.fields.newJumpHost", { label: host.label }),
    detail: formatAddress({ ...host, username: host.username ?? username }),
  }));
  const newAddress = unsaved.find((choice) => choice.value === value)?.detail;

  return (
    <SelectField
      label={t("hosts.fields.jumpHost")}
      help={newAddress ? t("hosts.fields.newJumpHostHelp", { address: newAddress }) : t("hosts.fields.jumpHostHelp")}
      error={useValidationText()(fieldState.error?.message)}
      value={value}
      choices={[{ value: "", label: t("hosts.fields.direct") }, ...unsaved, ...others]}
      onChange={onChange}
    />
  );
}

function StartupSnippetField({ form }: { form: HostForm }) {
  const { t } = useTranslation();
  const snippets = useRecords(useCore().store.snippets);
  const { value, onChange } = useController({ control: form.control, name: "startupSnippetId" }).field;
  const choices = useMemo(
    () =>
      sortSnippets(snippets).map((snippet) => ({ value: snippet.id, label: snippet.name, detail: excerpt(snippet) })),
    [snippets],
  );

  return (
    <SelectField
      label={t("snippets.startup.label")}
      help={t(snippets.length > 0 ? "snippets.startup.help" : "snippets.startup.none")}
      value={value}
      choices={[{ value: "", label: t("common.none") }, ...choices]}
      onChange={onChange}
    />
  );
}
