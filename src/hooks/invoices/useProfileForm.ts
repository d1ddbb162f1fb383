import { zodResolver } from "@hookform/resolvers/zod";
import { type Control, useForm } from "react-hook-form";

import {
  createProfileFormSchema,
  formatProfile,
  type ProfileFields,
  type ProfileValues,
} from "@/src/domain/invoices/profileForm";
import { useStore } from "@/src/hooks/useStore";
import { useText } from "@/src/hooks/useText";

export type ProfileControl = Control<ProfileValues, unknown, ProfileFields>;

export function useProfileForm() {
  const { decimalSeparator } = useText().regionalFormat;
  const profile = useStore((state) => state.profile);
  return useForm<ProfileValues, unknown, ProfileFields>({
    defaultValues: formatProfile(profile),
    resolver: zodResolver(createProfileFormSchema(decimalSeparator)),
  });
}
