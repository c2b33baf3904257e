import { describe, expect, onTestFinished, test, vi } from "vitest";
import { findProgram } from "../../scripts/lib/programs";
import { createTestCore, reaches } from "../fakes/core";
import { entriesOf } from "../fakes/file-browser";
import { addServerHost, startEngine, startRelay } from "../harness";
import { forFile, forTest } from "../harness/lifetimes";
import { startPrivateMachine } from "../harness/private-machine";

const engine = await forFile(startEngine());
const CP = findProgram("cp", "cp");

/** The account owns /srv/a and /srv/b, and /srv/other on a file system of its own. `setUp` runs in /srv/a. */
async function connect(setUp, config = {}) {
  const machine = await forTest(startPrivateMachine({ config }));
  const sh = (script) => machine.asRoot(`cd /srv || exit; ${script}`);
  await sh(
    `mkdir a b other; mount -t tmpfs -o size=8m,mode=755 tmpfs other; (cd a; ${setUp}); chown -hR admin: a b other`,
  );
  const relay = await forTest(startRelay({ port: machine.port }));
  const core = createTestCore({ transport: engine.transport });
  const session = core.sessions.open(await addServerHost(core, machine, { port: relay.port }));
  onTestFinished(() => core.sessions.close(session));
  await reaches(session, "open");
  const browser = core.files.of(session);
  const batches = () => browser.batches.state.getState();
  const failures = () =>
    batches()
      .failed.flatMap((batch) => batch.failures.map(({ step, error }) => `${step.from} ${error.code}`))
      .sort();

  async function relocate(kind, destination, ask = vi.fn(), source = "/srv/a") {
    await browser.relocate({ kind, entries: await entriesOf(browser, source) }, destination, ask);
    return failures();
  }
  const contents = async (folder) => (await sh(`cd ${folder}; grep -r . | LC_ALL=C sort`)).split("\n").filter(Boolean);
  return { machine, relay, browser, sh, relocate, batches, failures, contents };
}

describe.each([
  ["with commands", {}],
  ["with SFTP alone", { ForceCommand: "internal-sftp" }],
  ["without copy-data", { ForceCommand: "internal-sftp -P copy-data" }],
])("%s", (_name, config) => {
  test("a move to another file system keeps names, contents, modes, times and symlinks", async () => {
    const { sh, relocate } = await connect(
      `mkdir -p d/empty; seq 900000 >d/large; echo 1 >"$(printf -- '-it\\047s $(id) \\351\\nx')"; echo 2 >d/secret
       ln -s /srv/b d/out; ln -s missing dangling; chmod 600 d/secret; chmod 2750 d; touch -d @1000000000 d/secret d`,
      config,
    );
    const describeAll = (folder) =>
      sh(
        `cd ${folder}; { find . -mindepth 1 -type l -printf '%p %l\\n' -o -printf '%p %M %u %Ts\\n'; cksum d/large; } | sort | cat -v`,
      );
    const before = await describeAll("a");
    expect(await relocate("move", "/srv/other")).toEqual([]);
    expect([await describeAll("other"), await sh("ls -A a")]).toEqual([before, ""]);
  });

  test("a full disk leaves the source whole, and no part of its copy", async () => {
    const { sh, relocate } = await connect("mkdir d; echo 1 >d/small; head -c 9000000 /dev/urandom >d/large", config);
    expect(await relocate("move", "/srv/other")).toEqual(["/srv/a/d remoteDiskFull"]);
    expect(await sh("ls -A other; ls a/d")).toBe("large\nsmall\n");
  });

  test.each([
    ["replace", ["d/both:new", "d/mine:new", "d/theirs:old", "f.txt:new", "free:new"], ""],
    ["skip", ["d/both:old", "d/theirs:old", "f.txt:old", "free:new"], "d\nf.txt\n"],
    [
      "keepBoth",
      ["d (2)/both:new", "d (2)/mine:new", "d/both:old", "d/theirs:old", "f (2).txt:new", "f.txt:old", "free:new"],
      "",
    ],
    [undefined, ["d/both:old", "d/theirs:old", "f.txt:old"], "d\nf.txt\nfree\n"],
  ])("existing names get one question, answered %s", async (choice, arrived, left) => {
    const { sh, relocate, contents } = await connect(
      "mkdir d; echo new | tee d/both d/mine f.txt free; cd ../other; mkdir d; echo old | tee d/both d/theirs f.txt",
      config,
    );
    const ask = vi.fn().mockResolvedValue(choice);
    expect(await relocate("move", "/srv/other", ask)).toEqual([]);
    expect(ask.mock.calls).toEqual([["/srv/other", ["d", "f.txt"]]]);
    expect([await contents("other"), await sh("ls -A a")]).toEqual([arrived, left]);
  });

  test("nothing is moved into or onto itself, through a symlink or a bind mount", async () => {
    const { sh, relocate, contents, browser, batches } = await connect(
      "mkdir -p d/d; echo 1 | tee f d/d/f; ln -s /srv/a/d/d ../other/link; mount --bind . ../b",
      config,
    );
    const replace = vi.fn().mockResolvedValue("replace");
    for (const kind of ["move", "copy"]) {
      for (const inside of ["/srv/a/d", "/srv/other/link"])
        await expect(relocate(kind, inside)).rejects.toThrow("intoItself");
    }
    expect(await relocate("move", "/srv/b", replace)).toEqual(["/srv/a/d intoItself", "/srv/a/f intoItself"]);
    browser.batches.dismiss(batches().failed[0]);
    expect(await relocate("move", "/srv/a", replace, "/srv/a/d")).toEqual(["/srv/a/d/d intoItself"]);
    expect(await relocate("move", "/srv/b/d/d", replace, "/srv/a/d")).toHaveLength(2);
    expect([await contents("a"), await sh("ls -A a/d/d")]).toEqual([["d/d/f:1", "f:1"], "f\n"]);
  });
});

