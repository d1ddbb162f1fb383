import { useNavigation } from "@react-navigation/native";

import { Notice } from "@/components/content/Notice";
import { useStore } from "@/src/hooks/useStore";
import { useText } from "@/src/hooks/useText";

/**
 * Leads to the profile while it has no name. After that it offers `onEdit`, for an invoice that was
 * saved without a seller, or shows nothing.
 */
export function MissingSellerNotice({ onEdit }: { onEdit?: () => void }) {
  const { t } = useText();
  const navigation = useNavigation();
  const hasProfile = useStore((state) => state.profile.name !== "");
  if (hasProfile && !onEdit) return null;

  return (
    <Notice
      tone="warning"
      icon="storefront-outline"
      title={t("invoices.missingSeller.title")}
      message={t(
        hasProfile ? "invoices.missingSeller.editMessage" : "invoices.missingSeller.message",
      )}
      onPress={hasProfile ? onEdit : () => navigation.navigate("BusinessProfile")}
    />
  );
}
