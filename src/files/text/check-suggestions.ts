import type { RemotePath } from "~/ssh/sftp";

/** The first match wins. None of these commands applies a configuration. */
const BY_PATH: [RegExp, string][] = [
  [/\.sh$|\/\.(bashrc|bash_profile|profile)$/, 'bash -n "$FILE"'],
  [/\.json$/, 'python3 -m json.tool "$FILE" >/dev/null'],
  [/\/(docker-)?compose\.ya?ml$/, 'docker compose -f "$FILE" config -q'],
  [/\.(service|socket|timer|mount)$/, 'systemd-analyze verify "$FILE"'],
  [/\/etc\/nginx\//, "nginx -t"],
  [/\/nginx\.conf$/, 'nginx -t -c "$FILE"'],
  [/\/etc\/ssh\/sshd_config/, "sshd -t"],
  [/\/etc\/sudoers/, "visudo -c"],
  [/\/etc\/(apache2|httpd)\//, "apachectl configtest"],
  [/\/haproxy\.cfg$/, 'haproxy -c -f "$FILE"'],
  [/\/Caddyfile$/, 'caddy validate --config "$FILE"'],
  [/^\/etc\/fstab$/, "findmnt --verify"],
];

/** Gives the usual check for a well-known file. It runs only if the user chooses it. */
export function suggestCheck(path: RemotePath): string | undefined {
  return BY_PATH.find(([pattern]) => pattern.test(path))?.[1];
}
