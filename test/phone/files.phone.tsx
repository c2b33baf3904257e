import { getDocumentAsync } from "expo-document-picker";
import { Directory, File, Paths } from "expo-file-system";
import { copyAsync } from "expo-file-system/legacy";
import { launchImageLibraryAsync } from "expo-image-picker";
import { shareAsync } from "expo-sharing";
import { Platform } from "react-native";
import { createDeviceFiles } from "~/native/files/device-files";
import { localModules } from "./support/local-modules";

jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));
jest.mock("expo-image-picker", () => ({
  ...jest.requireActual("expo-image-picker"),
  launchImageLibraryAsync: jest.fn(),
}));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

const files = createDeviceFiles();
const fileAt = (path) => new File(`file://${path}`);
const copyOf = async (picked) => fileAt(files.reopen(await picked.keep()).enginePath);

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

test("a picked photo is named for its format, and the picker's copy is taken over", async () => {
  const source = new File(Paths.cache, "1F3A.jpg");
  source.write("photo");
  launchImageLibraryAsync.mockResolvedValue({ assets: [{ uri: source.uri, fileName: "IMG_1.HEIC", fileSize: 900 }] });
  const [picked] = await files.pickPhotos();
  expect(picked).toMatchObject({ name: "IMG_1.jpg", size: 5 });
  expect([await (await copyOf(picked)).text(), source.exists]).toEqual(["photo", false]);
});

test("the accents that iOS takes apart are composed again, and Android's names stay as they are stored", async () => {
  const reported = "Mu\u0308ller";
  const expected = Platform.OS === "ios" ? "M\u00fcller" : reported;
  const folder = new Directory(Paths.document, reported);
  folder.create();
  const file = new File(folder, reported);
  file.write("text");
  jest.spyOn(Directory, "pickDirectoryAsync").mockResolvedValue(folder);
  getDocumentAsync.mockResolvedValue({ assets: [{ uri: file.uri, name: reported }] });

  expect(await files.pickFolder({ mostEntries: 1 })).toMatchObject({ name: expected, entries: [{ path: expected }] });
  expect(await files.pick()).toMatchObject([{ name: expected }]);
});

test("releasing a picked file deletes every copy, and never Android's original", async () => {
  const { source, picked } = await pick("abcdef");
  expect(String.fromCharCode(...(await picked.read(3)))).toBe("abc");
  const copy = await copyOf(picked);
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
  await (await pick("key")).picked.keep();
  await (await files.reserve("export.json")).write("{}");
  new File(Paths.cache, "left-by-a-library").write("picture");

  await files.erase();
  expect(Paths.cache.list()).toEqual([]);
});

test("a launch sweeps picked copies at once, and shared files after a day", async () => {
  const copy = await copyOf((await pick("key")).picked);
  const outgoing = await files.reserve("export.json");
  await outgoing.write("{}");

  files.sweep([]);
  expect(copy.exists).toBe(false);
  expect(fileAt(outgoing.enginePath).exists).toBe(true);

  jest.useFakeTimers({ now: Date.now() + 25 * 60 * 60 * 1000 });
  files.sweep([]);
  expect(fileAt(outgoing.enginePath).exists).toBe(false);
});

test("a launch spares the files of stored transfers at any age, by ids that do not name the app's folder", async () => {
  const partial = await files.reserve("dump [1].sql");
  await partial.append(Uint8Array.of(1, 2));
  await partial.append(Uint8Array.of(3));
  const ids = [partial.id, await (await pick("abc")).picked.keep()];
  expect(ids).toEqual([expect.stringMatching(/^outgoing\//), expect.stringMatching(/^picked\//)]);

  jest.useFakeTimers({ now: Date.now() + 25 * 60 * 60 * 1000 });
  const relaunched = createDeviceFiles();
  relaunched.sweep(ids);
  const ends = await Promise.all(ids.map((id) => relaunched.reopen(id).at("").read(1, 9)));
  expect(ends.map((bytes) => [...bytes])).toEqual([
    [2, 3],
    [98, 99],
  ]);
});

test("a picked folder is listed from a copy, and one past a limit is not copied", async () => {
  const source = new Directory(Paths.document, "my site");
  new Directory(source, "css").create({ intermediates: true });
  new File(source, "css", "main.css").write("body");
  const picker = jest.spyOn(Directory, "pickDirectoryAsync").mockResolvedValue(source);

  await files.erase();
  await expect(files.pickFolder({ mostEntries: 1 })).rejects.toThrow("folderTooLarge");
  await expect(files.pickFolder({ mostEntries: 2, mostBytes: 3 })).rejects.toThrow("folderTooLarge");
  expect(Paths.cache.list()).toEqual([]);

  const { name, entries, copy } = await files.pickFolder({ mostEntries: 2, mostBytes: 4 });
  expect([name, entries]).toEqual([
    "my site",
    [
      { path: "css", isFolder: true, size: 0 },
      { path: "css/main.css", isFolder: false, size: 4 },
    ],
  ]);
  expect(String.fromCharCode(...(await copy.at("css/main.css").read(0, 9)))).toBe("body");
  await copy.remove();
  expect([await copy.at("").exists(), source.exists]).toEqual([false, true]);

  picker.mockRejectedValueOnce({ code: Platform.OS === "ios" ? "ERR_FILE_PICKING_CANCELLED" : "ERR_PICKER_CANCELLED" });
  expect(await files.pickFolder({ mostEntries: 2 })).toBeUndefined();
});
