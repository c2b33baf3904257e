import { expect, test } from "vitest";
import { createTestCore } from "../../test/fakes/core";

test("a host's places outlast the app, stay apart from another host's, and go with their host", async () => {
  const core = createTestCore();
  const [web, db] = [await core.addHost(), await core.addHost({ hostname: "db.test" })];
  const browserOf = ({ files, sessions }, host) => files.of(sessions.open(host, { connect: "never" }));
  const { places } = browserOf(core, web);
  places.setStart("/srv");
  for (const folder of ["/var", "/etc", "/opt", "/etc"]) places.setBookmarked(folder, true);
  places.setBookmarked("/opt", false);
  for (const name of "abcdefghijc") places.noteVisit(`/${name}`);

  const relaunched = createTestCore(core.services);
  const browser = browserOf(relaunched, web);
  expect([browser.state.getState().folder, browserOf(relaunched, db).state.getState().folder]).toEqual(["/srv", "."]);
  expect(browser.places.folders.bookmarks).toEqual(["/etc", "/var"]);
  expect(browser.places.folders.recent.join("")).toBe("/c/j/i/h/g/f/e/d");

  relaunched.hostBook.remove(web.id);
  browser.places.noteVisit("/late");
  expect(relaunched.store.hostFolders.all()).toEqual([]);
});
