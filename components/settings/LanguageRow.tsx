import { useState } from "react";
import { View } from "react-native";

import { MenuRow } from "@/components/list/MenuRow";
import { OptionRow } from "@/components/sheet/OptionRow";
import { Sheet } from "@/components/sheet/Sheet";
import { type Language, LANGUAGES } from "@/src/domain/locale";
import { useAsyncTask } from "@/src/hooks/useAsyncTask";
import { useText } from "@/src/hooks/useText";
import { useUpdateSettings } from "@/src/hooks/useUpdateSettings";
import { LANGUAGE_NAMES } from "@/src/i18n/languageNames";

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
        subtitle={LANGUAGE_NAMES[currentLanguage]}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={t("settings.language")} onClose={() => setIsOpen(false)}>
          <View role="radiogroup" aria-label={t("settings.language")}>
            {LANGUAGES.map((language) => (
              <OptionRow
                key={language}
                label={LANGUAGE_NAMES[language]}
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
