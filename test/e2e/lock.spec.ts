import { buildExpense } from "@/test/fixtures/records";

import { suspendAppUntil } from "./support/appState";
import { expect, test } from "./support/fixtures";

const TWO_MINUTES_MS = 120_000;
const state = { settings: { lockEnabled: true }, expenses: [buildExpense()] };

test("acceptance 10: the app lock applies on return", async ({ app, page }) => {
  await app.open("/settings", { state: { expenses: state.expenses } });
  await page.getByRole("switch", { name: /^App lock/ }).click();
  await expect(page.getByRole("switch", { name: /^App lock/ })).toBeChecked();
  await app.getButton("Back").click();
  await app.getTab("Expenses").click();
  await expect(app.getText("Café Lumière")).toBeVisible();
  await app.setDevOptions({ biometricOutcome: "failure" });

  await suspendAppUntil(page, Date.now() + TWO_MINUTES_MS);

  // The hint follows a failed prompt, so the prompt opened without a tap.
  await expect(app.getText("You can also unlock with your phone’s passcode.")).toBeVisible();
  await expect(page.getByText("Café Lumière").filter({ visible: true })).toHaveCount(0);

  await app.setDevOptions({ biometricOutcome: "success" });
  await app.getButton("Unlock").click();
  await expect(app.getTab("Expenses")).toHaveAttribute("aria-selected", "true");
  await expect(app.getText("Café Lumière")).toBeVisible();
});

test("a link at launch renders its record only after the unlock", async ({ app, page }) => {
  await app.open(`/expenses/${state.expenses[0].id}`, {
    state,
    devOptions: { biometricOutcome: "failure" },
  });
  await expect(app.getText("Your records are locked.")).toBeVisible();
  expect(await page.content()).not.toContain("Café Lumière");

  await app.setDevOptions({ biometricOutcome: "success" });
  await app.getButton("Unlock").click();

  await expect(app.getText("Café Lumière")).toBeVisible();
});

test("a half-filled form survives the lock", async ({ app, page }) => {
  await app.open("/review", { state });
  await app.getField("Vendor").fill("Kiosk Nord");
  await app.setDevOptions({ biometricOutcome: "failure" });
  await suspendAppUntil(page, Date.now() + TWO_MINUTES_MS);
  await expect(app.getField("Vendor")).toBeHidden();

  await app.setDevOptions({ biometricOutcome: "success" });
  await app.getButton("Unlock").click();

  await expect(app.getField("Vendor")).toHaveValue("Kiosk Nord");
});

test("with no screen lock, the app opens with a notice", async ({ app }) => {
  await app.open("/expenses", { state, devOptions: { deviceSecurity: "none" } });

  await expect(app.getText(/^This phone has no screen lock/)).toBeVisible();
  await expect(app.getText("Café Lumière")).toBeVisible();
});
