import AsyncStorage from "@react-native-async-storage/async-storage";

import { DEV_OPTIONS_KEY, type DevOptions, devOptionsSchema } from "./devOptionsSchema";

export async function readDevOptions(): Promise<DevOptions> {
  return devOptionsSchema.parse(JSON.parse((await AsyncStorage.getItem(DEV_OPTIONS_KEY)) ?? "{}"));
}

export function updateDevOptions(options: Partial<DevOptions>): Promise<void> {
  return AsyncStorage.mergeItem(DEV_OPTIONS_KEY, JSON.stringify(options));
}
