export interface LineStyle {
  name: string;
  firstSeed: number;
  /** A multiple of the dataset's shard size. */
  lineCount: number;
  maxTextLength: number;
  /** In 1024ths of the font size. */
  maxLetterSpacing: number;
  framesPerCharacter: [min: number, max: number];
}

export const BODY_STYLE: LineStyle = {
  name: "body",
  firstSeed: 1,
  lineCount: 40_000,
  maxTextLength: 34,
  maxLetterSpacing: 130,
  framesPerCharacter: [1.6, 2.9],
};

/** Shop names and totals are often wide or letter-spaced, and must not gain spaces. */
export const HEADING_STYLE: LineStyle = {
  name: "heading",
  firstSeed: 1001,
  lineCount: 6000,
  maxTextLength: 13,
  maxLetterSpacing: 450,
  framesPerCharacter: [2.7, 6],
};
