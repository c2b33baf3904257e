import { useLocalSearchParams, useRouter } from "expo-router";
import { useTranslation } from "react-i18next";
import type { Action } from "~/components/sheets/choices";
import { useCore } from "~/hooks/use-core";
import type { Credential } from "~/store/credentials";
import type { Host } from "~/store/hosts";

type OnSaved = (credential: Credential) => unknown;
type Page = "generate" | "import" | "password" | `replace/${string}`;

/** A route takes only text, so it is given a number that stands for its opener's callback. */
let opener: { request: number; onSaved?: OnSaved } = { request: 0 };

function useOpenPage(): (page: Page, onSaved?: OnSaved) => void {
  const router = useRouter();
  return (page, onSaved) => router.push(`/keychain/${page}?request=${remember(onSaved)}`);
}

function remember(onSaved: OnSaved | undefined): number {
  opener = { request: opener.request + 1, onSaved };
  return opener.request;
}

/** Returns the function with which a page tells its opener of the credential that it saved. */
export function useTellOpener(): OnSaved {
  const { request } = useLocalSearchParams<{ request?: string }>();
  return (credential) => Number(request) === opener.request && opener.onSaved?.(credential);
}

/** Lists the ways to add a credential. Each opens a page above the present screen, which keeps its draft. */
export function useAddCredential(onSaved?: OnSaved): { keys: Action[]; all: Action[] } {
  const { t } = useTranslation();
  const open = useOpenPage();
  const keys: Action[] = [
    { icon: "plus-circle", label: t("keychain.add.generate"), run: () => open("generate", onSaved) },
    { icon: "download", label: t("keychain.add.import"), run: () => open("import", onSaved) },
  ];
  const password: Action = { icon: "lock", label: t("keychain.add.password"), run: () => open("password", onSaved) };
  return { keys, all: [...keys, password] };
}

/** Returns the function that asks for a host's unreadable secret again, and calls `onSaved` once it is stored. */
export function useEnterSecretAgain(): (host: Host, onSaved?: () => void) => void {
  const { hosts, credentials } = useCore().store;
  const router = useRouter();
  const open = useOpenPage();
  return (host, onSaved) => {
    const credential = credentials.get(hosts.get(host.id)?.credentialId);
    // Without one of its own, the host failed on a key that was picked while signing in.
    if (credential) open(`replace/${credential.id}`, onSaved);
    else router.navigate("/keychain");
  };
}
