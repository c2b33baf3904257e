import { readFileSync } from "node:fs";
import path from "node:path";
import { act, screen, waitFor } from "@testing-library/react-native";
import { router } from "expo-router";
import { StyleSheet } from "react-native";
import { useOpenSheets } from "~/components/sheets/registry";
import { browserOnlyContent, install, settle } from "./support/app";
import { requireFolder } from "./support/folders";
import { findText, PATIENCE } from "./support/queries";

const SRC = path.join(__dirname, "../../src");

const routes = requireFolder(path.join(SRC, "app"));
const routeFiles = routes.keys().filter((file) => !/\/(_layout|\+native-intent)\./.test(file));
const sheetFiles = requireFolder(SRC)
  .keys()
  .filter((file) => /= defineSheet\b/.test(readFileSync(path.join(SRC, file), "utf8")));

const samples = requireFolder(path.join(__dirname, "samples"));

/**
 * Any file in samples/ may export `routes` and `sheets`, which map a name to a sample or a list of them. A sample fills
 * the core of a fresh install. A route's returns its params, and a sheet's returns `[show, props]`.
 */
function samplesOf(kind, name) {
  return samples.keys().flatMap((file) => samples(file)[kind]?.[name] ?? []);
}

function missing(what) {
  return () => {
    throw new Error(`Add ${what} to a file in test/phone/samples/.`);
  };
}

const consoleError = jest.fn();
jest.spyOn(console, "error").mockImplementation((message, ...details) => {
  // Timers and queries may update a screen at any moment, which is no fault.
  if (!String(message).includes("not wrapped in act")) consoleError(message, ...details);
});

let core;
let mount;

beforeEach(() => {
  consoleError.mockClear();
  ({ core, mount } = install());
});

async function expectSound() {
  await settle();
  expect(browserOnlyContent()).toEqual([]);
  expect(consoleError).not.toHaveBeenCalled();
}

test("a fresh install shows its empty state, styled", async () => {
  await mount();
  const title = await findText("No hosts yet");
  expect(StyleSheet.flatten(title.props.style).fontFamily).toMatch(/^RobotoMono/);
});

for (const file of routeFiles) {
  const route = file.replace(/^\.|\/\(.*?\)|(\/index)?\.tsx$/g, "") || "/";
  const given = samplesOf("routes", route);
  const usual = route.includes("[") ? missing(`routes["${route}"]`) : () => {};

  test.each(given.length > 0 ? given : [usual])(`route ${route} mounts (%#)`, async (prepare) => {
    const params = await prepare(core);
    await mount();
    act(() => router.navigate({ pathname: route, params }));

    await waitFor(() => expect(screen.UNSAFE_getAllByType(routes(file).default)).not.toEqual([]), PATIENCE);
    await expectSound();
  });
}

for (const file of sheetFiles) {
  const sheet = path.basename(file).replace(/(-sheet)?\.tsx$/, "");
  const given = samplesOf("sheets", sheet);

  test.each(given.length > 0 ? given : [missing(`sheets["${sheet}"]`)])(
    `sheet ${sheet} mounts (%#)`,
    async (prepare) => {
      const [show, props] = await prepare(core);
      await mount();
      act(() => void show(props));

      const [opened] = useOpenSheets.getState().sheets;
      await waitFor(() => expect(screen.UNSAFE_getByType(opened.content.type).children).not.toEqual([]), PATIENCE);
      await expectSound();
    },
  );
}
