import { expect, test } from "vitest";
import { utf8Variables } from "./locale";

test.each([
  ["OpenSSH_9.2p1 Debian-2+deb12u3", ["LANG"]],
  ["OpenSSH_7.2p2 Ubuntu-4ubuntu2.10", ["LANG"]],
  ["OpenSSH_9.8", ["LC_CTYPE"]],
  ["OpenSSH_10.0 FreeBSD-20250801", ["LC_CTYPE"]],
  ["OpenSSH_9.7", []],
  ["OpenSSH_7.4", []],
  ["OpenSSH_for_Windows_9.8", []],
  ["Cisco-1.25", []],
])("%s is asked for UTF-8 through %j", (version, names) => {
  expect(Object.keys(utf8Variables(`SSH-2.0-${version}`))).toEqual(names);
});
