import { createRandom } from "@/dev/samples/random";
import { createSampleExpense } from "@/dev/samples/sampleExpense";
import { createSamplePurchases } from "@/dev/samples/samplePurchases";
import { expenseSchema } from "@/src/domain/expenses/expense";

const TODAY = "2026-04-01";
const random = createRandom(1);
const expenses = createSamplePurchases(200, TODAY, random).map((purchase) =>
  createSampleExpense(purchase, random.createId),
);

test("sample expenses pass the schema that a restore applies", () => {
  expect(expenseSchema.array().length(200).parse(expenses)).toEqual(expenses);
});

test("no sample expense is dated in the future", () => {
  expect(expenses.filter(({ date }) => date > TODAY)).toEqual([]);
});
