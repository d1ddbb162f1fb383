import { useState } from "react";
import { View } from "react-native";

import { MenuRow } from "@/components/list/MenuRow";
import { OptionRow } from "@/components/sheet/OptionRow";
import { Sheet } from "@/components/sheet/Sheet";
import { type Language, LANGUAGES } from "@/src/domain/locale";
import { useAsyncTask } from "@/src/hooks/useAsyncTask";
import { useText } from "@/src/hooks/useText";
import { useUpdateSettings } from "@/src/hooks/useUpdateSettings";

/** Never translated, so that users find their language whichever one is set. */
const NAME_BY_LANGUAGE: Record<Language, string> = {
  en: "English",
  es: "Español",
  fr: "Français",
  pt: "Português",
  de: "Deutsch",
};

export function LanguageRow() {
  const { t, language: currentLanguage } = useText();
  const updateSettings = useUpdateSettings();
  const [isOpen, setIsOpen] = useState(false);
  const changeTask = useAsyncTask(async (language: Language) => {
    await updateSettings({ language });
    setIsOpen(false);
  });

  return (
    <>
      <MenuRow
        icon="language-outline"
        title={t("settings.language")}
        subtitle={NAME_BY_LANGUAGE[currentLanguage]}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={t("settings.language")} onClose={() => setIsOpen(false)}>
          <View role="radiogroup" aria-label={t("settings.language")}>
            {LANGUAGES.map((language) => (
              <OptionRow
                key={language}
                label={NAME_BY_LANGUAGE[language]}
                isSelected={language === currentLanguage}
                onPress={() => changeTask.run(language)}
              />
            ))}
          </View>
        </Sheet>
      )}
    </>
  );
}
