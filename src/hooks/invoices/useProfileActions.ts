import { removeLogo, saveLogo, updateProfile } from "@/src/actions/invoices/profile";
import { pickPhotos } from "@/src/actions/photoPicker";
import { useActions } from "@/src/hooks/useActions";

const ACTIONS = { pickPhotos, removeLogo, saveLogo, updateProfile };

export function useProfileActions() {
  return useActions(ACTIONS);
}
