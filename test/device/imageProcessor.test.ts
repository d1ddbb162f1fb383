import { ImageManipulator } from "expo-image-manipulator";

import { planStoredReceipt, planUploadParts } from "@/src/domain/imageGeometry";
import { deviceImageProcessor } from "@/src/services/device/imageProcessor";

jest.mock("expo-image-manipulator", () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: "jpeg", PNG: "png" },
}));

function mockDecodedImage(width, height) {
  const image = {
    width,
    height,
    saveAsync: jest.fn(async () => ({ uri: "file:///output" })),
    release: jest.fn(),
  };
  const context = {
    crop: jest.fn(),
    resize: jest.fn(),
    renderAsync: jest.fn(async () => image),
    release: jest.fn(),
  };
  ImageManipulator.manipulate.mockReset().mockReturnValue(context);
  return { image, context };
}

test("a large photo is resized by its upright size", async () => {
  const { context } = mockDecodedImage(3000, 4000);

  await deviceImageProcessor.renderRegion("file:///photo", planStoredReceipt);

  expect(context.resize).toHaveBeenCalledWith({ width: 1500, height: 2000 });
});

test("fault case 20: a small image is re-encoded as JPEG without resizing", async () => {
  const { image, context } = mockDecodedImage(600, 800);

  await deviceImageProcessor.renderRegion("file:///scan.jpg", planStoredReceipt);

  expect(context.resize).not.toHaveBeenCalled();
  expect(image.saveAsync).toHaveBeenCalledWith({ format: "jpeg", compress: 0.8 });
});

test("slices cover a long receipt without gap or overlap", async () => {
  const { context } = mockDecodedImage(900, 3001);

  await deviceImageProcessor.renderRegions("file:///long", planUploadParts);

  expect(context.crop.mock.calls.flat()).toMatchObject([
    { originY: 0, height: 1501 },
    { originY: 1501, height: 1500 },
  ]);
});

test("every native object is released when saving fails", async () => {
  const { image, context } = mockDecodedImage(3000, 4000);
  image.saveAsync.mockRejectedValue(new Error("disk full"));

  await expect(
    deviceImageProcessor.renderRegion("file:///photo", planStoredReceipt),
  ).rejects.toThrow("disk full");

  expect(context.release).toHaveBeenCalledTimes(ImageManipulator.manipulate.mock.calls.length);
  expect(image.release).toHaveBeenCalledTimes(context.renderAsync.mock.calls.length);
});
