import { Pressable, View } from "react-native";

import { IconTile } from "@/components/base/IconTile";
import { Spinner } from "@/components/base/Spinner";
import { Text } from "@/components/base/Text";
import { TextButton } from "@/components/base/TextButton";
import { StoredImage } from "@/components/documents/StoredImage";
import { useProfileActions } from "@/src/hooks/invoices/useProfileActions";
import { showToast } from "@/src/hooks/showToast";
import { useAsyncTask } from "@/src/hooks/useAsyncTask";
import { useStore } from "@/src/hooks/useStore";
import { useText } from "@/src/hooks/useText";
import { LIGHT_COLORS } from "@/src/theme/colors";
import { pressedStyle, radius, spacing } from "@/src/theme/metrics";
import { createThemedStyles } from "@/src/theme/theme";

/** A change is saved at once, because Android may restart the app behind the photo picker. */
export function LogoPicker() {
  const styles = useStyles();
  const { t } = useText();
  const { pickPhotos, removeLogo, saveLogo } = useProfileActions();
  const logoUri = useStore((state) => state.profile.logoUri);

  const saveTask = useAsyncTask(async (uri: string) => {
    await saveLogo(uri);
    showToast("success", t("invoices.profile.logoSaved"));
  }, "invoices.profile.logoFailed");
  const pickTask = useAsyncTask(async () => {
    const [uri] = await pickPhotos("logo", 1);
    if (uri) await saveTask.run(uri);
  }, "invoices.profile.logoFailed");
  const removeTask = useAsyncTask(removeLogo);

  const placeholder = <IconTile icon="image-outline" shape="circle" />;
  return (
    <View style={styles.container}>
      <Pressable
        role="button"
        onPress={() => pickTask.run()}
        style={({ pressed }) => [styles.button, pressed && pressedStyle]}
      >
        <View style={[styles.frame, logoUri !== null && styles.paper]}>
          <View style={styles.logo}>
            {saveTask.isRunning ? (
              <Spinner />
            ) : (
              <StoredImage fileUri={logoUri} contentFit="contain" fallback={placeholder} />
            )}
          </View>
        </View>
        <Text variant="smallStrong" color="link">
          {t(logoUri === null ? "invoices.profile.addLogo" : "invoices.profile.changeLogo")}
        </Text>
      </Pressable>
      {logoUri !== null && (
        <TextButton
          color="danger"
          label={t("invoices.profile.removeLogo")}
          onPress={removeTask.run}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { alignItems: "center" },
  button: { alignItems: "center", gap: spacing.sm },
  frame: {
    width: 184,
    height: 104,
    padding: spacing.md,
    borderWidth: 1,
    borderStyle: "dashed",
    borderColor: colors.border,
    borderRadius: radius.card,
  },
  // A logo is shown as it prints: on white, in both themes.
  paper: {
    borderStyle: "solid",
    borderColor: colors.divider,
    backgroundColor: LIGHT_COLORS.surface,
  },
  logo: { flex: 1, alignItems: "center", justifyContent: "center" },
}));
