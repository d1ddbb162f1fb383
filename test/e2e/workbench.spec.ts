import { createAppDriver } from "./support/appDriver";
import { expect, test } from "./support/fixtures";

const createFrameDriver = (page) => createAppDriver(page.getByTitle("Plumslip").contentFrame());

test.use({ viewport: { width: 1280, height: 800 } });

test("a sample receipt goes through extraction into Review", async ({ app, page }) => {
  await app.open("/", { state: {} });

  await app.getButton("PDF").click();

  await expect(createFrameDriver(page).getField("Total")).toHaveValue("56.60");
});

test("two simulated minutes in the background lock the app", async ({ app, page }) => {
  await app.open("/", { state: { settings: { lockEnabled: true } } });
  const framedApp = createFrameDriver(page);
  await expect(framedApp.getHeading("Dashboard")).toBeVisible();
  await app.getRadio("Failure").click();

  await app.getButton("Spend two minutes in the background").click();

  await expect(framedApp.getButton("Unlock")).toBeVisible();
});
