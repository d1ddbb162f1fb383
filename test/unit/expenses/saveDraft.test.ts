import { saveDraft } from "@/src/actions/expenses/saveExpense";
import { createTestContext } from "@/test/doubles/testContext";
import { buildDraft, buildExpense } from "@/test/fixtures/records";

const draft = buildDraft();

test.each([
  ["deleted", []],
  ["saved", [buildExpense({ id: draft.id })]],
])("saveDraft changes nothing once the draft has been %s", async (_name, expenses) => {
  const context = await createTestContext({ expenses });

  await saveDraft(context, draft, { ...draft, vendor: "Kiosk Nord" });

  expect([...context.store.getState().expenses.values()]).toEqual(expenses);
});
