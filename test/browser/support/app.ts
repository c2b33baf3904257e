import { expect, type Page } from "@playwright/test";
import type { PracticeServer } from "../../harness";
import { applySeed, type Seed } from "./seed";
import { openStorageCopy } from "./stored";

/** The steps that many tests share. */
export class App {
  constructor(
    private readonly page: Page,
    private readonly practice: PracticeServer,
    readonly origin: string,
  ) {}

  /** Starts the app at `route`: a fresh install, or one that already holds `seed`. */
  async open({ route = "/", ...seed }: Seed & { route?: string } = {}) {
    if (Object.keys(seed).length > 0) {
      const storage = openStorageCopy([]);
      await applySeed(storage.core, seed, this.practice);
      await storage.saveTo(this.page.context(), this.origin);
    }
    await this.page.goto(route, { waitUntil: "commit" });
    await this.page.waitForURL((url) => !url.searchParams.has("sample"));
  }

  openSample() {
    return this.open({ route: "/?sample" });
  }

  /** Starts the app with a trusted host, and connects to it. */
  async openSession(seed: Seed = {}) {
    await this.open({ hosts: [{}], knownHosts: [{}], ...seed });
    await this.connect(seed.hosts?.[0].label);
  }

  /** Adds a host through the editor, from Hosts. It is the practice server unless `fields` say otherwise. */
  async addHost(fields: Partial<Record<"label" | "host" | "port" | "username" | "password", string | number>> = {}) {
    const { host, port, username, password } = this.practice;
    const values = { label: "Practice", host, port, username, password, ...fields };
    await this.button("New host").click();
    for (const [name, value] of Object.entries(values)) {
      await this.page.getByRole("textbox", { name: new RegExp(`^${name}$`, "i") }).fill(String(value));
    }
    await this.button("Save").click();
    await expect(this.hostRow(String(values.label))).toBeVisible();
  }

  /** Taps a host on Hosts and waits for its shell. `trust` answers the prompt for an unknown key. */
  async connect(label = "Practice", { trust = false } = {}) {
    await this.hostRow(label).click();
    if (trust) await this.button("Trust and connect").click();
    await expect(this.page.getByRole("tab", { name: `${label}, Connected`, selected: true })).toBeVisible();
  }

  button(name: string) {
    return this.page.getByRole("button", { name, exact: true });
  }

  /** Opens the panel of the terminal's toolbar, and presses a tool in it. */
  async tool(name: string) {
    await this.button("More keys and tools").click();
    await this.button(name).click();
  }

  hostRow(label = "Practice") {
    return this.page.getByRole("button", { name: `Connect to ${label},` });
  }

  /** A core on a copy of what the page has stored by now, for reading its `store` and `keychain`. */
  async stored() {
    return openStorageCopy(await this.page.evaluate(() => Object.entries(localStorage))).core;
  }
}
