import "@expo/metro-runtime";

import { registerRootComponent } from "expo";
import { Platform } from "react-native";

import { App } from "@/app/App";
import { createDeviceServices } from "@/src/services/device/deviceServices";

import { EXTRACTION_URL } from "./addresses";
import { createBrowserServices } from "./browser/browserServices";
import { preserveCoveredScreenLayout } from "./browser/coveredScreens";
import { EmptyAdSlot } from "./EmptyAdSlot";
import { localBilling } from "./localBilling";
import { DevWorkbench, shouldShowWorkbench } from "./workbench/DevWorkbench";
import { getSimulatedNow } from "./workbench/simulatedBackground";

const isBrowser = Platform.OS === "web";
const createPlatformServices = isBrowser ? createBrowserServices : createDeviceServices;
const services = {
  ...createPlatformServices(EXTRACTION_URL),
  ...(isBrowser && { getNow: getSimulatedNow }),
  billing: localBilling,
  AdSlot: EmptyAdSlot,
};
const Root = isBrowser && shouldShowWorkbench() ? DevWorkbench : App;

if (isBrowser) preserveCoveredScreenLayout();
registerRootComponent(() => <Root services={services} />);
