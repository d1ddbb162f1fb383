import { randomUUID } from "node:crypto";

import { deleteCategory, saveCategory } from "@/src/actions/categories";
import {
  countByCategoryId,
  createBuiltInCategories,
  createCustomCategory,
  MAX_CATEGORY_COUNT,
  upsertCategory,
} from "@/src/domain/category";
import { createCategoryFormSchema } from "@/src/domain/categoryForm";
import { createLocalizer } from "@/src/i18n/localizer";
import { renameCategory } from "@/src/i18n/renameCategory";
import { MAX_IDS_PER_COMMIT } from "@/src/store/store";
import { crashAtEachWrite, createTestContext } from "@/test/doubles/testContext";
import { buildExpense, US_FORMAT } from "@/test/fixtures/records";

const german = createLocalizer("de", US_FORMAT);
const french = createLocalizer("fr", US_FORMAT);
const [MEALS] = createBuiltInCategories();

function buildCategories(categoryCount) {
  let categories = createBuiltInCategories();
  while (categories.length < categoryCount) {
    categories = upsertCategory(categories, createCustomCategory(randomUUID(), categories));
  }
  return categories;
}

test.each([
  ["", "required"],
  ["   ", "required"],
  [" buro ", "duplicateName"],
  ["Büromöbel", undefined],
])("the name %j gives the error %s", (name, expectedError) => {
  const { error } = createCategoryFormSchema(["Büro"]).safeParse({ name });

  expect(error?.issues[0].message).toBe(expectedError);
});

test("eight new categories take eight different colours", () => {
  const customCategories = buildCategories(16).filter(({ builtIn }) => !builtIn);

  expect(new Set(customCategories.map(({ color }) => color)).size).toBe(8);
});

test("a new category that is saved twice is listed once, before Other", async () => {
  const context = await createTestContext();
  const category = { ...createCustomCategory(randomUUID(), []), name: "Training" };

  await Promise.all([saveCategory(context, category), saveCategory(context, category)]);

  const names = context.store.getState().categories.map(({ name }) => name);
  expect(names.slice(-3)).toEqual(["Equipment", "Training", "Other"]);
});

test("at the limit, a category can be renamed but not added", async () => {
  const context = await createTestContext({ categories: buildCategories(MAX_CATEGORY_COUNT) });

  expect(await saveCategory(context, { ...MEALS, name: "Food" })).toEqual({ ok: true });
  expect(await saveCategory(context, createCustomCategory(randomUUID(), []))).toEqual({
    ok: false,
    reason: "limitReached",
  });
});

test("a renamed built-in category is no longer translated", () => {
  expect(french.getCategoryName(renameCategory(MEALS, "Kantine", german))).toBe("Kantine");
});

test("a built-in category saved under its translated name still follows the language", () => {
  const saved = renameCategory(MEALS, german.getCategoryName(MEALS), german);

  expect(french.getCategoryName(saved)).toBe(french.getCategoryName(MEALS));
});

test("a crash during deletion leaves either the category with its expenses, or neither", async () => {
  const expenses = [buildExpense(), buildExpense(), buildExpense({ categoryId: "Travel" })];

  const runs = await crashAtEachWrite(
    () => createTestContext({ expenses }),
    (context) => deleteCategory(context, "Meals"),
  );

  for (const { didResolve, state } of runs) {
    expect(state.categories.some(({ id }) => id === "Meals")).toBe(!didResolve);
    expect(Object.fromEntries(countByCategoryId(state.expenses.values()))).toEqual({
      [didResolve ? "Other" : "Meals"]: 2,
      Travel: 1,
    });
  }
});

test("deletion moves more expenses than one commit can hold", async () => {
  const expense = buildExpense();
  const expenses = Array.from({ length: MAX_IDS_PER_COMMIT + 1 }, () => ({
    ...expense,
    id: randomUUID(),
  }));
  const context = await createTestContext({ expenses });

  await deleteCategory(context, "Meals");

  expect(countByCategoryId(context.store.getState().expenses.values()).get("Other")).toBe(
    expenses.length,
  );
});

test("Other cannot be deleted", async () => {
  await expect(deleteCategory(await createTestContext(), "Other")).rejects.toThrow(
    "cannot be deleted",
  );
});
