import { randomUUID } from "node:crypto";

import { DEV_OPTIONS_KEY } from "@/dev/devOptionsSchema";
import { writeGeneration } from "@/src/store/serialization";
import { readSnapshot } from "@/src/store/snapshot";
import { createInitialState } from "@/src/store/state";
import { createMemoryStorage } from "@/test/doubles/memoryStorage";
import { mergeState } from "@/test/fixtures/records";

import { readFiles, readRecords, writeFiles, writeRecords } from "./indexedDb";

export function createAppDriver(page) {
  const getByRole = (role, name) => page.getByRole(role, { name, exact: true });

  function setDevOptions(options) {
    return page.evaluate(
      ([key, changes]) =>
        localStorage.setItem(
          key,
          JSON.stringify({ ...JSON.parse(localStorage.getItem(key)), ...changes }),
        ),
      [DEV_OPTIONS_KEY, options],
    );
  }

  /** Opens `path` on a store that holds `state` (see `mergeState`) and `files` (bytes by fileUri). */
  async function openApp(path = "/", { state, files = {}, devOptions = {} } = {}) {
    await page.goto("/blank.html");
    await setDevOptions(devOptions);
    await writeFiles(page, files);
    if (state) {
      const storage = createMemoryStorage();
      const initialState = createInitialState({
        installId: randomUUID(),
        language: "en",
        region: "US",
        now: new Date(),
      });
      await writeGeneration(storage, randomUUID(), mergeState(initialState, state));
      await writeRecords(page, [...storage.values]);
    }
    await page.goto(path);
  }

  async function readState() {
    const storage = createMemoryStorage(await readRecords(page));
    return (await readSnapshot(storage)).state;
  }

  return {
    open: openApp,
    setDevOptions,
    readState,
    readExpenses: async () => [...(await readState()).expenses.values()],
    readFiles: () => readFiles(page),

    getButton: (name) => getByRole("button", name),
    getField: (name) => getByRole("textbox", name),
    getRadio: (name) => getByRole("radio", name),
    getTab: (name) => getByRole("tab", name),
    getHeading: (name) => getByRole("heading", name),
    /** Finds text on the top screen or sheet only. */
    getText: (text) =>
      page.getByText(text, { exact: true }).and(page.locator(":visible:not([aria-hidden=true] *)")),

    /** Clicks `control` and gives `files` to the picker that it opens. */
    async pickFiles(control, files) {
      const [chooser] = await Promise.all([page.waitForEvent("filechooser"), control.click()]);
      await chooser.setFiles(files);
    },

    /** Clicks `control` and returns the download that stands in for the share sheet. */
    async share(control) {
      const [download] = await Promise.all([page.waitForEvent("download"), control.click()]);
      return { fileName: download.suggestedFilename(), path: await download.path() };
    },
  };
}
