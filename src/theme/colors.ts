export const LIGHT_COLORS = {
  background: "#FAF9FB",
  surface: "#FFFFFF",
  surfaceMuted: "#F3F0F4",
  surfaceAccent: "#F3EBF1",
  surfaceTranslucent: "rgba(255, 255, 255, 0.9)",
  divider: "#E9E1EB",
  border: "#8C7D93",
  text: "#20142A",
  textSecondary: "#534B52",
  textMuted: "#6F6476",
  accent: "#4B2C40",
  link: "#6C4C7A",
  primary: "#20142A",
  onPrimary: "#FFFFFF",
  feature: "#20142A",
  onFeature: "#FFFFFF",
  onFeatureMuted: "#DCCFE2",
  featureTrack: "rgba(255, 255, 255, 0.2)",
  scrim: "rgba(32, 20, 42, 0.4)",
  cameraBackground: "#000000",
  success: "#1E6B41",
  successSurface: "#E6F4EB",
  warning: "#855200",
  warningSurface: "#FCF0D9",
  danger: "#B3322A",
  dangerSurface: "#FDEDEC",
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;

export const DARK_COLORS: Colors = {
  ...LIGHT_COLORS,
  background: "#140E19",
  surface: "#1F1726",
  surfaceMuted: "#2A2132",
  surfaceAccent: "#33243B",
  surfaceTranslucent: "rgba(31, 23, 38, 0.9)",
  divider: "#3A2F43",
  border: "#85778F",
  text: "#F5F0F7",
  textSecondary: "#D3C8D9",
  textMuted: "#AB9FB3",
  accent: "#EBCFE0",
  link: "#CDB0DC",
  primary: "#E9DFEC",
  onPrimary: "#20142A",
  feature: "#382440",
  scrim: "rgba(0, 0, 0, 0.6)",
  success: "#86D6A5",
  successSurface: "#183326",
  warning: "#F0C674",
  warningSurface: "#3A2D14",
  danger: "#FFA399",
  dangerSurface: "#44201F",
};

/** The colour pair of each kind of chip and notice. */
export const COLORS_BY_TONE = {
  info: { foreground: "link", background: "surfaceAccent" },
  neutral: { foreground: "textSecondary", background: "surfaceMuted" },
  success: { foreground: "success", background: "successSurface" },
  warning: { foreground: "warning", background: "warningSurface" },
  danger: { foreground: "danger", background: "dangerSurface" },
} satisfies Record<string, { foreground: ColorName; background: ColorName }>;
export type Tone = keyof typeof COLORS_BY_TONE;
