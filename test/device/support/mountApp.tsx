import { render, screen } from "@testing-library/react-native";
import { Linking } from "react-native";

import { App } from "@/app/App";

export function mountApp(services, path) {
  jest.spyOn(Linking, "getInitialURL").mockResolvedValue(`plumslip:/${path}`);
  render(<App services={services} />);
}

/** The timeout allows for the first render, which loads most of the app's modules. */
export const findTexts = (text) => screen.findAllByText(text, {}, { timeout: 30_000 });