test("a move within a file system is a rename, and a copy beside its source gets a number", async () => {
  const { sh, relocate, contents } = await connect("echo 1 >site.conf");
  const inode = await sh("stat -c %i a/site.conf");
  await relocate("copy", "/srv/a");
  expect(await relocate("move", "/srv/b")).toEqual([]);
  expect([await contents("b"), await sh("stat -c %i b/site.conf")]).toEqual([
    ["site (2).conf:1", "site.conf:1"],
    inode,
  ]);
});

test.each(["move", "copy"])("one sudo finishes all that a %s was refused, and keeps owners", async (kind) => {
  const { machine, browser, sh, relocate, batches, failures } = await connect(
    "mkdir d kept; echo 1 | tee d/f kept/f f mine",
  );
  await sh("chown -R root: a/d a/f a/kept; chmod 600 a/f a/d/f");
  const refused = ["d", "f", ...(kind === "move" ? ["kept"] : [])];
  expect(await relocate(kind, "/srv/other")).toEqual(refused.map((name) => `/srv/a/${name} permissionDenied`));

  await browser.actAsRoot(machine.password);
  await browser.batches.retry(batches().failed[0], browser.access);
  expect(failures()).toEqual([]);
  expect((await entriesOf(browser, "/srv/other")).map(({ name, owner }) => `${name} ${owner}`)).toEqual([
    "d root:root",
    "kept admin:admin",
    "f root:root",
    "mine admin:admin",
  ]);
  expect(await sh("ls a | wc -l")).toBe(kind === "move" ? "0\n" : "4\n");
});

test("one sudo finishes a delete that was refused", async () => {
  const { machine, browser, sh } = await connect("mkdir d e; touch d/f e/f mine");
  await sh("chown root a/d a/e");
  const entries = await entriesOf(browser, "/srv/a");
  await expect(browser.remove(entries)).rejects.toMatchObject({ cause: { code: "permissionDenied" } });
  await browser.actAsRoot(machine.password);
  await browser.remove(entries);
  expect(await sh("ls -A a")).toBe("");
});

/** Gives a set-up in which the machine's `cp` runs `script` after it has copied. */
const afterCp = (script) =>
  `echo 1 >log; cp ${CP} /tmp/cp; printf '#!/bin/sh\\n/tmp/cp "$@"; ${script}' >/tmp/wrapper; chmod 755 /tmp/wrapper; mount --bind /tmp/wrapper ${CP}`;

test("a log that grows while it or a later entry is being copied stays where it is", async () => {
  // The two entries are copied in either order, and the log grows after the second.
  const { relocate, contents } = await connect(
    `echo 1 >next; ${afterCp("mkdir /tmp/first-copy || echo 2 >>/srv/a/log")}`,
  );
  expect(await relocate("move", "/srv/other")).toEqual(["/srv/a/log sourceChanged"]);
  expect(await contents(".")).toEqual(["a/log:1", "a/log:2", "other/next:1"]);
});

test("SFTP takes over from a cp that fails for a reason of its own", async () => {
  const { relocate, contents } = await connect(afterCp("echo cannot preserve; exit 1"));
  expect(await relocate("move", "/srv/other")).toEqual([]);
  expect(await contents(".")).toEqual(["other/log:1"]);
});

test.each(["Cancel", "a lost connection"])("%s stops cp, and leaves only the source", async (cause) => {
  const { relay, sh, relocate, batches, contents } = await connect(afterCp("sleep 600"));
  const moving = relocate("move", "/srv/other");
  await expect.poll(() => batches().running[0]?.progress.getState().copying?.bytesDone).toBeGreaterThan(0);
  if (cause === "Cancel") batches().running[0].cancel();
  else relay.cut();
  expect(await moving).toEqual(cause === "Cancel" ? [] : ["/srv/a/log connectionLost"]);
  await expect.poll(() => contents(".")).toEqual(["a/log:1"]);
  await expect.poll(() => sh("ps -u admin -o args= || true")).not.toContain("sleep 600");
});
