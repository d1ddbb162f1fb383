import { ScreenHeader } from "@/components/layout/ScreenHeader";
import { ScrollScreen } from "@/components/layout/ScrollScreen";
import { useText } from "@/src/hooks/useText";

import { EmptyState } from "./EmptyState";

/** The whole screen, for a link to a record that does not exist. */
export function NotFound() {
  const { t } = useText();
  return (
    <ScrollScreen header={<ScreenHeader title={t("common.notFound.header")} />}>
      <EmptyState
        icon="search-outline"
        title={t("common.notFound.title")}
        message={t("common.notFound.message")}
      />
    </ScrollScreen>
  );
}
