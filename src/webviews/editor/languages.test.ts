import { StreamLanguage } from "@codemirror/language";
import { expect, test } from "vitest";
import { parserFor } from "./languages";

function tokensOf(path, text) {
  const tokens = {};
  StreamLanguage.define(parserFor(path, text.split("\n")[0]))
    .parser.parse(text)
    .iterate({ enter: ({ name, from, to }) => void (tokens[text.slice(from, to).trim()] = name) });
  return tokens;
}

test.each([
  ["/etc/ssh/sshd_config", "Port 22 # usual", { Port: "keyword", 22: "number", "# usual": "comment" }],
  ["/etc/nginx/nginx.conf", "include sites/*.conf;\nlisten 80;", { include: "keyword", listen: "keyword" }],
  ["/srv/Compose.YML.bak", "image: 'db'", { image: "atom", "'db'": "string" }],
  ["/etc/systemd/system/web.service", "[Unit]\nAfter=network", { "[Unit]": "heading" }],
  ["/etc/cron.daily/backup", "#!/usr/bin/env bash\nif true; then :; fi", { fi: "keyword" }],
])("%s is highlighted", (path, text, tokens) => {
  expect(tokensOf(path, text)).toMatchObject(tokens);
});

test.each(["/home/me/notes.txt", "/var/log/nginx/error.log"])("%s is plain text", (path) => {
  expect(parserFor(path, "")).toBeUndefined();
});
