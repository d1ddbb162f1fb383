import { interpretText } from "./interpretText";

const US_HEADER = "Maple Diner\nAustin, TX 78701\nTotal  12.00\n";

test.each([
  ["a card's expiry", "Exp date 08/31/28\n03/14/26 12:05"],
  ["a survey deadline", "Survey expires 03/28/2026\n03/14/2026"],
  ["a return deadline", "Return by 06/12/26\nREG 4  03/14/26"],
  ["a due date", "Due date  April 13, 2026\nInvoice date  March 14, 2026"],
  ["a due date in a column", "Due Date      Invoice Date\n04/13/2026    03/14/2026"],
  ["an order date", "Order date: 03/02/2026\nDate: 03/14/2026"],
  ["a parking entry", "Entry  03/12/26 07:40\nExit  03/14/26 18:02"],
  ["an unlabeled parking entry", "In  03/12/26 07:40\nOut  03/14/26 18:02"],
  ["a flight", "Apr 14, 2026 8:05 AM  DEN to ORD\nPurchased: Mar 14, 2026"],
  ["a rental's start", "Pickup  03/12/2026 10:00\nDrop off  03/14/2026 09:41"],
  ["a bank code", "Sort code: 10-11-24\n03/14/2026"],
  ["a billing period", "Feb 14, 2026 - Mar 13, 2026\nMar 14, 2026"],
])("the date is not confused with %s", (_trap, text) => {
  expect(interpretText(US_HEADER + text).date).toBe("2026-03-14");
});

test("reads MAR before a French date as the weekday", () => {
  expect(interpretText("Merci de votre visite\nMAR 12 MAI 2026 12:30\nTotal  9,00").date).toBe(
    "2026-05-12",
  );
});

test("takes the order of an ambiguous date from another date on the document", () => {
  const result = interpretText("Date 04/11/2026\nDue date 18/11/2026\nTotal  18.50");
  expect(result.date).toBe("2026-11-04");
  expect(result.uncertain).not.toContain("date");
});

test("uses the device's region when the document does not tell its country", () => {
  expect(interpretText("04/11/2026\nTotal  18.50", { region: "GB" }).date).toBe("2026-11-04");
});

test("prefers the document's country to the device's region", () => {
  expect(interpretText(`${US_HEADER}04/11/2026`, { region: "GB" }).date).toBe("2026-04-11");
});

test("prefers the reading that is not in the future", () => {
  expect(interpretText("05/01/2027\nTotal  18.50").date).toBe("2027-01-05");
});

test("flags a date in the future", () => {
  const result = interpretText(`${US_HEADER}Date: March 14, 2029`);
  expect(result.date).toBe("2029-03-14");
  expect(result.uncertain).toContain("date");
});

test("does not flag an old receipt", () => {
  const result = interpretText(`${US_HEADER}03/14/2011`);
  expect(result.date).toBe("2011-03-14");
  expect(result.uncertain).not.toContain("date");
});

test("a word for date at the end of a deadline's label does not mark the issue date", () => {
  const text = "Facture n° 88 du 02 octobre 2026\nSomme à payer le 06 octobre 2026  39,99 €";
  expect(interpretText(text).date).toBe("2026-10-02");
});

test("flags a deadline that is the only date", () => {
  expect(interpretText(`${US_HEADER}Expires 03/14/2026 23:59`).uncertain).toContain("date");
});

test.each([
  ["Sun, Dec 20 9:14 PM", "2026-12-20"],
  ["01/05 14:35", "2027-01-05"],
])("offers the last past day for %s, flagged", (text, expectedDate) => {
  const result = interpretText(US_HEADER + text);
  expect(result.date).toBe(expectedDate);
  expect(result.uncertain).toContain("date");
});

test.each(["Paid 12.05 14:35", "REG 03 12 14:35"])("guesses no date from %s", (text) => {
  expect(interpretText(US_HEADER + text).date).toBeNull();
});
