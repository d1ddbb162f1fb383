import { registerRootComponent } from "expo";
import Constants from "expo-constants";
import { z } from "zod";

import { App } from "@/app/App";
import { createDeviceServices } from "@/src/services/device/deviceServices";
import type { Services } from "@/src/services/interfaces/services";

import { createStoreBilling } from "./billing/storeBilling";
import { HouseAd } from "./HouseAd";

const extractionUrl = z.string().parse(Constants.expoConfig?.extra?.extractionUrl);
const deviceServices = createDeviceServices(extractionUrl);
const services: Services = {
  ...deviceServices,
  billing: createStoreBilling(deviceServices.getNow),
  AdSlot: HouseAd,
};

registerRootComponent(() => <App services={services} />);
