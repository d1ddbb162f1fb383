import { getDocumentAsync } from "expo-document-picker";
import { File, Paths } from "expo-file-system";
import { getPendingResultAsync, launchImageLibraryAsync } from "expo-image-picker";
import { Platform } from "react-native";

import { devicePickers } from "@/src/services/device/pickers";

jest.mock("expo-document-picker");
jest.mock("expo-image-picker");

const PICKED = { canceled: false, assets: [{ uri: "file:///first" }, { uri: "file:///second" }] };

test("the photo picker is given the selection limit", async () => {
  launchImageLibraryAsync.mockResolvedValue(PICKED);

  await devicePickers.pickPhotos(100);

  expect(launchImageLibraryAsync).toHaveBeenCalledWith(
    expect.objectContaining({ allowsMultipleSelection: true, selectionLimit: 100 }),
  );
});

test("a cancelled pick gives no files", async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await devicePickers.pickPdfs()).toEqual([]);
});

test("only on Android, the app and not the picker copies a document", async () => {
  const source = new File(Paths.cache, "backup.zip");
  source.write("backup");
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ uri: source.uri }] });

  const [uri] = await devicePickers.pickAnyFile();

  const [{ copyToCacheDirectory = true }] = getDocumentAsync.mock.lastCall;
  expect(copyToCacheDirectory).toBe(Platform.OS === "ios");
  expect(uri === source.uri).toBe(copyToCacheDirectory);
  expect(await new File(uri).text()).toBe("backup");
});

test.each([
  ["picked photos", PICKED, ["file:///first", "file:///second"]],
  ["an error", { code: "ERR_FAILED_TO_READ", message: "" }, []],
  ["nothing", null, []],
])("a pending result that holds %s is recovered", async (_name, result, expected) => {
  getPendingResultAsync.mockResolvedValue(result);

  expect(await devicePickers.recoverPickedPhotos()).toEqual(expected);
});
