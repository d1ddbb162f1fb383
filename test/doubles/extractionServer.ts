import { once } from "node:events";
import { createServer } from "node:http";
import { buffer } from "node:stream/consumers";
import { setTimeout as delay } from "node:timers/promises";

import { buildExtractionResult } from "@/test/fixtures/records";

/** Stands in for extractDocument on loopback. It answers with JSON, an error status or a delay. */
export async function startExtractionServer({
  status = 200,
  body = buildExtractionResult(),
  headers = {},
  delayMs = 0,
} = {}) {
  const uploads = [];

  const server = createServer(async (request, response) => {
    uploads.push(
      await new Response(await buffer(request), { headers: request.headers }).formData(),
    );
    await delay(delayMs, undefined, { ref: false });
    response.writeHead(status, headers).end(typeof body === "string" ? body : JSON.stringify(body));
  });
  await once(server.listen(0, "127.0.0.1"), "listening");

  function stopServer() {
    server.closeAllConnections();
    server.close();
  }

  return { url: `http://127.0.0.1:${server.address().port}`, uploads, stop: stopServer };
}
