import { useTranslation } from "react-i18next";
import type { Refusal } from "~/connections/sign-in/refusal";
import { useFormat } from "~/hooks/use-format";
import { parseCertificate, validityOf } from "~/keychain/certificate";
import type { KeyCredential } from "~/store/credentials";

/** Returns the function that says what a server refused, and names a certificate that is out of date as the cause. */
export function useRefusalText(): (refusal: Refusal) => string {
  const { t } = useTranslation();
  const format = useFormat();

  const describeKey = ({ name, certificate: line }: KeyCredential): string => {
    if (!line) return t("signIn.refused.key", { name });
    const certificate = parseCertificate(line);
    const validity = validityOf(certificate);
    if (validity === "valid") {
      return t("signIn.refused.certificate", {
        name,
        principals: certificate.principals.join(", ") || t("common.none"),
      });
    }
    const time = format.dateTime(validity === "expired" ? certificate.validBefore : certificate.validAfter);
    return t(`signIn.refused.${validity}`, { name, time });
  };

  return ({ key, password, responses }) => {
    const typed = password ? (responses ? "passwordOrAnswer" : "password") : responses && "answer";
    return [key && describeKey(key), typed && t(`signIn.refused.${typed}`)].filter(Boolean).join(" ");
  };
}
