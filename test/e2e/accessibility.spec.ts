import AxeBuilder from "@axe-core/playwright";

import { listScreens } from "@/test/fixtures/screens";

import { expect, test } from "./support/fixtures";
import { openLocked, openWithNewerStore, openWithScreenState } from "./support/screens";

const CONTROL_SELECTOR = ':is(input, textarea, [tabindex="0"]):visible';

async function listSeriousViolations(page, axeOptions = {}) {
  // Legacy mode needs no second page. The only frames are PDF images.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ iframes: false, resultTypes: ["violations"], ...axeOptions })
    .analyze();
  return violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

function listInaccessibleControls(page) {
  return page
    .locator(CONTROL_SELECTOR)
    .evaluateAll((controls) =>
      controls
        .filter(
          (control) =>
            Math.min(control.offsetWidth, control.offsetHeight) < 44 ||
            !control.matches("input, textarea, [role]"),
        )
        .map(
          (control) =>
            `under 44 points or without a role: ${control.ariaLabel ?? control.textContent}`,
        ),
    );
}

async function auditBothThemes(page) {
  const lightViolations = [
    ...(await listInaccessibleControls(page)),
    ...(await listSeriousViolations(page)),
  ];
  await page.emulateMedia({ colorScheme: "dark" });
  return [
    ...lightViolations,
    ...(await listSeriousViolations(page, { runOnly: ["color-contrast"] })),
  ];
}

for (const { name, path, text } of listScreens()) {
  test(`${name} has no accessibility violation`, async ({ app, page }) => {
    await openWithScreenState({ app, page }, path);
    await expect(app.getText(text).first()).toBeVisible();

    expect(await auditBothThemes(page)).toEqual([]);
  });
}

test("the lock screen has no accessibility violation", async ({ app, page }) => {
  await openLocked(app);
  await expect(app.getButton("Unlock")).toBeVisible();

  expect(await auditBothThemes(page)).toEqual([]);
});

test("the recovery screen has no accessibility violation", async ({ app, page }) => {
  await openWithNewerStore({ app, page });
  await expect(app.getButton("Retry")).toBeVisible();

  expect(await auditBothThemes(page)).toEqual([]);
});
