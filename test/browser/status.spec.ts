import { INSTALL_SERVICES, startStatusMachine } from "../harness/status-machine";
import { test as base, expect } from "./support";

const FILL_DISK = `mkdir /srv/data; mount -t tmpfs -o size=1m,mode=755 tmpfs /srv/data; mkdir /srv/data/log
  echo small >/srv/data/log/other.log; head -c 1000000 /dev/zero >/srv/data/log/web.log`;

const test = base.extend<{ machine: Awaited<ReturnType<typeof startStatusMachine>> }>({
  async machine({ app }, provide) {
    const config = { PasswordAuthentication: "yes" };
    const machine = await startStatusMachine({ config, setUp: `${INSTALL_SERVICES}\n${FILL_DISK}` });
    const { port, username, password, hostKey } = machine;
    await app.openSession({
      hosts: [{ port, username, password }],
      knownHosts: [{ port, algo: hostKey.algo, fingerprintSha256: hostKey.fingerprint }],
    });
    await provide(machine);
    await machine.stop();
  },
});

test("a failed service's cause is found, and it is restarted, without typing a command", async ({
  app,
  page,
  machine,
}) => {
  const row = (name) => page.getByRole("button", { name });
  const sheet = page.getByRole("dialog");
  const shells = () => machine.asRoot("ps -u admin -o stat=,comm= | grep -c '^[^Z]* sh$' || :");
  await app.tool("Status");
  await row("web.service").click();
  await row("Show logs").click();
  await page.getByLabel("sudo password", { exact: true }).fill("wrong");
  await app.button("Continue").click();
  await expect(sheet).toContainText("sudo refused the password");
  await page.getByLabel("sudo password", { exact: true }).fill(machine.password);
  await app.button("Continue").click();
  await expect(page.getByText("No space left")).toBeVisible();
  await expect.poll(shells, "sampling stops under the viewer").toBe("0\n");
  await app.button("Back").click();

  await row("web.service").click();
  await app.button("Restart").click();
  await expect(sheet).toContainText("sudo systemctl restart web.service");
  await app.button("Restart").click();
  await expect(sheet).toBeHidden();
  await expect(row("web.service")).toBeHidden();
  expect(await machine.asRoot("cat /var/log/sudo.log")).toContain("systemctl restart web.service");

  await row("/srv/data 96%").click();
  await row(/^log /).click();
  await row("web.log").click();
  await expect(page.getByRole("radiogroup", { name: "Status" })).toBeHidden();
  await expect(row("web.log").first()).toBeVisible();
  await expect(row("other.log")).toBeHidden();
});
