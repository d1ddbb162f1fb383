import type { Control } from "react-hook-form";

import {
  createProfileFormSchema,
  formatProfile,
  type ProfileFields,
  type ProfileValues,
} from "@/src/domain/invoices/profileForm";
import { useRestorableForm } from "@/src/hooks/forms/useRestorableForm";
import { useStore } from "@/src/hooks/useStore";
import { useText } from "@/src/hooks/useText";

export type ProfileControl = Control<ProfileValues, unknown, ProfileFields>;

export function useProfileForm() {
  const { decimalSeparator } = useText().regionalFormat;
  const profile = useStore((state) => state.profile);
  return useRestorableForm(createProfileFormSchema(decimalSeparator), () => formatProfile(profile));
}
