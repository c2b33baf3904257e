import type { TFunction } from "i18next";
import { useTranslation } from "react-i18next";
import { CodeBlock } from "~/components/code-block";
import { hostChoice } from "~/components/host-choice";
import { showBlockedByHosts } from "~/components/sheets/blocked-by-hosts";
import { type Action, type Choice, showChoices } from "~/components/sheets/choices";
import { showConfirm } from "~/components/sheets/confirm";
import { showTextPrompt } from "~/components/sheets/text-prompt";
import { useCore } from "~/hooks/use-core";
import { useCredentialType } from "~/hooks/use-credentials";
import { showToast } from "~/hooks/use-toast";
import { groupNames } from "~/hosts/groups";
import { nameField } from "~/store/fields";
import type { Host } from "~/store/hosts";
import { sortByText } from "~/utils/sort";

const MOST_LABELS = 8;
const MOST_DEPENDENTS = 50;

const idsOf = (hosts: readonly Host[]): string[] => hosts.map(({ id }) => id);

/** Asks for a group's name, and resolves with it trimmed. */
export async function askGroupName(t: TFunction, title: string, initial?: string): Promise<string | undefined> {
  const submit = (text: string) => (nameField.safeParse(text).success ? undefined : t("validation.name"));
  return (await showTextPrompt({ title, initial, label: t("common.name"), confirm: t("common.save"), submit }))?.trim();
}

/** Lists the changes that can be made to several saved hosts at once. */
export function useBulkChanges(): (hosts: readonly Host[]) => Action[] {
  const { t } = useTranslation();
  const { store, hostBook } = useCore();
  const typeOf = useCredentialType();

  return (hosts) => {
    const ids = idsOf(hosts);
    const report = (count: number) => showToast(t("hosts.bulk.changed", { count }));
    const update = (changes: Partial<Host>) => {
      hostBook.updateAll(ids, changes);
      report(ids.length);
    };

    /** Offers values for a field. The one that all the hosts have already is checked. */
    function choose<Field extends keyof Host>(field: Field, title: string, choices: Choice<Host[Field]>[]) {
      const values = [...new Set(hosts.map((host) => host[field]))];
      const selected = values.length === 1 ? { value: values[0]! } : undefined;
      return showChoices({ title, choices, selected, aboutHostIds: ids });
    }

    async function setGroup() {
      const choice = await choose("groupName", t("hosts.fields.group"), [
        { value: "", label: t("hosts.groups.new") },
        { value: undefined, label: t("hosts.list.ungrouped") },
        ...groupNames(store.hosts.all()).map((name) => ({ value: name, label: name })),
      ]);
      const isNew = choice?.value === "";
      const groupName = isNew ? await askGroupName(t, t("hosts.groups.new")) : choice?.value;
      if (isNew ? groupName : choice) update({ groupName });
    }

    async function setCredential() {
      const saved = sortByText(store.credentials.all(), ({ name }) => name);
      const choice = await choose("credentialId", t("hosts.fields.credential"), [
        { value: undefined, label: t("keychain.askForKey") },
        ...saved.map((credential) => ({ value: credential.id, label: credential.name, detail: typeOf(credential) })),
      ]);
      if (!choice) return;
      hostBook.setCredential(ids, store.credentials.get(choice.value));
      report(ids.length);
    }

    async function setJumpHost() {
      const saved = sortByText(store.hosts.all(), ({ label }) => label);
      const choice = await choose("jumpHostId", t("hosts.fields.jumpHost"), [
        { value: undefined, label: t("hosts.fields.direct") },
        ...saved.map(hostChoice),
      ]);
      if (choice) report(hostBook.setJumpHost(ids, choice.value));
    }

    async function setTmux() {
      const choice = await choose("resumeWithTmux", t("hosts.fields.resumeWithTmux"), [
        { value: true, label: t("common.on"), detail: t("hosts.fields.resumeWithTmuxHelp") },
        { value: false, label: t("common.off") },
      ]);
      if (choice) update({ resumeWithTmux: choice.value });
    }

    const arePinned = hosts.every((host) => host.isPinned);
    const areMarked = hosts.every((host) => host.isProduction);
    return [
      { icon: "folder", label: t("hosts.bulk.group"), startsGroup: true, run: setGroup },
      { icon: "key", label: t("hosts.bulk.credential"), run: setCredential },
      { icon: "git-commit", label: t("hosts.bulk.jumpHost"), run: setJumpHost },
      { icon: "layers", label: t("hosts.fields.resumeWithTmux"), run: setTmux },
      { icon: "star", label: t(arePinned ? "hosts.unpin" : "hosts.pin"), run: () => update({ isPinned: !arePinned }) },
      {
        icon: "alert-octagon",
        label: t(areMarked ? "hosts.production.unmark" : "hosts.production.mark"),
        run: () => update({ isProduction: !areMarked }),
      },
    ];
  };
}

/** Returns the function that asks, deletes hosts, and resolves with whether it did. */
export function useDeleteHosts(): (hosts: readonly Host[]) => Promise<boolean> {
  const { t } = useTranslation();
  const { hostBook } = useCore();

  return async (hosts) => {
    const ids = idsOf(hosts);
    const isOne = hosts.length === 1;
    const label = isOne ? hosts[0]!.label : t("hosts.count", { count: hosts.length });
    const dependents = hostBook.dependents(ids).slice(0, MOST_DEPENDENTS);
    if (dependents.length > 0) {
      const jumpHosts = hosts.filter(({ id }) => dependents.some(({ jumpHostId }) => jumpHostId === id));
      const message = t("hosts.blocked.message", { label: jumpHosts.map((host) => host.label).join(", ") });
      await showBlockedByHosts({ title: t("hosts.blocked.title"), message, hosts: dependents });
      return false;
    }

    const labels = hosts.slice(0, MOST_LABELS).map((host) => host.label);
    if (hosts.length > MOST_LABELS) labels.push("…");
    const confirmed = await showConfirm({
      aboutHostIds: ids,
      title: t("hosts.delete.title", { label }),
      message: t(isOne ? "hosts.delete.message" : "hosts.delete.several"),
      detail: isOne ? undefined : <CodeBlock>{labels.join("\n")}</CodeBlock>,
      confirm: t("common.delete"),
      destructive: true,
    });
    if (confirmed) hostBook.remove(ids);
    return confirmed ?? false;
  };
}
