import fc from "fast-check";

import { chooseDetectionScale, chooseRetryScale } from "@/functions/src/read/ocr/detectionScale";

const PHOTO = { width: 1500, height: 2000 };

test("a long receipt is not shrunk to the long edge of a photo", () => {
  expect(900 * chooseDetectionScale({ width: 900, height: 7200 })).toBeCloseTo(416);
});

test("no image gives the detector more than 1.8 million pixels", () => {
  const edge = fc.integer({ min: 1, max: 50_000 });
  fc.assert(
    fc.property(edge, edge, (width, height) => {
      expect(width * height * chooseDetectionScale({ width, height }) ** 2).toBeLessThan(1_800_001);
    }),
  );
});

test("small text is detected again at a larger scale", () => {
  expect(chooseRetryScale(PHOTO, [{ height: 25 }])).toBeGreaterThan(chooseDetectionScale(PHOTO));
});

test("text of ordinary size is detected once", () => {
  expect(chooseRetryScale(PHOTO, [{ height: 50 }])).toBeNull();
});
