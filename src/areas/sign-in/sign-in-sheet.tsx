import { useRouter } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { formatAddress } from "~/addresses/address";
import { Banner } from "~/components/banner";
import { Button } from "~/components/button";
import { CodeBlock } from "~/components/code-block";
import { Fields } from "~/components/fields";
import { Sheet } from "~/components/sheet";
import { Text } from "~/components/text";
import { TextButton } from "~/components/text-button";
import type { SignInContext } from "~/connections/prompts";
import { inertText } from "~/terminal/text";
import { LinkButtons } from "./link-buttons";
import { RenewLink } from "./renew-link";
import { useRefusalText } from "./use-refusal-text";

interface SignInSheetProps extends SignInContext {
  /** This is absent where pressing a row is the answer. */
  onSubmit?: () => void;
  onCancel: () => void;
  children: ReactNode;
}

/** Every sign-in question has this frame. It names the host, so that one server cannot pose as another. */
export function SignInSheet({ host, refused, banner, onSubmit, onCancel, children }: SignInSheetProps) {
  const { t } = useTranslation();
  const router = useRouter();
  const refusalText = useRefusalText();
  const edit = () => {
    onCancel();
    router.navigate(`/hosts/${host.id}`);
  };
  const words = inertText(banner, "\n").trim();
  // A few lines may say what to type. A page of legal text must not push the fields out of view.
  const brief = words.length <= 160 && words.split("\n").length <= 4;
  const notice = words ? (
    <Fields>
      <CodeBlock>{words}</CodeBlock>
      <LinkButtons text={words} />
    </Fields>
  ) : null;

  return (
    <Sheet title={t("session.signIn.title", { label: host.label })}>
      <Text variant="detail" className="px-4 pb-2">
        {formatAddress(host)}
      </Text>
      {refused ? (
        <Banner text={t("errors.authFailed")} detail={refusalText(refused)}>
          <TextButton role="link" label={t("hosts.edit")} onPress={edit} />
          <RenewLink refusal={refused} onLeave={onCancel} />
        </Banner>
      ) : null}
      {brief ? notice : null}
      {children}
      <Fields>
        {onSubmit ? <Button label={t("session.signIn.submit")} onPress={onSubmit} /> : null}
        <Button kind="secondary" label={t("common.cancel")} onPress={() => onCancel()} />
      </Fields>
      {brief ? null : notice}
    </Sheet>
  );
}
