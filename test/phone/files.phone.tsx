import { getDocumentAsync } from "expo-document-picker";
import { Directory, File, Paths } from "expo-file-system";
import { copyAsync } from "expo-file-system/legacy";
import { shareAsync } from "expo-sharing";
import { Platform } from "react-native";
import { createDeviceFiles } from "~/native/files/device-files";
import { localModules } from "./support/local-modules";

jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

const files = createDeviceFiles();
const fileAt = (path) => new File(`file://${path}`);

afterEach(() => jest.useRealTimers());

async function pick(text) {
  const source = new File(Paths.document, "notes");
  source.write(text);
  getDocumentAsync.mockResolvedValue({ assets: [{ uri: source.uri, name: "notes" }] });
  const [picked] = await files.pick();
  return { source, picked };
}

test("a cancelled picker gives no files", async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await files.pick()).toEqual([]);
  expect(getDocumentAsync).toHaveBeenCalledWith({ multiple: false, copyToCacheDirectory: false });
});

test("releasing a picked file deletes every copy, and never Android's original", async () => {
  const { source, picked } = await pick("abcdef");
  expect(String.fromCharCode(...(await picked.read(3)))).toBe("abc");
  const copy = fileAt(await picked.enginePath());
  expect(await copy.text()).toBe("abcdef");

  await picked.release();
  expect(copy.exists).toBe(false);
  expect(source.exists).toBe(Platform.OS === "android");
});

if (Platform.OS === "android") {
  test("a streamed file is read to its end", async () => {
    const { picked } = await pick("streamed");
    jest.spyOn(File.prototype, "open").mockImplementationOnce(() => {
      throw new Error("Illegal seek");
    });
    jest.spyOn(File.prototype, "copy").mockImplementationOnce(async (target) => target.write(""));
    copyAsync.mockImplementationOnce(async ({ from, to }) => new File(to).write(await new File(from).text()));

    expect(String.fromCharCode(...(await picked.read(100)))).toBe("streamed");
  });
}

test("an outgoing file keeps an awkward name", async () => {
  const outgoing = await files.reserve("50% [a|b] #1?.txt");
  await outgoing.share();
  expect(outgoing.enginePath).toMatch(/^\/.*\/50% \[a\|b\] #1\?\.txt$/);
  expect(shareAsync.mock.lastCall[0]).toMatch(/^file:.*\/50%25%20%5Ba%7Cb%5D%20%231%3F\.txt$/);
});

test("saving hands the dialog a path, and tells whether the user went through with it", async () => {
  const outgoing = await files.reserve("50% münchen.log");
  await outgoing.write("text");
  expect(await outgoing.save()).toBe(true);
  expect(localModules.SaveDialog.save).toHaveBeenLastCalledWith(outgoing.enginePath);

  localModules.SaveDialog.save.mockResolvedValueOnce(false);
  expect(await outgoing.save()).toBe(false);
});

test("a file that the system has cleared away never reaches the save dialog", async () => {
  const outgoing = await files.reserve("gone.log");
  await expect(outgoing.save()).rejects.toThrow("does not exist");
  expect(localModules.SaveDialog.save).not.toHaveBeenCalledWith(outgoing.enginePath);
});

if (Platform.OS === "android") {
  test("a folder is saved whole or not at all", async () => {
    const outgoing = await files.reserve("site");
    const source = new Directory(`file://${outgoing.enginePath}`);
    source.create();
    new File(source, "index.html").write("page");
    const chosen = new Directory(Paths.document, "chosen");
    chosen.create();
    const picker = jest.spyOn(Directory, "pickDirectoryAsync").mockResolvedValue(chosen);

    picker.mockRejectedValueOnce({ code: "ERR_PICKER_CANCELLED" });
    expect(await outgoing.save()).toBe(false);

    jest.spyOn(File.prototype, "copy").mockRejectedValueOnce(new Error("No space left"));
    await expect(outgoing.save()).rejects.toThrow("No space left");
    expect(chosen.list()).toEqual([]);

    expect(await outgoing.save()).toBe(true);
    expect(await new File(chosen, "site/index.html").text()).toBe("page");
  });
}

test("erasing leaves nothing in the cache", async () => {
  await (await pick("key")).picked.enginePath();
  await (await files.reserve("export.json")).write("{}");
  new File(Paths.cache, "left-by-a-library").write("picture");

  await files.erase();
  expect(Paths.cache.list()).toEqual([]);
});

test("a launch sweeps picked copies at once, and shared files after a day", async () => {
  const copy = fileAt(await (await pick("key")).picked.enginePath());
  const outgoing = await files.reserve("export.json");
  await outgoing.write("{}");

  createDeviceFiles();
  expect(copy.exists).toBe(false);
  expect(fileAt(outgoing.enginePath).exists).toBe(true);

  jest.useFakeTimers({ now: Date.now() + 25 * 60 * 60 * 1000 });
  createDeviceFiles();
  expect(fileAt(outgoing.enginePath).exists).toBe(false);
});
