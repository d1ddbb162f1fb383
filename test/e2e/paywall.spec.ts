import { addMonths } from "date-fns/addMonths";

import { EXTRACTION_URL } from "@/dev/addresses";
import { buildExpense, buildUsage } from "@/test/fixtures/records";

import { setAppState, suspendAppUntil } from "./support/appState";
import { expect, test } from "./support/fixtures";
import { createReceiptPhoto } from "./support/receipts";

const monthKey = new Date().toISOString().slice(0, 7);
const state = { usage: buildUsage({ monthKey, scans: 5, exports: 3, invoices: 3 }) };

test("acceptance 1: the monthly quota blocks a sixth scan", async ({ app, page }) => {
  const requestUrls = [];
  page.on("request", (request) => requestUrls.push(request.url()));
  await app.open("/capture", { state });

  await app.pickFiles(app.getButton(/^Photos/), await createReceiptPhoto());

  await expect(app.getText("You have used your 5 free scans")).toBeVisible();
  await app.getButton("Close").click();
  await expect(app.getButton("Retry")).toBeVisible();
  expect(await app.readExpenses()).toMatchObject([{ scan: { state: "held" } }]);
  expect(requestUrls).not.toContain(EXTRACTION_URL);
});

test("a purchase resumes the blocked scan, at priority", async ({ app, page }) => {
  await app.open("/capture", { state });
  await app.pickFiles(app.getButton(/^Photos/), await createReceiptPhoto());

  const [response] = await Promise.all([
    page.waitForResponse(EXTRACTION_URL),
    app.getButton("Subscribe").click(),
  ]);

  await expect(app.getField("Total")).toHaveValue("12.40");
  expect(await response.headerValue("X-Scan-Priority")).toBe("pro");
});

test("a purchase resumes the blocked invoice", async ({ app }) => {
  await app.open("/", {
    state: { ...state, expenses: [buildExpense({ date: `${monthKey}-01` })] },
  });
  await app.getButton("New invoice").click();
  await expect(app.getText("You have used your 3 free invoices")).toBeVisible();

  await app.getButton("Subscribe").click();

  await expect(app.getHeading("New invoice")).toBeVisible();
});

test("each unsuccessful purchase has its own message", async ({ app }) => {
  const messageByOutcome = {
    cancelled: /^Purchase cancelled/,
    pending: /^Your payment is pending/,
    failed: /^The store could not complete/,
    unreachable: /^The store cannot be reached/,
  };
  await app.open("/pro");
  await expect(app.getButton("Subscribe")).toBeEnabled();

  for (const [storeOutcome, message] of Object.entries(messageByOutcome)) {
    await app.setDevOptions({ storeOutcome });
    await app.getButton("Subscribe").click();
    await expect(app.getText(message)).toBeVisible();
  }
});

test("Retry loads the prices once the store is reachable", async ({ app }) => {
  await app.open("/pro", { devOptions: { storeOutcome: "unreachable" } });
  await expect(app.getText("The store cannot be reached")).toBeVisible();

  await app.setDevOptions({ storeOutcome: "purchased" });
  await app.getButton("Retry").click();

  await expect(app.getRadio(/^Yearly \$39\.99/)).toBeChecked();
});

test("the free limits return when Pro lapses", async ({ app, page }) => {
  await app.open("/settings", { state, devOptions: { subscription: "monthly" } });
  await expect(app.getText(/^Monthly · active until/)).toBeVisible();

  await setAppState(page, "background");
  await app.setDevOptions({ subscription: "none" });
  await setAppState(page, "active");

  await expect(app.getText("0 of 5 left")).toBeVisible();
});

test("the count resets when the month turns while the app is open", async ({ app, page }) => {
  await app.open("/settings", { state });
  await expect(app.getText("0 of 5 left")).toBeVisible();

  await suspendAppUntil(page, addMonths(new Date(), 1));

  await expect(app.getText("5 of 5 left")).toBeVisible();
});
