import { mkdir, symlink, writeFile } from "node:fs/promises";
import path from "node:path";

const LOG_BYTES = 5 * 1024 * 1024;

const README = `This is Whelk's practice server.

The shell is real and runs on your computer, as you. This home is a scratch
folder, so change anything in it.

Try top, scripts/colors.sh, or editing nginx.conf in Files.
`;

const COLORS = `#!/bin/sh
for code in 40 41 42 43 44 45 46 47 100 101 102 103 104 105 106 107; do
  printf '\\033[%sm  ' "$code"
done
printf '\\033[0m\\n'
`;

/** Makes a home with files to browse and edit, and a log that is too large for the editor. */
export async function writeSampleHome(home: string): Promise<void> {
  for (const folder of ["backups", "logs", "scripts", "www"]) await mkdir(path.join(home, folder), { recursive: true });
  await Promise.all([
    writeFile(path.join(home, "README.txt"), README),
    writeFile(path.join(home, "nginx.conf"), nginxConfig()),
    writeFile(path.join(home, "logs/access.log"), accessLog()),
    writeFile(path.join(home, "scripts/colors.sh"), COLORS, { mode: 0o755 }),
    writeFile(path.join(home, "www/index.html"), "<!doctype html>\n<title>Practice</title>\n<h1>It works</h1>\n"),
    symlink("logs/access.log", path.join(home, "latest.log")),
  ]);
}

function nginxConfig() {
  const sites = ["www", "api", "status", "admin"].map(
    (name, index) => `
    server {
        listen 443 ssl;
        server_name ${name}.example.com;
        ssl_certificate /etc/ssl/${name}.example.com.crt;
        ssl_certificate_key /etc/ssl/private/${name}.example.com.key;

        location / {
            proxy_pass http://127.0.0.1:${3000 + index};
            proxy_set_header Host $host;
            proxy_set_header X-Forwarded-For $remote_addr;
            proxy_read_timeout 30s;
        }
    }
`,
  );
  return `# A sample to edit. Nothing reads it.
worker_processes 2;

events {
    worker_connections 1024;
}

http {
    access_log logs/access.log;
    client_max_body_size 16m;
    keepalive_timeout 65;
    gzip on;
${sites.join("")}}
`;
}

function accessLog() {
  const requests = ['GET / HTTP/1.1" 200', 'POST /api/orders HTTP/1.1" 201', 'GET /favicon.ico HTTP/1.1" 404'];
  const lines = Array.from({ length: 1000 }, (_, index) => {
    const time = new Date(Date.UTC(2026, 0, 1, 9, 0, index)).toISOString();
    return `192.0.2.${1 + ((index * 37) % 254)} - - [${time}] "${requests[index % 3]} ${200 + ((index * 613) % 9000)}\n`;
  });
  return Buffer.alloc(LOG_BYTES, lines.join("")).fill("\n", LOG_BYTES - 1);
}
