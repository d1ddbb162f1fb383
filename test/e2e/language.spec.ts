import { de } from "@/src/i18n/de";
import { en } from "@/src/i18n/en";
import { flattenMessages } from "@/test/fixtures/messages";
import { listScreens } from "@/test/fixtures/screens";

import { expect, test } from "./support/fixtures";
import { openLocked, openWithNewerStore, openWithScreenState } from "./support/screens";

function listWords(text) {
  return (
    text
      .replace(/%\{\w+\}/g, " ")
      .toLowerCase()
      .match(/\p{L}{3,}/gu) ?? []
  );
}

function collectWords(messages) {
  return new Set(flattenMessages(messages).flatMap(([, text]) => listWords(text)));
}

// A workbook's first sheet is named Summary in every language.
const GERMAN_WORDS = collectWords(de).add("summary");
const ENGLISH_WORDS = collectWords(en);

/** Returns the page's text, accessibility labels and placeholders. */
function readInterfaceText(page) {
  return page.evaluate(() => {
    const labels = [...document.querySelectorAll("[aria-label], [placeholder]")].flatMap(
      ({ ariaLabel, placeholder }) => [ariaLabel, placeholder],
    );
    return [document.body.innerText, ...labels].join(" ");
  });
}

async function listEnglishWords(page) {
  const words = listWords(await readInterfaceText(page));
  return words.filter((word) => ENGLISH_WORDS.has(word) && !GERMAN_WORDS.has(word));
}

test("acceptance 11: language switches the interface", async ({ app, page }) => {
  test.slow();
  await openWithScreenState({ app, page }, "/settings");

  await app.getButton(/^Language/).click();
  await app.getRadio("Deutsch").click();
  await expect(app.getHeading("Einstellungen")).toBeVisible();

  for (const { name, path, text } of listScreens("de")) {
    await page.goto(path);
    await expect(app.getText(text).first()).toBeVisible();
    expect.soft(await listEnglishWords(page), `English words on ${name}`).toEqual([]);
  }
});

test("acceptance 11: the lock screen is in the chosen language", async ({ app, page }) => {
  await openLocked(app, "de");
  await expect(app.getButton(de.settings.lock.unlock)).toBeVisible();

  expect(await listEnglishWords(page)).toEqual([]);
});

test.describe("on a German device", () => {
  test.use({ locale: "de-DE" });

  test("acceptance 11: the recovery screen is in the device's language", async ({ app, page }) => {
    await openWithNewerStore({ app, page });
    await expect(app.getButton(de.common.retry)).toBeVisible();

    expect(await listEnglishWords(page)).toEqual([]);
  });
});
