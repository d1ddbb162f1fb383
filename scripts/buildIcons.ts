// Rasterises assets/images/mark.svg. Run `npx tsx scripts/buildIcons.ts` and commit the output.
import { resolve } from "node:path";

import sharp, { type Sharp } from "sharp";

import { LIGHT_COLORS } from "@/src/theme/colors";

const IMAGE_DIRECTORY = resolve(__dirname, "../assets/images");
const ICON_SIZE = 1024;
const ICON_MARK_SCALE = 0.74;
/** Keeps the mark inside the circle that every Android launcher shows: 66 of 108 units across. */
const ADAPTIVE_MARK_SCALE = 0.48;
/** Only the white slip is brighter than this. */
const SLIP_LUMINANCE_THRESHOLD = 210;

/** Centres the mark on a transparent square, at `markScale` times the square's `size`. */
async function renderMark(size: number, markScale: number): Promise<Sharp> {
  const margin = Math.round((size * (1 - markScale)) / 2);
  const png = await sharp(resolve(IMAGE_DIRECTORY, "mark.svg"))
    .resize(size - 2 * margin)
    .extend({ top: margin, right: margin, bottom: margin, left: margin, background: "transparent" })
    .toBuffer();
  return sharp(png);
}

/** Android's themed icons use only the alpha channel, so the slip is cut out of the plum. */
async function renderMonochromeMark(): Promise<Sharp> {
  const mark = await renderMark(ICON_SIZE, ADAPTIVE_MARK_SCALE);
  const alpha = await mark.clone().extractChannel("alpha").raw().toBuffer();
  const luminance = await mark.flatten().greyscale().raw().toBuffer();
  const cutout = alpha.map((value, index) =>
    luminance.readUInt8(index) > SLIP_LUMINANCE_THRESHOLD ? 0 : value,
  );
  const size = { width: ICON_SIZE, height: ICON_SIZE };
  return sharp({ create: { ...size, channels: 3, background: "black" } }).joinChannel(
    Buffer.from(cutout),
    {
      raw: { ...size, channels: 1 },
    },
  );
}

async function buildIcons(): Promise<void> {
  const icon = await renderMark(ICON_SIZE, ICON_MARK_SCALE);
  const imageByFileName = {
    // The App Store rejects an icon with an alpha channel.
    "icon.png": icon.flatten({ background: LIGHT_COLORS.feature }),
    "adaptiveIcon.png": await renderMark(ICON_SIZE, ADAPTIVE_MARK_SCALE),
    "monochromeIcon.png": await renderMonochromeMark(),
    "mark.png": await renderMark(512, 1),
    "favicon.png": await renderMark(48, 1),
  };
  for (const [fileName, image] of Object.entries(imageByFileName)) {
    await image.png({ compressionLevel: 9 }).toFile(resolve(IMAGE_DIRECTORY, fileName));
  }
}

void buildIcons();
