import { rotateImage } from "@/functions/src/read/image/grayImage";

test("a quarter turn moves the pixels without resampling them", async () => {
  const image = { pixels: Uint8Array.of(1, 2, 3, 4, 5, 6), width: 3, height: 2 };
  expect([...(await rotateImage(image, Math.PI / 2)).pixels]).toEqual([4, 1, 5, 2, 6, 3]);
});

test("the canvas of a long strip at 45 degrees stays near 20 million pixels", async () => {
  const strip = { pixels: new Uint8Array(100 * 30_000), width: 100, height: 30_000 };
  expect((await rotateImage(strip, Math.PI / 4)).pixels.length).toBeLessThan(20_100_000);
});
