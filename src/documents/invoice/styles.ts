import type { Font } from "./textMetrics";

// A printed invoice has one palette, whatever the app's theme.
const COLORS = {
  text: "#20142A",
  textSecondary: "#534B52",
  textMuted: "#6F6476",
  divider: "#E9E1EB",
  panel: "#F6F2F6",
};

export const TEXT_STYLES = {
  title: { size: 28, lineHeight: 34, isBold: true, color: COLORS.text },
  heading: { size: 17, lineHeight: 22, isBold: true, color: COLORS.text },
  strong: { size: 13, lineHeight: 18, isBold: true, color: COLORS.text },
  body: { size: 13, lineHeight: 18, color: COLORS.text },
  secondary: { size: 13, lineHeight: 18, color: COLORS.textSecondary },
  label: { size: 11, lineHeight: 18, isBold: true, color: COLORS.textMuted },
  small: { size: 11, lineHeight: 15, color: COLORS.textMuted },
} satisfies Record<string, TextStyle>;
export type TextStyleName = keyof typeof TEXT_STYLES;

interface TextStyle extends Font {
  color: string;
}

function createTextRule([name, { size, lineHeight, isBold, color }]: [string, TextStyle]): string {
  return `.${name} { font-size: ${size}px; line-height: ${lineHeight}px; font-weight: ${isBold ? 700 : 400}; color: ${color}; }`;
}

// Each page draws its own margins, because Android reads them from @page and iOS does not.
// A negative margin cancels each rule's thickness, so that rules do not change a block's height.
export const STYLE_SHEET = `
@page { margin: 0; }
* { box-sizing: border-box; margin: 0; }
html { -webkit-text-size-adjust: none; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
body {
  font-family: "Helvetica Neue", Roboto, Arial, sans-serif;
  font-variant-ligatures: none;
  overflow-wrap: break-word;
}
.page + .page { break-before: page; }
.box, .row { break-inside: avoid; }
.row { display: flex; justify-content: space-between; }
.start { align-items: flex-start; }
.center { align-items: center; }
.panel { border-radius: 10px; background: ${COLORS.panel}; }
.table-heading { margin-bottom: -1px; border-bottom: 1px solid ${COLORS.text}; }
.table-row { margin-bottom: -1px; border-bottom: 1px solid ${COLORS.divider}; }
.page-footer { margin-top: -1px; border-top: 1px solid ${COLORS.divider}; }
img, svg { display: block; }
${Object.entries(TEXT_STYLES).map(createTextRule).join("\n")}
`;
