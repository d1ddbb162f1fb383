import { act, fireEvent, screen } from "@testing-library/react-native";
import { AccessibilityInfo, Platform } from "react-native";
import { ScreenStackItem } from "react-native-screens";

import { en } from "@/src/i18n/en";
import { findTexts, mountApp } from "@/test/device/support/mountApp";
import { createTestContext, launchApp } from "@/test/doubles/testContext";
import { buildDraft, buildExtractionResult } from "@/test/fixtures/records";

jest.mock("expo-camera", () => ({}));
jest.useFakeTimers({ doNotFake: ["nextTick", "setImmediate"] });

const PDF_FILE_URI = "media/00000000-0000-4000-8000-000000000001.pdf";
const draft = buildDraft({ scan: { state: "extracted" }, vendor: "Kiosk" });

beforeEach(() => jest.clearAllMocks());

async function createServices(expenses = [draft]) {
  const { services } = await createTestContext({ expenses });
  services.fileSystem.writeBytes(`document/${PDF_FILE_URI}`, "%PDF-");
  return services;
}

async function openReview(services) {
  mountApp(services, `/review?expenseId=${draft.id}`);
  await findTexts("Vendor");
}

const pressText = (text) => act(async () => fireEvent.press(screen.getByText(text)));

async function readStoredDraft(services) {
  return (await launchApp(services)).store.getState().expenses.get(draft.id);
}

test("a scan that started before a remount does not overwrite a later edit", async () => {
  const draftInSameBucket = buildDraft({
    id: `${draft.id.slice(0, 8)}-0000-4000-8000-000000000000`,
    scan: { state: "waiting", failure: null },
    sourceType: "pdf",
    fileUri: PDF_FILE_URI,
  });
  const services = await createServices([draft, draftInSameBucket]);
  const scanResolvers = [];
  services.extractDocument.mockImplementation(
    () => new Promise((resolve) => scanResolvers.push(resolve)),
  );
  await openReview(services);
  screen.unmount();
  await openReview(services);
  fireEvent.changeText(screen.getByLabelText("Vendor"), "Kiosk Nord");
  await act(async () => fireEvent.press(screen.getByLabelText("Close")));
  await pressText(en.scan.review.keepDraft);

  await act(async () => scanResolvers[0]({ type: "success", result: buildExtractionResult() }));

  expect(await readStoredDraft(services)).toMatchObject({ vendor: "Kiosk Nord" });
});

test("the back swipe is disabled only while a sheet is open", async () => {
  const isSwipeEnabled = () =>
    screen.UNSAFE_getAllByType(ScreenStackItem).at(-1).props.gestureEnabled;
  await openReview(await createServices());
  // Android has no such swipe: its back gesture arrives as the back button.
  expect(isSwipeEnabled()).toBe(Platform.OS === "ios");

  await pressText("Add item");

  expect(isSwipeEnabled()).toBe(false);
});

describe("screen readers", () => {
  test("a toast is announced on iOS, which has no live regions", async () => {
    await openReview(await createServices());
    AccessibilityInfo.announceForAccessibilityWithOptions.mockClear();

    await pressText("Save");

    expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenCalledTimes(
      Platform.OS === "ios" ? 1 : 0,
    );
  });

  test("a field's error is read with the field", async () => {
    await openReview(await createServices());

    await pressText("Save");

    expect(screen.getByLabelText("Total")).toHaveProp(
      "accessibilityHint",
      en.common.fieldErrors.required,
    );
  });
});

test("a missing PDF mounts no HTML view", async () => {
  const { services } = await createTestContext({}, { HtmlView: jest.fn(() => null) });

  mountApp(services, `/document/${encodeURIComponent(PDF_FILE_URI)}`);
  await findTexts(en.common.document.unavailable);

  expect(services.HtmlView).not.toHaveBeenCalled();
});

describe("a PDF viewer whose process is terminated", () => {
  async function openViewer() {
    const services = await createServices();
    mountApp(services, `/document/${encodeURIComponent(PDF_FILE_URI)}`);
    await findTexts(en.common.document.title);
    return () => screen.UNSAFE_getByType(services.HtmlView);
  }

  test("shows the placeholder if it was still rendering", async () => {
    const getHtmlView = await openViewer();

    act(() => getHtmlView().props.onTerminate());

    expect(screen.getByText(en.common.document.unavailable)).toBeOnTheScreen();
  });

  test("is mounted again if it had rendered", async () => {
    const getHtmlView = await openViewer();
    act(() => getHtmlView().props.onMessage(JSON.stringify({ type: "rendered" })));
    const terminatedView = getHtmlView();

    act(() => terminatedView.props.onTerminate());

    expect(getHtmlView() === terminatedView).toBe(false);
  });
});
