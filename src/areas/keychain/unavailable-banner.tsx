import { useQuery } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { Banner } from "~/components/banner";
import { TextButton } from "~/components/text-button";
import { useCore } from "~/hooks/use-core";
import type { Credential } from "~/store/credentials";

/** Shown when the credential's secret cannot be read, as after a backup is restored to another device. */
export function UnavailableBanner({ credential, onEnter }: { credential: Credential; onEnter: () => void }) {
  const { t } = useTranslation();
  const { keychain } = useCore();
  const { isError } = useQuery({
    queryKey: ["secret-readable", credential.secretRef],
    // The secret itself stays out of the cache.
    queryFn: () => keychain.readSecret(credential).then(() => true),
    gcTime: 0,
  });

  return isError ? (
    <Banner text={t("errors.credentialUnavailable")} detail={t("session.advice.credentialUnavailable")}>
      <TextButton role="link" label={t("keychain.enterAgain")} onPress={onEnter} />
    </Banner>
  ) : null;
}
