import fc from "fast-check";

import {
  computeConvexHull,
  computeMeanAngle,
  fitBoxAtAngle,
  fitMinimumAreaBox,
} from "@/functions/src/read/ocr/geometry";
import { findTextRegions } from "@/functions/src/read/ocr/textRegions";

/** Each digit is a pixel's probability in tenths. */
function findBoxes(...rows) {
  const probabilities = Float32Array.from(rows.join(""), (digit) => Number(digit) / 10);
  return findTextRegions(probabilities, rows[0].length).map((hull) => fitBoxAtAngle(hull, 0));
}

test("regions at opposite edges of the map stay separate", () => {
  expect(findBoxes("9999009999", "9999009999")).toMatchObject([
    { centerX: 2, width: 4, height: 2 },
    { centerX: 8, width: 4, height: 2 },
  ]);
});

test("a concave region is found once", () => {
  expect(findBoxes("990099", "990099", "999999")).toMatchObject([{ width: 6, height: 3 }]);
});

test("a region with a low mean probability is dropped", () => {
  expect(findBoxes("444444", "444444")).toEqual([]);
});

test("the minimum-area box recovers a rotated rectangle", () => {
  fc.assert(
    fc.property(
      fc.integer({ min: -89, max: 89 }),
      fc.integer({ min: 20, max: 900 }),
      (degrees, width) => {
        const angle = (degrees * Math.PI) / 180;
        const points = [
          [0, 0],
          [width, 0],
          [width, 10],
          [0, 10],
          [5, 5],
        ].map(([x, y]) => ({
          x: x * Math.cos(angle) - y * Math.sin(angle),
          y: x * Math.sin(angle) + y * Math.cos(angle),
        }));
        expect(fitMinimumAreaBox(computeConvexHull(points))).toMatchObject({
          width: expect.closeTo(width),
          height: expect.closeTo(10),
          angle: expect.closeTo(angle),
        });
      },
    ),
  );
});

test("lines on both sides of the vertical have a vertical mean angle", () => {
  const boxes = [1.5, -1.5].map((angle) => ({ width: 100, height: 10, angle }));
  expect(Math.abs(computeMeanAngle(boxes))).toBeCloseTo(Math.PI / 2);
});
