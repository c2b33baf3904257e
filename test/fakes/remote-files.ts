import { setTimeout as sleep } from "node:timers/promises";
import { randomUUID } from "node:crypto";
import { onTestFinished } from "vitest";
import { AppError } from "~/errors/app-error";
import { createTestCore, reaches } from "./core";
import { playFileCommand } from "./file-commands";
import { FakeSftpServer } from "./sftp";

export const bytesOf = (text) => new TextEncoder().encode(text);

/** The picker's and the share sheet's files, kept where a `FakeSftpServer` copies to and from. */
function deviceFilesOf({ device }) {
  let folders = 0;
  const shared = [];
  const saved = [];
  const under = (path) => [...device.keys()].filter((key) => key === path || key.startsWith(`${path}/`));
  const madeFolders = new Set();
  const entryAt = (enginePath) => ({
    enginePath,
    exists: async () => device.has(enginePath) || madeFolders.has(enginePath),
    read: async (offset, length) => device.get(enginePath).subarray(offset, offset + length),
    makeFolder: async () => void madeFolders.add(enginePath),
    removeFile: async () => void device.delete(enginePath),
  });
  const reopen = (id) => ({
    id,
    enginePath: id,
    at: (path) => entryAt(path ? `${id}/${path}` : id),
    append: async (bytes) => void device.set(id, Buffer.concat([device.get(id) ?? Buffer.of(), bytes])),
    share: async () => void shared.push(id),
    save: async () => saved.push(id) > 0,
    remove: async () => under(id).forEach((key) => device.delete(key)),
  });
  return {
    shared,
    saved,
    reopen,
    picked(name, text, size = bytesOf(text).length) {
      const path = `/picked/${++folders}`;
      device.set(path, bytesOf(text));
      const read = async (limit) => device.get(path).subarray(0, limit);
      return { name, size, read, keep: async () => path, release: reopen(path).remove };
    },
    /** `contents` maps each path to its text, or to null for a folder. */
    pickedFolder(name, contents) {
      const copy = reopen(`/picked/${++folders}`);
      madeFolders.add(copy.id);
      const entries = Object.entries(contents).map(([path, text]) => {
        if (text !== null) device.set(`${copy.id}/${path}`, bytesOf(text));
        return { path, isFolder: text === null, size: bytesOf(text ?? "").length };
      });
      return { name, entries, copy };
    },
    reserve: async (name) => reopen(`/outgoing/${++folders}/${name}`),
    sweep(keptIds) {
      const kept = new Set(keptIds.flatMap(under));
      for (const key of [...under("/picked"), ...under("/outgoing")]) if (!kept.has(key)) device.delete(key);
    },
  };
}

/** Makes a cut last as long as its connection. Otherwise the app would open SFTP again at once, and carry on. */
function oncePerConnection(sftp) {
  const served = new WeakSet();
  return (options, ended) => {
    if (!options.launch && served.has(ended)) throw new AppError("connectionLost");
    if (!options.launch) served.add(ended);
    return sftp.open(options, ended);
  };
}

/** A core with a session open on an SFTP server in memory. */
export async function connectToFakeFiles(sftp = new FakeSftpServer()) {
  const device = deviceFilesOf(sftp);
  const core = createTestCore({ files: device });
  const host = await core.addHost();
  const server = addServer("web.test", {
    sftp: oncePerConnection(sftp),
    onCommand: (command) => playFileCommand(sftp.disk, command),
  });

  function addServer(name, script) {
    const added = core.services.transport.addServer(`${name}:22`, script);
    const { algo, fingerprint: fingerprintSha256 } = added.script.hostKey;
    const address = { id: randomUUID(), host: name, port: 22 };
    core.store.knownHosts.put({ ...address, algo, fingerprintSha256, addedAt: host.createdAt });
    return added;
  }

  async function openTab(app = core) {
    const session = app.sessions.open(host);
    onTestFinished(() => app.sessions.closeAll());
    await reaches(session, "open");
    return { core: app, session, user: app.files.of(session).user, root: app.files.of(session).root };
  }

  async function reconnect() {
    tab.session.disconnect();
    tab.session.connect();
    await reaches(tab.session, "open");
  }

  const tab = await openTab();
  return {
    ...tab,
    sftp,
    disk: sftp.disk,
    device,
    server,
    openTab,
    /** Starts the app again on what it has stored, and connects. */
    relaunch: () => openTab(createTestCore(core.services)),
    reconnect,
    /** Edits the host's address and connects. A new name leads to `files`: under the same key, if they are the same. */
    async moveHost(name, files = undefined) {
      const hostKey = files === sftp ? server.script.hostKey : { algo: "ssh-ed25519", fingerprint: `SHA256:${name}` };
      if (files) addServer(name, { hostKey, sftp: oncePerConnection(files) });
      core.store.hosts.update(host.id, { host: name });
      await reconnect().then(idle);
    },
  };
}

/** Resolves once all that can happen at once has happened. The fakes themselves use no timers. */
export async function idle() {
  // On a slow machine, work that is `takingTurns` gives way to a timer, and does so again after each long turn.
  for (let quickPasses = 0; quickPasses < 2;) {
    const startedAt = process.uptime();
    await sleep(1);
    quickPasses = process.uptime() - startedAt < 0.015 ? quickPasses + 1 : 0;
  }
}
