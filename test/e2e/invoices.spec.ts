import { getLocalDay, getMonthKey } from "@/src/domain/dates";
import { buildClient, buildInvoice } from "@/test/fixtures/invoices";
import { buildUsage } from "@/test/fixtures/records";

import { suspendAppUntil } from "./support/appState";
import { expect, test } from "./support/fixtures";
import { decodeQrCodes, shareInvoicePdf } from "./support/pdf";

const client = buildClient();
const invoice = buildInvoice({
  client,
  dueDate: "2026-05-01",
  lineItems: [{ description: "Design" }, { description: "Hosting" }],
});
const STATE = { clients: [client], invoices: [invoice] };

async function saveMinimalInvoice(app) {
  await app.getField("Client name").fill("Northwind Studio");
  await app.getField("Unit price").fill("125");
  await app.getButton("Save").click();
  await expect(app.getButton("Share PDF")).toBeVisible();
}

test("acceptance 6: the editor and the PDF show the same totals", async ({ app }) => {
  await app.open("/invoice-editor");
  await app.getField("Client name").fill("Northwind Studio");
  await app.getField("Quantity").fill("2");
  await app.getField("Unit price").fill("50.00");
  await app.getButton("Add item").click();
  await app.getField("Unit price").nth(1).fill("25.00");
  await app.getField("Tax rate").fill("10");
  for (const amount of ["$125.00", "$12.50", "$137.50"]) {
    await expect(app.getText(amount)).toBeVisible();
  }

  await app.getButton("Save").click();
  const pdf = await shareInvoicePdf(app);
  expect(pdf.fileName).toBe("INV-0001 Northwind Studio.pdf");
  expect(pdf.text).toContain("Subtotal USD 125.00 Tax (10%) USD 12.50 Total USD 137.50");
});

test("an unsaved invoice of two lines can be saved after a reload", async ({ app, page }) => {
  await app.open("/invoice-editor");
  await app.getField("Client name").fill("Northwind Studio");
  await app.getField("Unit price").fill("100");
  await app.getButton("Add item").click();
  await app.getField("Unit price").nth(1).fill("25");
  await expect.poll(app.readState).toMatchObject({
    unsavedForms: [{ values: { lineItems: [{}, { unitPrice: "25" }] } }],
  });

  await page.reload();
  await app.getButton("Save").click();

  await expect(app.getButton("Share PDF")).toBeVisible();
  await expect(app.getText("$125.00")).toBeVisible();
});

test("the second tap of a double tap on Save does not mark the invoice paid", async ({
  app,
  page,
}) => {
  await app.open("/invoice-editor");
  await app.getField("Client name").fill("Northwind Studio");
  await app.getField("Unit price").fill("125");
  // Holds the double-tap interval open, however slow the machine is.
  await page.clock.pauseAt(Date.now() + 60_000);
  await app.getButton("Save").click();
  await expect(app.getButton("Mark paid")).toBeVisible();

  await page.mouse.down();
  await page.mouse.up();

  await page.clock.resume();
  await expect(app.getButton("Open the document full screen")).toBeVisible();
  await expect(app.getText("Unpaid")).toBeVisible();
});

test("acceptance 7: an invoice is overdue the day after its due date, until it is marked paid", async ({
  app,
  page,
}) => {
  await page.clock.setSystemTime(new Date("2026-05-01T23:00:00Z"));
  await app.open("/invoices", { state: STATE });
  const row = app.getButton(/INV-0001/);
  await expect(row).toContainText("Unpaid");
  await suspendAppUntil(page, new Date("2026-05-02T08:00:00Z"));
  await expect(row).toContainText("Overdue");

  await row.click();
  await expect(app.getText("1 day overdue")).toBeVisible();
  await app.getButton("Mark paid").click();
  await app.getButton("Back").click();
  await expect(row).toContainText("Paid");
});

test("acceptance 8: a new client appears in the picker of the next invoice", async ({ app }) => {
  await app.open("/invoices");
  await app.getButton("New invoice").click();
  await app.getField("Address").fill("1 Old Quay");
  await saveMinimalInvoice(app);
  await app.getButton("Back").click();

  await app.getButton("New invoice").click();
  await app.getButton("All clients").click();
  await app.getButton(/^Northwind Studio/).click();
  await expect(app.getField("Client name")).toHaveValue("Northwind Studio");
  await expect(app.getField("Address")).toHaveValue("1 Old Quay");
});

