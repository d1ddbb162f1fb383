import AxeBuilder from "@axe-core/playwright";

import { listScreens } from "@/test/fixtures/screens";

import { expect, test } from "./support/fixtures";
import { openWithScreenState } from "./support/screens";

const CONTROL_SELECTOR = ':is(input, textarea, [tabindex="0"]):visible';

async function listSeriousViolations(page) {
  // Legacy mode needs no second page. The only frames are PDF images.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ iframes: false })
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

for (const { name, path, text } of listScreens()) {
  test(`${name} has no accessibility fault in either theme`, async ({ app, page }) => {
    await openWithScreenState({ app, page }, path);
    await expect(app.getText(text).first()).toBeVisible();

    const violations = [
      ...(await listInaccessibleControls(page)),
      ...(await listSeriousViolations(page)),
    ];
    await page.emulateMedia({ colorScheme: "dark" });
    violations.push(...(await listSeriousViolations(page)));

    expect(violations).toEqual([]);
  });
}
