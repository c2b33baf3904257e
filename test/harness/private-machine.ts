import { spawn } from "node:child_process";
import { randomUUID } from "node:crypto";
import { once } from "node:events";
import path from "node:path";
import { quote } from "shlex";
import { ScriptError } from "../../scripts/lib/main";
import { ROOT } from "../../scripts/lib/paths";
import { findProgram } from "../../scripts/lib/programs";
import { capture } from "../../scripts/lib/run";
import { serveProgram } from "./inetd";
import { describeKeyFile, generateKeyFile } from "./ssh-keygen";
import { tempFolder } from "./temp-folder";

const ENV = { PATH: "/usr/sbin:/usr/bin:/sbin:/bin" };
const IS_ROOT = process.getuid?.() === 0;
const UNIX_AUTH = "auth required pam_unix.so nodelay";
const UNIX_REST = [
  "account required pam_unix.so",
  "password required pam_unix.so sha512",
  "session required pam_unix.so",
];

interface PrivateMachineOptions {
  /** The lines of `/etc/sudoers`. By default, `admin` may run anything after giving the password. */
  sudoers?: string[];
  /** The `auth` lines of each service's PAM stack. By default, both ask for the Unix password. */
  pam?: { sshd?: string[]; sudo?: string[] };
  /** `sshd_config` keywords. By default, only the key signs in. */
  config?: Record<string, string | number>;
}

/**
 * Starts OpenSSH on what looks like a machine of its own: it has a real root, an ordinary account `admin`, real PAM and
 * real sudo. Its `/etc`, `/home`, `/root`, `/run`, `/srv`, `/tmp` and `/var` exist only in a private mount namespace, so
 * tests read and write them through `asRoot`. All other folders are this machine's own. `stop` ends all its processes.
 */
export async function startPrivateMachine({
  sudoers = ["admin ALL=(ALL) ALL"],
  pam,
  config,
}: PrivateMachineOptions = {}) {
  const sshd = findProgram("OpenSSH's server", "sshd");
  const { hostKey, hostPrivateKey, userKey } = await generateKeys();
  const password = `it's "$HOME" \\ 100% ü ${randomUUID()}`;
  const keywords = {
    HostKey: "/etc/ssh/host_key",
    UsePAM: "yes",
    PasswordAuthentication: "no",
    KbdInteractiveAuthentication: "no",
    Subsystem: "sftp internal-sftp",
    ...config,
  };
  const files = {
    "/etc/passwd": [
      "root:x:0:0::/root:/bin/bash",
      "sshd:x:100:100::/run/sshd:/bin/false",
      "admin:x:1000:1000::/home/admin:/bin/bash",
    ],
    "/etc/group": ["root:x:0:", "tty:x:5:", "sshd:x:100:", "admin:x:1000:"],
    "/etc/shadow": ["root:*:1::::::", "admin:*:1::::::"],
    "/etc/nsswitch.conf": ["passwd: files", "group: files", "shadow: files", "hosts: files"],
    "/etc/login.defs": [],
    "/etc/profile": ["PS1='\\$ '"],
    "/etc/sudoers": ["Defaults logfile=/var/log/sudo.log, loglinelen=0, !fqdn, !mailerpath", ...sudoers],
    "/etc/pam.d/sshd": [...(pam?.sshd ?? [UNIX_AUTH]), ...UNIX_REST],
    "/etc/pam.d/sudo": [...(pam?.sudo ?? [UNIX_AUTH]), ...UNIX_REST],
    "/etc/pam.d/other": [UNIX_AUTH, ...UNIX_REST],
    "/etc/ssh/sshd_config": Object.entries(keywords).map((entry) => entry.join(" ")),
    "/etc/ssh/host_key": [hostPrivateKey],
    "/home/admin/.ssh/authorized_keys": [userKey.publicKey],
  };

  const namespace = await createNamespace();
  try {
    await namespace.asRoot(
      [
        "mkdir -p /etc/pam.d /etc/ssh /home/admin/.ssh /var/lib /var/log",
        "ln -s /run /var/run",
        ...Object.entries(files).map(([file, lines]) => `printf '%s\\n' ${quote(lines.join("\n"))} >${file}`),
        'echo "127.0.0.1 localhost $(uname -n)" >/etc/hosts',
        "chmod 600 /etc/shadow /etc/ssh/host_key /etc/sudoers",
        "chown -R admin:admin /home/admin",
        `printf '%s\\n' ${quote(`admin:${password}`)} | chpasswd --crypt-method SHA512`,
        `${sshd} -t`,
      ].join("\n"),
    );
    const server = await serveProgram(namespace.nsenter, [...namespace.enter, sshd, "-i", "-e"], ENV);
    return {
      ...server,
      ...userKey,
      username: "admin",
      password,
      home: "/home/admin",
      hostKey,
      asRoot: namespace.asRoot,
      stop: () => namespace.stop().then(server.stop),
    };
  } catch (error) {
    await namespace.stop();
    throw error;
  }
}

async function generateKeys() {
  const folder = await tempFolder();
  try {
    const [host, userKey] = await Promise.all(
      ["host", "user"].map((name) => generateKeyFile(path.join(folder.path, name))),
    );
    const hostKey = await describeKeyFile(path.join(folder.path, "host.pub"));
    return { hostKey, hostPrivateKey: host!.privateKey, userKey: userKey! };
  } finally {
    await folder.remove();
  }
}

/** Any user but root also gets a user namespace, in which their subordinate ids stand for the other accounts. */
async function createNamespace() {
  const unshare = findProgram("Linux's unshare", "unshare");
  const nsenter = findProgram("Linux's nsenter", "nsenter");
  const SUDO = findProgram("sudo", "sudo");
  if (!IS_ROOT) findProgram("uidmap", "newuidmap");

  const script = path.join(ROOT, "test/harness/private-machine.sh");
  const asUser = IS_ROOT ? [] : ["--map-root-user", "--map-auto"];
  const args = [...asUser, "--mount", "--propagation=private", "--pid", "--fork", "--mount-proc", "sh", script];
  const holder = spawn(unshare, args, { env: { ...ENV, SUDO }, stdio: ["pipe", "pipe", "inherit"] });
  const closed = once(holder, "close");
  if (!(await Promise.race([once(holder.stdout, "data"), closed.then(() => false)]))) {
    throw new ScriptError("A private mount namespace is needed. Run as root, or as a user listed in /etc/subuid.");
  }

  const ns = `/proc/${holder.pid}/ns`;
  const enter = [...(IS_ROOT ? [] : [`--user=${ns}/user`]), `--mount=${ns}/mnt`, `--pid=${ns}/pid_for_children`];
  return {
    nsenter,
    enter,
    /** Runs a shell script as the machine's root, and returns its output. It rejects if a command fails. */
    asRoot: async (commands: string) => {
      // A process id can be given out again, and would then lead into this machine's own namespace.
      if (holder.exitCode !== null || holder.signalCode !== null) throw new Error("The private machine has stopped");
      return capture(nsenter, [...enter, "sh", "-ec", `umask 022\n${commands}`], { env: ENV });
    },
    stop: async () => {
      holder.stdin.end();
      await closed;
    },
  };
}
