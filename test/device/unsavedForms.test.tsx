import { act, fireEvent, screen } from "@testing-library/react-native";

import { AUTOSAVE_DELAY_MS } from "@/src/hooks/forms/useFormAutosave";
import { en } from "@/src/i18n/en";
import { emitAppState } from "@/test/device/support/appState";
import { findTexts, mountApp } from "@/test/device/support/mountApp";
import { createMemoryStorage } from "@/test/doubles/memoryStorage";
import { createTestContext, createTestServices, launchApp } from "@/test/doubles/testContext";
import { buildDraft, buildExpense } from "@/test/fixtures/records";
import version2Values from "@/test/fixtures/version2/store.json";

jest.mock("expo-camera", () => ({}));
jest.useFakeTimers({ doNotFake: ["nextTick", "setImmediate"] });

const expense = buildExpense();
const buildReadDraft = () =>
  buildDraft({ scan: { state: "extracted" }, date: "2026-04-01", total: 780 });
const drafts = [buildReadDraft(), buildReadDraft()];

beforeEach(() => jest.clearAllMocks());

async function openForm(path, state = {}) {
  const { services } = await createTestContext({ expenses: [expense, ...drafts], ...state });
  mountApp(services, path);
  await findTexts("Save");
  return services;
}

/** A new `Services` object gets a new session, which reads the store from storage. */
async function restartApp(services) {
  screen.unmount();
  mountApp({ ...services }, "/");
  await findTexts("Save");
}

async function readUnsavedForms(services) {
  return (await launchApp(services)).store.getState().unsavedForms;
}

const typeText = (label, text) => fireEvent.changeText(screen.getByLabelText(label), text);
const pressButton = (name) =>
  act(async () => fireEvent.press(screen.getByRole("button", { name })));
const advancePastAutosave = () => act(async () => jest.advanceTimersByTime(AUTOSAVE_DELAY_MS));

test.each([
  ["a new expense", "/review", "Vendor"],
  ["a draft", `/review?expenseId=${drafts[0].id}`, "Vendor"],
  ["a saved expense", `/review?expenseId=${expense.id}`, "Vendor"],
  ["an invoice", "/invoice-editor", "Client name"],
  ["the business profile", "/settings/profile", "Business name"],
])("text typed into %s is restored after a restart", async (_name, path, label) => {
  const services = await openForm(path);
  typeText(label, "Kiosk Nord");
  await advancePastAutosave();

  await restartApp(services);

  expect(screen.getByLabelText(label)).toHaveDisplayValue("Kiosk Nord");
});

test("typed text is stored without delay when the app enters the background", async () => {
  const services = await openForm("/review");
  typeText("Vendor", "Kiosk Nord");

  await emitAppState("background");

  expect(await readUnsavedForms(services)).toMatchObject([{ values: { vendor: "Kiosk Nord" } }]);
});

test("closing a restored form asks before it discards the input", async () => {
  const services = await openForm("/review");
  typeText("Vendor", "Kiosk Nord");
  await advancePastAutosave();
  await restartApp(services);

  await pressButton("Close");

  expect(screen.getByText(en.common.discardChanges.title)).toBeOnTheScreen();
});

test("stored values that do not match the form's schema are ignored", async () => {
  const unsavedForms = [{ route: { key: "key", name: "Review" }, values: { vendor: 42 } }];

  await openForm("/", { unsavedForms });

  expect(screen.getByLabelText("Vendor")).toHaveDisplayValue("");
});

test("the unsaved form of a version 2 store is restored", async () => {
  const storage = createMemoryStorage(Object.entries(version2Values));

  mountApp(createTestServices({ storage }), "/");
  await findTexts("Speichern");

  expect(screen.getByDisplayValue("Kiosk Nord")).toBeOnTheScreen();
});

describe("no unsaved form remains", () => {
  async function expectNoUnsavedForm(services) {
    await advancePastAutosave();
    expect(await readUnsavedForms(services)).toEqual([]);
  }

  async function openEditedForm(path) {
    const services = await openForm(path);
    typeText("Total", "12");
    await advancePastAutosave();
    return services;
  }

  test("for a form that was not edited", async () => {
    await expectNoUnsavedForm(await openForm("/invoice-editor"));
  });

  test("after the edit is undone", async () => {
    const services = await openEditedForm("/review");

    typeText("Total", "");

    await expectNoUnsavedForm(services);
  });

  test("after Save, although an autosave was pending", async () => {
    const services = await openEditedForm("/review");
    typeText("Total", "12.40");

    await pressButton("Save");

    await expectNoUnsavedForm(services);
  });

  test("after Save and next, which keeps the route's key", async () => {
    const services = await openEditedForm(`/review?expenseId=${drafts[0].id}`);

    await pressButton(en.scan.review.saveAndNext);

    await expectNoUnsavedForm(services);
  });

  test("after Discard", async () => {
    const services = await openEditedForm("/review");

    await pressButton("Close");
    await pressButton("Discard");

    await expectNoUnsavedForm(services);
  });
});
