import { once } from "node:events";

import { http } from "@google-cloud/functions-framework";
import { getTestServer } from "@google-cloud/functions-framework/testing";

/** Serves `handler` on a free loopback port, with the framework that hosts it in the cloud. */
export async function hostFunction(handler) {
  http("extractDocument", handler);
  const server = getTestServer("extractDocument").listen(0, "127.0.0.1");
  await once(server, "listening");
  return { url: `http://127.0.0.1:${server.address().port}`, server };
}
