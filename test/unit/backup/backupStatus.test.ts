import { countLostRecords, getBackupStatus } from "@/src/domain/backup/backupStatus";
import { buildInvoice } from "@/test/fixtures/invoices";
import { buildExpense } from "@/test/fixtures/records";

const TODAY = "2026-04-15";

const getTimestamp = (ageInDays) => new Date(2026, 3, 15 - ageInDays, 12).toISOString();

test.each([
  { createdAge: 29, updatedAge: 29, backupAge: null, expected: false },
  { createdAge: 30, updatedAge: 30, backupAge: null, expected: true },
  { createdAge: 30, updatedAge: 1, backupAge: 40, expected: true },
  { createdAge: 100, updatedAge: 100, backupAge: 90, expected: false },
  { createdAge: 100, updatedAge: 5, backupAge: 90, expected: false },
  { createdAge: 100, updatedAge: 30, backupAge: 90, expected: true },
])(
  "created $createdAge, edited $updatedAge and backed up $backupAge days ago: reminder $expected",
  ({ createdAge, updatedAge, backupAge, expected }) => {
    const expense = buildExpense({
      createdAt: getTimestamp(createdAge),
      updatedAt: getTimestamp(updatedAge),
    });

    const status = getBackupStatus(
      { expenses: [expense], invoices: [] },
      backupAge && getTimestamp(backupAge),
      TODAY,
    );

    expect(status.isReminderDue).toBe(expected);
  },
);

test("a new install has no reminder", () => {
  expect(getBackupStatus({ expenses: [], invoices: [] }, null, TODAY).isReminderDue).toBe(false);
});

test("records that a backup lacks or has in an older version count as lost", () => {
  const [unchanged, edited] = [buildExpense(), buildExpense()];
  const current = { expenses: [unchanged, edited], invoices: [buildInvoice()] };
  const backup = { expenses: [unchanged, { ...edited, updatedAt: getTimestamp(9) }], invoices: [] };

  expect(countLostRecords(current, backup)).toBe(2);
});
