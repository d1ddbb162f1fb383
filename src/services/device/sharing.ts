import { shareAsync } from "expo-sharing";
import { Share } from "react-native";

import type { Sharing } from "@/src/services/interfaces/sharing";

export const deviceSharing: Sharing = {
  shareFile: (uri, mimeType) => shareAsync(uri, { mimeType }),

  async shareText({ subject, message }) {
    // Android takes a mail's subject from `title`, and iOS from `subject`.
    await Share.share({ title: subject, message }, { subject });
  },
};
