import { useShallow } from "zustand/react/shallow";

import { selectUserRecords, type UserRecords } from "@/src/domain/backup/userRecords";
import { useStore } from "@/src/hooks/useStore";

export function useUserRecords(): UserRecords {
  const state = useStore(
    useShallow(({ profile, categories, clients, expenses, invoices }) => {
      return { profile, categories, clients, expenses, invoices };
    }),
  );
  return selectUserRecords(state);
}
