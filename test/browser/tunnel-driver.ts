import type { Page } from "@playwright/test";

/** The row of the tunnel named like `8080 → localhost:80`, and its switch. */
export function tunnelOf(page: Page, name: string) {
  return {
    row: page.getByRole("button", { name }),
    toggle: page.getByRole("switch", { name: `Tunnel ${name}`, exact: true }),
  };
}
