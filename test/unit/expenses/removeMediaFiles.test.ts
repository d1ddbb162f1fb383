import { removeMediaFiles } from "@/src/actions/files/mediaFiles";

test("the event loop runs while many files are removed", async () => {
  const fileUris = Array.from({ length: 500 }, (_, index) => `media/${index}.jpg`);
  const media = { remove: jest.fn(async () => undefined) };

  const removal = removeMediaFiles({ services: { media } }, fileUris);
  await new Promise((resolve) => setTimeout(resolve, 0));

  expect(media.remove.mock.calls.length).toBeLessThan(fileUris.length);
  await removal;
  expect(media.remove).toHaveBeenCalledTimes(fileUris.length);
});
