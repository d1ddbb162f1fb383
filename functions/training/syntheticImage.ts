import sharp from "sharp";

import type { LineStyle } from "./lineStyles";
import type { Random } from "./random";
import { cropBox } from "../src/read/image/cropBox";
import { createPipeline, type GrayImage, renderPipeline } from "../src/read/image/grayImage";
import { FRAME_WIDTH, LINE_HEIGHT } from "../src/read/ocr/recognizeText";

const RECEIPT_FONTS =
  `DejaVu Sans Mono, Liberation Mono, FreeMono, Inconsolata, OCR B, Terminus (TTF),
  Terminus (TTF), Hack, Anonymous Pro, IBM 3270, mononoki, DotGothic16,
  DotGothic16, Courier Prime, B612 Mono, Agave`.split(/,\s+/);
const DOCUMENT_FONTS =
  `Liberation Sans, Liberation Sans Narrow, Nimbus Sans, Liberation Serif, Roboto,
  Roboto Condensed, DejaVu Sans, DejaVu Serif, Open Sans, Carlito, URW Gothic, URW Bookman,
  Comfortaa, Lobster Two, League Spartan, EB Garamond, Quicksand`.split(/,\s+/);
const HAIR_SPACE = "\u200a";

/** Draws `text` as the recognizer would receive it from a worn, photographed receipt. */
export async function renderLine(
  text: string,
  style: LineStyle,
  random: Random,
): Promise<GrayImage> {
  const fontSize = random.sampleItem([20, 24, 32]);
  const ink = await renderInk(text, style, fontSize, random);
  const paper = printOnPaper(addNeighborLines(ink, fontSize, random), random);
  const isScan = random.sampleBoolean(0.4);
  const scale = isScan ? 1 : random.sampleUniform(12 / fontSize, 1);
  const photo = isScan ? paper : await simulateCamera(paper, scale, random);

  const textHeight = Math.max(ink.height, 0.75 * fontSize) * scale;
  const box = {
    centerX: photo.width / 2 + textHeight * random.sampleUniform(-0.1, 0.1),
    centerY: photo.height / 2 + textHeight * random.sampleUniform(-0.1, 0.12),
    width: ink.width * scale + textHeight * random.sampleUniform(0.2, 1.1),
    height: textHeight * random.sampleUniform(1.1, random.sampleItem([1.6, 1.8, 2.2])),
    angle: (random.sampleUniform(-0.15, 0.15) * ink.height) / Math.max(ink.width, 3 * ink.height),
  };
  const framesPerCharacter = random.sampleUniform(...style.framesPerCharacter);
  const frameCount = Math.max(4, Math.round((text.length + 0.7) * framesPerCharacter));
  return cropBox(photo, box, frameCount * FRAME_WIDTH, LINE_HEIGHT);
}

/** Returns ink coverage from 0 to 255, cropped to the glyphs. */
async function renderInk(
  text: string,
  style: LineStyle,
  fontSize: number,
  random: Random,
): Promise<GrayImage> {
  const family = random.sampleItem(random.sampleBoolean(0.6) ? RECEIPT_FONTS : DOCUMENT_FONTS);
  const font = `${family}, ${random.sampleItem(["", "", "", "", "Bold", "Bold", "Italic"])} ${fontSize}`;
  const letterSpacing = random.sampleBoolean(0.3)
    ? random.sampleInteger(-40, style.maxLetterSpacing) * fontSize
    : 0;
  // Printer fonts often set punctuation at the left of its cell, which looks like a space after it.
  const punctuationGap = random.sampleBoolean(0.25) ? HAIR_SPACE : "";
  const content = text
    .replace(/[.,:]/g, `$&${punctuationGap}`)
    .replaceAll("&", "&amp;")
    .replaceAll(" ", () => (random.sampleBoolean(0.15) ? "  " : " "));
  const markup = `<span letter_spacing="${letterSpacing}">${content}</span>`;
  const ink = await renderPipeline(sharp({ text: { text: markup, font } }));
  if (random.sampleBoolean(0.65)) return ink;
  // A thermal printer has no gray levels.
  const threshold = random.sampleInteger(60, 120);
  return { ...ink, pixels: ink.pixels.map((coverage) => (coverage > threshold ? 255 : 0)) };
}

/** Adds a margin, sometimes with parts of other lines in it, which must not be read as accents. */
function addNeighborLines(ink: GrayImage, margin: number, random: Random): GrayImage {
  const width = ink.width + 2 * margin;
  const height = ink.height + 2 * margin;
  const pixels = new Uint8Array(width * height);
  const drawInk = (source: Uint8Array, top: number) => {
    for (let row = Math.max(0, -top); row < Math.min(ink.height, height - top); row++) {
      const rowPixels = source.subarray(row * ink.width, (row + 1) * ink.width);
      pixels.set(rowPixels, (top + row) * width + margin);
    }
  };
  drawInk(ink.pixels, margin);
  const lineDistance = ink.height + Math.round(margin * random.sampleUniform(0.08, 0.4));
  for (const top of [margin - lineDistance, margin + lineDistance]) {
    if (ink.height > margin / 2 && random.sampleBoolean(0.5)) drawInk(ink.pixels.toReversed(), top);
  }
  return { pixels, width, height };
}

/** Applies fading, the streaks of a worn print head, the rows of a dot matrix, and paper grain. */
function printOnPaper(ink: GrayImage, random: Random): GrayImage {
  const paperLevel = Math.min(255, random.sampleUniform(130, 310));
  const contrast = paperLevel * Math.min(1, random.sampleUniform(0.35, 1.3));
  const grain = contrast * random.sampleUniform(0, 0.15);
  const speckle = random.sampleItem([0, 0, 0.2, 0.4, 0.7]);
  const fade = random.sampleItem([0, 0, 0, 0.3, 0.6]);
  const fadePeriod = random.sampleUniform(3, 40);
  const streakProbability = random.sampleItem([0, 0, 0, 0.04, 0.1]);
  const dotRowStrength = random.sampleItem([1, 1, 1, 1, 0.3]);
  const dirtProbability = random.sampleItem([0, 0, 0, 0.004]);
  const isInverted = random.sampleBoolean(0.03);
  const columnStrengths = Array.from({ length: ink.width }, (_, x) =>
    random.sampleBoolean(streakProbability) ? 0.15 : 1 - fade * Math.sin(x / fadePeriod) ** 2,
  );
  const levels = new Uint8ClampedArray(ink.pixels).map((coverage, index) => {
    const rowStrength = Math.floor(index / ink.width) % 3 === 0 ? dotRowStrength : 1;
    const strength = rowStrength * (columnStrengths[index % ink.width] ?? 1);
    const darkness = random.sampleBoolean(dirtProbability)
      ? 1
      : (coverage / 255) * strength * random.sampleUniform(1 - speckle, 1);
    const level = paperLevel - contrast * darkness + random.sampleUniform(-grain, grain);
    return isInverted ? 255 - level : level;
  });
  return { ...ink, pixels: new Uint8Array(levels.buffer) };
}

async function simulateCamera(paper: GrayImage, scale: number, random: Random): Promise<GrayImage> {
  const jpeg = await createPipeline(paper)
    .resize({ width: Math.round(paper.width * scale) })
    .blur({ sigma: random.sampleUniform(0.3, 0.35 + 0.65 * scale), minAmplitude: 0.05 })
    .toColourspace("b-w")
    .jpeg({ quality: random.sampleInteger(35, 95) })
    .toBuffer();
  return renderPipeline(sharp(jpeg));
}
