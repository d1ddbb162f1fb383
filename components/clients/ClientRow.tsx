import { Icon } from "@/components/base/Icon";
import { ListRow } from "@/components/list/ListRow";
import type { Client } from "@/src/domain/invoices/client";
import { useText } from "@/src/hooks/useText";

import { ClientAvatar } from "./ClientAvatar";

interface ClientRowProps {
  client: Client;
  invoiceCount?: number;
  onPress: () => void;
}

export function ClientRow({ client, invoiceCount, onPress }: ClientRowProps) {
  const { t } = useText();
  const countText =
    invoiceCount === undefined ? null : t("invoices.count", { count: invoiceCount });
  return (
    <ListRow
      title={client.name}
      subtitle={[countText, client.email].filter(Boolean).join(" · ") || undefined}
      leading={<ClientAvatar name={client.name} />}
      trailing={<Icon name="chevron-forward" size="field" color="textMuted" />}
      onPress={onPress}
    />
  );
}
