import { NavigationContainer } from "@react-navigation/native";
import { act, screen } from "@testing-library/react-native";

import { AdBanner } from "@/components/subscription/AdBanner";
import { HouseAd } from "@/release/HouseAd";
import { useEntitlementRefresh } from "@/src/hooks/subscription/useEntitlementRefresh";
import { renderInSession } from "@/test/device/support/renderInSession";
import { createTestContext } from "@/test/doubles/testContext";
import { PRO_ENTITLEMENT } from "@/test/fixtures/records";

function RefreshedAdBanner() {
  useEntitlementRefresh();
  return <AdBanner />;
}

test("a payment that the store approves later removes the ad", async () => {
  const context = await createTestContext({}, { AdSlot: HouseAd });
  const { billing } = context.services;
  renderInSession(
    context,
    <NavigationContainer>
      <RefreshedAdBanner />
    </NavigationContainer>,
  );
  expect(await screen.findByText("Ad")).toBeVisible();

  billing.currentEntitlement.mockResolvedValue(PRO_ENTITLEMENT);
  const [emitStoreEvent] = billing.subscribeToUpdates.mock.lastCall;
  await act(async () => emitStoreEvent());

  expect(screen.queryByText("Ad")).toBeNull();
});
