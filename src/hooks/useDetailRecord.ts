import { useIsFocused, useNavigation } from "@react-navigation/native";
import { useEffect } from "react";

import { useLastDefined } from "./useLastDefined";

/** Returns the record for a detail screen, which closes once `record` is deleted on any screen. */
export function useDetailRecord<Value>(record: Value | undefined): Value | undefined {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const lastRecord = useLastDefined(record);
  const wasDeleted = record === undefined && lastRecord !== undefined;

  useEffect(() => {
    if (wasDeleted && isFocused) navigation.goBack();
  }, [isFocused, navigation, wasDeleted]);
  return lastRecord;
}
