import type { ForwardRequest } from "~/ssh/forward";
import { shortenName } from "~/store/copy-name";
import { DEFAULT_KEEP_ALIVE_SEC, type Host, hostSchema } from "~/store/hosts";
import type { Tunnel } from "~/store/tunnels";
import { requestOf } from "~/tunnels/route";
import { groupBy } from "~/utils/group-by";
import { ImportError } from "../import-error";
import { MOST_RECORDS } from "../limits";
import { type HostUpdate, type ImportChoices, type ImportContext, type ImportPlan, planTunnel } from "../plan";
import type { Config } from "./blocks";
import { ALGORITHM_OPTIONS, allowsLegacy, isOff, isOn } from "./directives";
import type { ChosenKeys, KeyChooser } from "./key-chooser";
import type { Resolver } from "./resolver";
import { routeOf, type Stop } from "./route";

/** A destination is an account on a machine, with the way there. */
type Destination = Pick<Host, "host" | "port" | "username" | "jumpHostId">;

/** A host planner adds a config's hosts and tunnels to a plan. A host that is already saved gets an update instead. */
export class HostPlanner {
  private readonly savedByLabel: Map<string, Host[]>;
  private readonly savedByDestination: Map<string, Host[]>;
  private readonly savedTunnels: Map<string, Tunnel[]>;
  /** A config has no ids, so a stop's label and destination tell which host it has become. */
  private readonly idsByStop = new Map<string, string>();
  /** These are the hosts that stops have become, as they will be after the import. */
  private readonly planned = new Map<string, Host>();
  private readonly updates = new Map<string, HostUpdate>();
  /** For each forward of the config, these are the machines on which a tunnel already listens by itself. */
  private readonly listeners = new Map<ForwardRequest, Set<string>>();

  constructor(
    private readonly context: ImportContext,
    private readonly plan: ImportPlan,
    private readonly config: Config,
    private readonly keyChooser: KeyChooser,
    private readonly choices: ImportChoices,
  ) {
    const hosts = context.store.hosts.all().filter(({ isTemporary }) => !isTemporary);
    this.savedByLabel = groupBy(hosts, ({ label }) => label.toLowerCase());
    this.savedByDestination = groupBy(
      hosts.filter(({ label }) => !config.aliases.has(label)),
      destinationKey,
    );
    this.savedTunnels = groupBy(context.store.tunnels.all(), ({ hostId }) => hostId);
  }

  /** Throws `UsernameNeeded` if a host has no `User` and the resolver has no default. */
  addAliases(resolver: Resolver): void {
    for (const [alias, line] of this.config.aliases) {
      const route = routeOf(resolver, alias, (label) => this.savedByLabel.get(label.toLowerCase())?.[0]);
      if (!Array.isArray(route)) {
        this.plan.notes.push({ reason: route.reason, line: route.line ?? line, text: alias });
      } else if (this.wouldLoop(route)) {
        this.plan.notes.push({ reason: "jumpLoop", line, text: alias });
      } else {
        let hostId = route[0]!.saved?.jumpHostId;
        for (const stop of route) hostId = this.addStop(stop, hostId);
        this.addTunnels(this.planned.get(hostId!)!, route.at(-1)!);
      }
    }
    for (const host of this.findRedirectedHosts()) this.withdrawGrants(host);
  }

  /** Finds the saved hosts that may lead to another machine, by their own update or by an accepted one on their route. */
  private findRedirectedHosts(): Set<Host> {
    const byJumpHost = groupBy(this.context.store.hosts.all(), ({ jumpHostId }) => jumpHostId ?? "");
    const updated: Host[] = [];
    const behind = new Set<Host>();
    const addHostsBehind = ({ id }: Host): void => byJumpHost.get(id)?.forEach((host) => behind.add(host));
    for (const { saved, changes, isAccepted } of this.updates.values()) {
      const hasMoved = ["host", "port", "jumpHostId"].some((field) => field in changes);
      if (hasMoved || changes.username || changes.hostKeyAlias) updated.push(saved);
      if (hasMoved && isAccepted) addHostsBehind(saved);
    }
    // This also visits the hosts that it adds.
    behind.forEach(addHostsBehind);
    return new Set([...updated, ...behind]);
  }

