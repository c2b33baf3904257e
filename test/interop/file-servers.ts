import { startDropbear, startOpenSsh, startProFtpd, startRclone } from "../harness";
import { sftpServer } from "./files-support";

type Operation = "makeFolder" | "rename" | "remove" | "chmod" | "resumeUpload" | "readGrowing" | "writeInPlace";

interface FileServer {
  name: string;
  start(): ReturnType<typeof startRclone>;
  /** The server is set up to refuse these, or cannot do them. */
  refuses: Operation[];
  newFileMode: number;
  /** This is false for a restriction that has no bearing on how a file's bytes move. */
  movesBytesItsOwnWay: boolean;
}

function server(name: string, start: FileServer["start"], traits: Partial<FileServer> = {}): FileServer {
  return { name, start, refuses: [], newFileMode: 0o644, movesBytesItsOwnWay: true, ...traits };
}

/** Whelk does some of its work by commands where it can, so each restriction is tried with and without them. */
function restrictedOpenSsh(flags: string, traits: Partial<FileServer> = {}): FileServer[] {
  return Object.entries({
    OpenSSH: { Subsystem: sftpServer(flags) },
    "SFTP-only OpenSSH": { ForceCommand: `internal-sftp ${flags}` },
  }).map(([name, config]) =>
    server(`${name} ${flags}`, () => startOpenSsh({ config }), { movesBytesItsOwnWay: false, ...traits }),
  );
}

function restrictedProFtpd(config: string[], traits: Partial<FileServer> = {}): FileServer {
  return server(`ProFTPD ${config[0]}`, () => startProFtpd({ config }), { movesBytesItsOwnWay: false, ...traits });
}

const denying = (commands: string) => [`<Limit ${commands}>`, "DenyAll", "</Limit>"];

export const FILE_SERVERS: FileServer[] = [
  server("OpenSSH", startOpenSsh),
  server("Dropbear", startDropbear),
  server("ProFTPD", startProFtpd),
  // rclone fails the reads of a file that is growing, for OpenSSH's sftp too.
  server("rclone", startRclone, { refuses: ["chmod", "resumeUpload", "readGrowing"] }),

  ...restrictedOpenSsh("-u 0117", { newFileMode: 0o660 }),
  ...restrictedOpenSsh("-P mkdir,rmdir", { refuses: ["makeFolder"] }),
  ...restrictedOpenSsh("-P rename,posix-rename", { refuses: ["rename"] }),
  ...restrictedOpenSsh("-P remove", { refuses: ["remove"] }),
  ...restrictedOpenSsh("-P setstat,fsetstat", { refuses: ["chmod"] }),
  ...restrictedOpenSsh("-P rename"),
  server("OpenSSH -P fstat,limits", () => startOpenSsh({ config: { Subsystem: sftpServer("-P fstat,limits") } })),
  server("OpenSSH with 7 handles", () =>
    startOpenSsh({ config: { Subsystem: sftpServer("", "prlimit --nofile=12") } }),
  ),

  restrictedProFtpd(["HiddenStores on"], { refuses: ["resumeUpload", "writeInPlace"], movesBytesItsOwnWay: true }),
  restrictedProFtpd(['SFTPClientMatch ".*" channelWindowSize 256KB channelPacketSize 16KB'], {
    movesBytesItsOwnWay: true,
  }),
  restrictedProFtpd(["PathDenyFilter (^|/)[.][^/]+$"]),
  restrictedProFtpd(denying("RNFR RNTO MKD"), { refuses: ["rename", "makeFolder"] }),
  restrictedProFtpd(denying("DELE"), { refuses: ["remove"] }),
  restrictedProFtpd(denying("SITE_CHMOD"), { refuses: ["chmod"] }),
];
