import { purchasePlan, refreshEntitlement, restorePurchase } from "@/src/actions/subscription";
import { createTestContext, launchApp } from "@/test/doubles/testContext";
import { buildExpense, FREE_ENTITLEMENT, PRO_ENTITLEMENT } from "@/test/fixtures/records";

const PURCHASED = { status: "purchased", entitlement: PRO_ENTITLEMENT };

const getTier = ({ store }) => store.getState().entitlement.tier;

describe("purchasePlan", () => {
  test("a purchase survives a restart", async () => {
    const context = await createTestContext();
    context.services.billing.purchase.mockResolvedValue(PURCHASED);

    expect(await purchasePlan(context, "yearly")).toBe("purchased");

    const restarted = await launchApp(context.services);
    expect(restarted.store.getState().entitlement).toEqual(PRO_ENTITLEMENT);
  });

  test.each(["cancelled", "pending", "failed", "unreachable"])(
    "status %s leaves the tier unchanged",
    async (status) => {
      const context = await createTestContext();
      context.services.billing.purchase.mockResolvedValue({ status });

      expect(await purchasePlan(context, "yearly")).toBe(status);
      expect(getTier(context)).toBe("free");
    },
  );

  test("a purchase is finished only once its entitlement is stored", async () => {
    const context = await createTestContext();
    const { billing, storage } = context.services;
    billing.purchase.mockResolvedValue(PURCHASED);
    billing.currentEntitlement.mockResolvedValue(PRO_ENTITLEMENT);

    storage.shouldFailWrite = () => true;
    await expect(purchasePlan(context, "yearly")).rejects.toThrow();
    expect(billing.finishPurchases).not.toHaveBeenCalled();

    storage.shouldFailWrite = () => false;
    await refreshEntitlement(context);
    expect(billing.finishPurchases).toHaveBeenCalledTimes(1);
  });
});

describe("restorePurchase", () => {
  test.each([
    ["restored", async () => PRO_ENTITLEMENT, "pro"],
    ["notFound", async () => FREE_ENTITLEMENT, "free"],
    ["cancelled", async () => null, "free"],
    ["unreachable", () => Promise.reject(new Error("offline")), "free"],
  ])("reports %s", async (expectedStatus, restore, expectedTier) => {
    const context = await createTestContext();
    context.services.billing.restore.mockImplementation(restore);

    expect(await restorePurchase(context)).toBe(expectedStatus);
    expect(getTier(context)).toBe(expectedTier);
  });
});

describe("refreshEntitlement", () => {
  test("an unreachable store keeps the cached entitlement", async () => {
    const context = await createTestContext({ entitlement: PRO_ENTITLEMENT });
    context.services.billing.currentEntitlement.mockRejectedValue(new Error("offline"));

    await refreshEntitlement(context);

    expect(context.store.getState().entitlement).toEqual(PRO_ENTITLEMENT);
  });

  test("a lapsed subscription changes nothing but the entitlement", async () => {
    const context = await createTestContext({
      entitlement: PRO_ENTITLEMENT,
      expenses: [buildExpense()],
    });
    const stateBeforeLapse = context.store.getState();
    context.services.billing.currentEntitlement.mockResolvedValue(FREE_ENTITLEMENT);

    await refreshEntitlement(context);

    expect(context.store.getState()).toEqual({
      ...stateBeforeLapse,
      entitlement: FREE_ENTITLEMENT,
    });
  });

  test("a slow query does not undo a purchase", async () => {
    const context = await createTestContext();
    const { billing } = context.services;
    billing.purchase.mockResolvedValue(PURCHASED);
    billing.currentEntitlement.mockImplementation(async () => {
      await purchasePlan(context, "yearly");
      return FREE_ENTITLEMENT;
    });

    await refreshEntitlement(context);

    expect(getTier(context)).toBe("pro");
  });

  test("a free user's refresh writes nothing", async () => {
    const context = await createTestContext();
    const { writeCount } = context.services.storage;

    await refreshEntitlement(context);

    expect(context.services.storage.writeCount).toBe(writeCount);
  });
});