  /** A file must not be able to give another machine a password or the clipboard. */
  private withdrawGrants(saved: Host): void {
    const { credentialId, missingCredential, programsCopy } = { ...saved, ...this.updates.get(saved.id)?.changes };
    const withdrawn: Partial<Host> = {
      ...(this.context.store.credentials.get(credentialId)?.type === "password" && { credentialId: undefined }),
      ...(missingCredential && saved.authMethod === "password" && { missingCredential: undefined }),
      ...(programsCopy === "always" && { programsCopy: undefined }),
    };
    if (Object.keys(withdrawn).length > 0) Object.assign(this.updateOf(saved).changes, withdrawn);
  }

  /** A route that starts at a saved host goes by that host's own jump hosts, and one of them may be on the route too. */
  private wouldLoop([first, ...rest]: Stop[]): boolean {
    const labels = new Set(rest.map(({ label }) => label.toLowerCase()));
    const passed = new Set<Host>();
    for (let host = first?.saved; host; host = this.hostAfterImport(host.jumpHostId)) {
      if (passed.has(host) || labels.has(host.label.toLowerCase())) return true;
      passed.add(host);
    }
    return false;
  }

  private hostAfterImport(id = ""): Host | undefined {
    return this.planned.get(id) ?? this.context.store.hosts.get(id);
  }

  /** Returns the id of the host that stands for the stop. */
  private addStop(stop: Stop, jumpHostId: string | undefined): string {
    const destination = { host: stop.host, port: stop.port, username: stop.username, jumpHostId };
    if (stop.saved && destinationKey(stop.saved) === destinationKey(destination)) return stop.saved.id;
    const stopKey = stop.label + destinationKey(destination);
    const knownId = this.idsByStop.get(stopKey);
    if (knownId) return knownId;

    const label = shortenName(stop.label.trim() || stop.host);
    const keys = this.keyChooser.choose(stop);
    const saved = this.findSaved(label, stop, destination);
    const host = saved ? this.updateHost(saved, stop, destination, keys) : this.addHost(label, stop, destination, keys);
    if (!saved?.credentialId) {
      this.plan.notes.push(...keys.notes);
      if (keys.couldUseSavedKeys) this.plan.hostsForSavedKeys++;
    }
    this.planned.set(host.id, host);
    if (this.idsByStop.set(stopKey, host.id).size > MOST_RECORDS) throw new ImportError("tooMany");
    return host.id;
  }

  /** Finds the saved host that a stop means: one with its label, or else one that the user has named otherwise. */
  private findSaved(label: string, stop: Stop, destination: Destination): Host | undefined {
    const isFree = ({ id }: Host): boolean => !this.planned.has(id);
    const key = destinationKey(destination);
    const namesakes = this.savedByLabel
      .get(label.toLowerCase())
      ?.filter((host) => host.label === label && isFree(host));
    return (
      namesakes?.find((host) => destinationKey(host) === key) ??
      // A label that was cut short may be another alias's.
      (label === stop.label ? namesakes?.[0] : undefined) ??
      this.savedByDestination.get(key)?.find(isFree)
    );
  }

  private addHost(label: string, stop: Stop, destination: Destination, keys: ChosenKeys): Host {
    const { resumeWithTmux, useMosh } = this.context.store.settings.get();
    const host = hostSchema.parse({
      id: this.context.newId(),
      label,
      createdAt: new Date().toISOString(),
      keepAliveSec: DEFAULT_KEEP_ALIVE_SEC,
      resumeWithTmux,
      useMosh: useMosh && !destination.jumpHostId,
      ...destination,
      ...statedFields(stop),
      ...keys.fields,
      forwardedKeyIds: keys.forwardedKeyIds,
    });
    this.plan.hosts.push(host);
    if (stop.undefinedAt)
      this.plan.notes.push({ reason: "undefinedJumpHost", text: stop.alias, line: stop.undefinedAt });
    return host;
  }

