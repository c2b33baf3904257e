import { useTranslation } from "react-i18next";
import { Linking } from "react-native";
import { Button } from "~/components/button";
import { linksIn } from "~/connections/sign-in/banners";
import { useAttempt } from "~/hooks/use-attempt";

const MOST_LINKS = 3;

/** Gives each link in a server's text a button, which names the site that it opens. */
export function LinkButtons({ text, kind = "secondary" }: { text: string; kind?: "primary" | "secondary" }) {
  const { t } = useTranslation();
  const attempt = useAttempt();
  // A legal notice comes before the link that the server waits for.
  return linksIn(text)
    .slice(-MOST_LINKS)
    .map(({ url, host }) => (
      <Button
        key={url}
        kind={kind}
        label={t("signIn.openLink", { host })}
        onPress={() => attempt(() => Linking.openURL(url))}
      />
    ));
}