test("fault case 12: an abandoned invoice takes no number", async ({ app }) => {
  await app.open("/invoices", { state: { ...STATE, profile: { nextInvoiceNo: 8 } } });
  for (const name of ["First attempt", "Second attempt"]) {
    await app.getButton("New invoice").click();
    await app.getField("Client name").fill(name);
    await app.getButton("Close").click();
    await app.getButton("Discard").click();
  }
  await app.getButton("New invoice").click();
  await saveMinimalInvoice(app);
  await expect(app.getHeading("INV-0008")).toBeVisible();
});

test("an IBAN in the profile puts a readable payment QR code on a euro invoice", async ({
  app,
}) => {
  await app.open("/invoice-editor", { state: { profile: { defaultCurrency: "EUR" } } });
  await app.getButton(/^Add your business details/).click();
  await app.getField("Business name").fill("Studio Möwe");
  await app.getButton(/^Payment details/).click();
  await app.getField("IBAN").fill("de79 0000 0000 1234 5678 90");
  await app.getButton("Save").click();
  await saveMinimalInvoice(app);

  const { bytes } = await shareInvoicePdf(app);
  expect(await decodeQrCodes(bytes)).toEqual([
    "BCD\n002\n1\nSCT\n\nStudio Möwe\nDE79000000001234567890\nEUR125.00\n\n\nINV-0001",
  ]);
});

test("the PDF is remade after a line is removed", async ({ app }) => {
  await app.open(`/invoices/${invoice.id}`, { state: STATE });
  await expect(app.getButton("Open the document full screen")).toBeVisible();
  await app.getButton("Edit").click();
  await app.getButton("Remove item").first().click();
  await app.getText("Remove item").click();
  await app.getButton("Save").click();

  const { text } = await shareInvoicePdf(app);
  expect(text).toContain("Amount (EUR) Hosting 1 125.00 125.00 Subtotal");
});

test("a duplicate with a used number is refused at the field", async ({ app }) => {
  await app.open(`/invoices/${invoice.id}`, { state: STATE });
  await app.getButton(/^Duplicate/).click();
  await app.getField("Number").fill("inv-0001");
  await app.getButton("Save").click();
  await expect(app.getText("Another invoice has this number.")).toBeVisible();
  await expect(app.getField("Number")).toBeFocused();
});

test("a client's details follow the typed name", async ({ app }) => {
  await app.open(`/invoice-editor?templateId=${invoice.id}`, {
    state: { ...STATE, clients: [client, buildClient({ name: "Birch", address: "9 Mill Lane" })] },
  });
  for (const [name, expectedAddress] of [
    ["birch", "9 Mill Lane"],
    ["Birch & Sons", ""],
    ["Northwind Studios", "1 Old Quay"],
  ]) {
    await app.getField("Client name").fill(name);
    await expect(app.getField("Address")).toHaveValue(expectedAddress);
  }
});

test("a client can be deleted once its invoice is", async ({ app }) => {
  await app.open("/clients", { state: STATE });
  await app.getButton(/^Northwind Studio/).click();
  await expect(app.getButton("Delete")).toBeDisabled();
  await app.getButton("Show 1 invoice").click();
  await app.getButton(/INV-0001/).click();

  for (const [heading, question] of [
    ["INV-0001", "Delete this invoice?"],
    ["Edit client", "Delete this client?"],
  ]) {
    await expect(app.getHeading(heading)).toBeVisible();
    await app.getButton("Delete").click();
    await expect(app.getHeading(question)).toBeVisible();
    await app.getButton("Delete").click();
  }
  await expect(app.getHeading("No clients yet")).toBeVisible();
});

test("at the monthly limit, New invoice opens the Paywall", async ({ app }) => {
  const usage = buildUsage({ monthKey: getMonthKey(getLocalDay(new Date())), invoices: 3 });
  await app.open("/invoices", { state: { usage } });
  await app.getButton("New invoice").click();
  await expect(app.getButton("Subscribe")).toBeVisible();
});
