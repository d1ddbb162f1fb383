import NativeFormData from "react-native/Libraries/Network/FormData";

import { appendNativeFilePart } from "@/src/services/device/extractor";

jest.mock("axios", () => ({}));

test("a file part has the URI and the content type that Android requires", async () => {
  const body = new NativeFormData();

  await appendNativeFilePart(body, "file", {
    uri: "file:///media/a.jpg",
    name: "receipt.jpg",
    type: "image/jpeg",
  });

  expect(body.getParts()).toMatchObject([
    { fieldName: "file", uri: "file:///media/a.jpg", headers: { "content-type": "image/jpeg" } },
  ]);
});
