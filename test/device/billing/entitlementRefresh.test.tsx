import { NavigationContainer } from "@react-navigation/native";
import { act, render, screen } from "@testing-library/react-native";

import { AdBanner } from "@/components/subscription/AdBanner";
import { HouseAd } from "@/release/HouseAd";
import { useEntitlementRefresh } from "@/src/hooks/subscription/useEntitlementRefresh";
import { createSession, SessionContext } from "@/src/hooks/useSession";
import { LocalizerContext } from "@/src/hooks/useText";
import { createLocalizer } from "@/src/i18n/localizer";
import { createTestContext } from "@/test/doubles/testContext";
import { PRO_ENTITLEMENT } from "@/test/fixtures/records";

function RefreshedAdBanner() {
  useEntitlementRefresh();
  return <AdBanner />;
}

test("a payment that the store approves later removes the ad", async () => {
  const context = await createTestContext({}, { AdSlot: HouseAd });
  const { billing, regionalFormat } = context.services;
  render(
    <SessionContext value={createSession(context)}>
      <LocalizerContext value={createLocalizer("en", regionalFormat)}>
        <NavigationContainer>
          <RefreshedAdBanner />
        </NavigationContainer>
      </LocalizerContext>
    </SessionContext>,
  );
  expect(await screen.findByText("Ad")).toBeVisible();

  billing.currentEntitlement.mockResolvedValue(PRO_ENTITLEMENT);
  const [emitStoreEvent] = billing.subscribeToUpdates.mock.lastCall;
  await act(async () => emitStoreEvent());

  expect(screen.queryByText("Ad")).toBeNull();
});
