import { useEffect, useState } from "react";

import { Chip } from "@/components/base/Chip";
import { Card } from "@/components/list/Card";
import { readDevOptions, updateDevOptions } from "@/dev/devOptions";
import { type DevOptions, devOptionsSchema } from "@/dev/devOptionsSchema";

import { PanelSection } from "./PanelSection";

const TWO_MINUTES_MS = 2 * 60_000;

const LABEL_BY_OPTION: Record<keyof DevOptions, string> = {
  subscription: "Pro subscription",
  storeOutcome: "Next purchase",
  deviceSecurity: "Phone’s screen lock",
  biometricOutcome: "Next biometric prompt",
};

function capitalizeWord(word: string): string {
  return word.charAt(0).toUpperCase() + word.slice(1);
}

/** Offers every option of `devOptionsSchema`. */
export function OptionsCard({ onBackground }: { onBackground: (durationMs: number) => void }) {
  const [options, setOptions] = useState<DevOptions>();

  useEffect(() => {
    const reloadOptions = () => void readDevOptions().then(setOptions);
    reloadOptions();
    // A purchase in the app's frame changes `subscription`.
    window.addEventListener("storage", reloadOptions);
    return () => window.removeEventListener("storage", reloadOptions);
  }, []);

  async function changeOption(name: keyof DevOptions, value: string) {
    await updateDevOptions({ [name]: value });
    setOptions(await readDevOptions());
    // The app queries the store and the device again when it returns to the foreground.
    onBackground(0);
  }

  return (
    <Card>
      {devOptionsSchema.keyof().options.map((name) => (
        <PanelSection key={name} label={LABEL_BY_OPTION[name]}>
          {devOptionsSchema.shape[name].unwrap().options.map((value) => (
            <Chip
              key={value}
              label={capitalizeWord(value)}
              isSelected={options?.[name] === value}
              onPress={() => changeOption(name, value)}
            />
          ))}
        </PanelSection>
      ))}
      <PanelSection role="group" label="App lock" hint="turn it on in Settings first">
        <Chip
          role="button"
          label="Spend two minutes in the background"
          onPress={() => onBackground(TWO_MINUTES_MS)}
        />
      </PanelSection>
    </Card>
  );
}