  /** What the config says nothing of, such as the host's group or tmux, stays as the user set it. */
  private updateHost(saved: Host, stop: Stop, destination: Destination, keys: ChosenKeys): Host {
    const host = saved.host.toLowerCase() === destination.host ? saved.host : destination.host;
    const wanted: Partial<Host> = { ...destination, host, ...statedFields(stop) };
    if (!saved.forwardedKeyIds || isOff(stop.settings.options.forwardagent))
      wanted.forwardedKeyIds = keys.forwardedKeyIds;

    const credential = this.context.store.credentials.get(saved.credentialId);
    const { credentialId, candidateKeyIds = [credentialId] } = keys.fields;
    if (credential ? keys.areNamed && !candidateKeyIds.includes(credential.id) : credentialId) {
      Object.assign(wanted, keys.fields);
    }

    const changes = Object.entries(wanted).filter(([field, value]) => saved[field as keyof Host] !== value);
    if (changes.length === 0) {
      this.plan.duplicates.hosts++;
      return saved;
    }
    const update = this.updateOf(saved);
    update.changes = Object.fromEntries(changes);
    return update.isAccepted ? { ...saved, ...update.changes } : saved;
  }

  private updateOf(saved: Host): HostUpdate {
    let update = this.updates.get(saved.id);
    if (update) return update;
    // A host that was planned with no change has been counted as a duplicate.
    if (this.planned.has(saved.id)) this.plan.duplicates.hosts--;
    update = { saved, changes: {}, tunnels: [], isAccepted: !this.choices.declinedUpdates.has(saved.id) };
    this.updates.set(saved.id, update);
    this.plan.updates.push(update);
    return update;
  }

  private addTunnels(host: Host, { settings }: Stop): void {
    if (isOn(settings.options.clearallforwardings)) return;
    const { store, newId } = this.context;
    const wanted = new Map(settings.forwards.map((forward) => [forwardKey(forward), forward]));
    const saved = this.savedTunnels.get(host.id) ?? [];
    const outdated = groupBy(
      saved.filter((tunnel) => !wanted.has(forwardKey(tunnel))),
      listenerKey,
    );
    for (const tunnel of saved) if (wanted.delete(forwardKey(tunnel))) this.plan.duplicates.tunnels++;

    for (const forward of wanted.values()) {
      const edited = outdated.get(listenerKey(forward))?.shift();
      if (edited) {
        this.updateOf(host).tunnels.push({ ...edited, ...forward });
      } else {
        const autoStart = this.claimListener(forward, host);
        planTunnel(this.plan, store, { ...forward, id: newId(), hostId: host.id, autoStart });
        if (!autoStart) this.plan.notes.push({ reason: "sharedForward", text: host.label });
        if (this.plan.tunnels.length > MOST_RECORDS) throw new ImportError("tooMany");
      }
    }
  }

  /** ssh opens a forward with every connection. One line may apply to several hosts, and only one can have its port. */
  private claimListener(forward: ForwardRequest, host: Host): boolean {
    const machine = forward.type === "remote" ? destinationKey({ ...host, username: "" }) : "this device";
    const machines = this.listeners.get(forward) ?? new Set();
    const isFree = !machines.has(machine);
    this.listeners.set(forward, machines.add(machine));
    return isFree;
  }
}

/** Gives the fields for which the config has a setting. */
function statedFields({ settings: { options } }: Stop): Partial<Host> {
  return {
    ...(options.keepAlive && { keepAliveSec: Number(options.keepAlive.value) }),
    ...(options.hostkeyalias?.value && { hostKeyAlias: options.hostkeyalias.value }),
    ...(ALGORITHM_OPTIONS.some((name) => allowsLegacy(options[name])) && { legacyAlgorithms: true }),
  };
}

function destinationKey({ host, port, username, jumpHostId }: Destination): string {
  return JSON.stringify([host.toLowerCase(), port, username, jumpHostId]);
}

function forwardKey(forward: ForwardRequest): string {
  return JSON.stringify(requestOf(forward));
}

function listenerKey({ type, bindPort }: ForwardRequest): string {
  return `${type} ${bindPort}`;
}
