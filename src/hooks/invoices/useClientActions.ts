import { deleteClient, updateClient } from "@/src/actions/invoices/clients";
import { useActions } from "@/src/hooks/useActions";

const ACTIONS = { deleteClient, updateClient };

export function useClientActions() {
  return useActions(ACTIONS);
}
