import { useRouter } from "expo-router";
import { useTranslation } from "react-i18next";
import { TextButton } from "~/components/text-button";
import type { Refusal } from "~/connections/sign-in/refusal";
import { needsRenewal } from "~/keychain/certificate";

interface RenewLinkProps {
  refusal: Refusal | undefined;
  onLeave?: () => void;
}

/** This link leads to the page of a refused key, if its certificate is out of date. */
export function RenewLink({ refusal, onLeave }: RenewLinkProps) {
  const { t } = useTranslation();
  const router = useRouter();
  const key = refusal?.key;
  if (!key || !needsRenewal(key)) return null;
  const open = () => {
    onLeave?.();
    router.navigate(`/keychain/${key.id}`);
  };
  return <TextButton role="link" className="items-center" label={t("signIn.certificate.renew")} onPress={open} />;
}
