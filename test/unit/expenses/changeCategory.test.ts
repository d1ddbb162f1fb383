import { changeCategory } from "@/src/actions/expenses/changeCategory";
import { crashAtEachWrite, createTestContext } from "@/test/doubles/testContext";
import { buildExpense } from "@/test/fixtures/records";

const expenses = [buildExpense(), buildExpense(), buildExpense()];
const expenseIds = expenses.map(({ id }) => id);
const listCategoryIds = (state) => expenseIds.map((id) => state.expenses.get(id).categoryId);

test("changes only the given expenses", async () => {
  const context = await createTestContext({ expenses });

  await changeCategory(context, expenseIds.slice(0, 2), "Travel");

  expect(listCategoryIds(context.store.getState())).toEqual(["Travel", "Travel", "Meals"]);
});

test("uses Other when the category no longer exists", async () => {
  const context = await createTestContext({ expenses });

  await changeCategory(context, expenseIds, "deleted-category");

  expect(listCategoryIds(context.store.getState())).toEqual(["Other", "Other", "Other"]);
});

test("a crash leaves all of the expenses changed, or none", async () => {
  const runs = await crashAtEachWrite(
    () => createTestContext({ expenses }),
    (context) => changeCategory(context, expenseIds, "Travel"),
  );

  for (const { didResolve, state } of runs) {
    expect(listCategoryIds(state)).toEqual(Array(3).fill(didResolve ? "Travel" : "Meals"));
  }
});
