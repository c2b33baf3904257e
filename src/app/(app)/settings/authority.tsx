import { zodResolver } from "@hookform/resolvers/zod";
import { useForm, useFormState } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { PasteOrFile } from "~/areas/keychain/paste-or-file";
import { Fields } from "~/components/fields";
import { FormText } from "~/components/form-text";
import { ScrollScreen } from "~/components/screen";
import { useDiscardGuard } from "~/components/sheets/use-discard-guard";
import { SubmitButton } from "~/components/submit-button";
import { Text } from "~/components/text";
import { useAttempt } from "~/hooks/use-attempt";
import { useCore } from "~/hooks/use-core";
import { authorityFormSchema, hostsOfAuthorityLine } from "~/keychain/authority-form";
import { addRules } from "~/keychain/host-key-rules";

export default function AuthorityRoute() {
  const { t } = useTranslation();
  const { store, services } = useCore();
  const attempt = useAttempt();
  const form = useForm({ defaultValues: { hosts: "", publicKey: "" }, resolver: zodResolver(authorityFormSchema) });
  const { control } = form;
  const { isDirty, isSubmitted } = useFormState({ control });
  const leave = useDiscardGuard(isDirty);

  const setPublicKey = (text: string) => {
    const options = { shouldDirty: true, shouldValidate: isSubmitted };
    const hosts = hostsOfAuthorityLine(text);
    form.setValue("publicKey", text, options);
    if (hosts && !form.getValues("hosts")) form.setValue("hosts", hosts, options);
  };
  const save = form.handleSubmit((draft) => {
    addRules(store, [draft], () => services.cipher.randomId());
    leave();
  });

  return (
    <ScrollScreen
      title={t("signIn.authority.title")}
      actions={<SubmitButton busy={false} onPress={() => attempt(save)} />}
    >
      <Fields>
        <Text tone="muted">{t("signIn.authority.help")}</Text>
        <FormText
          multiline
          control={control}
          name="publicKey"
          label={t("keychain.publicKey")}
          help={t("signIn.authority.keyHelp")}
          onChangeText={setPublicKey}
        />
        <PasteOrFile onText={setPublicKey} />
        <FormText
          control={control}
          name="hosts"
          label={t("signIn.authority.hosts")}
          help={t("signIn.authority.hostsHelp")}
          placeholder="*.example.com"
        />
      </Fields>
    </ScrollScreen>
  );
}
