import { APP_URL } from "@/dev/addresses";

/** Metro bundles on the first request, which would otherwise count against a test's timeout. */
export default async function requestBundle() {
  const html = await (await fetch(APP_URL)).text();
  const [, bundlePath] = /<script src="([^"]+)"/.exec(html);
  const response = await fetch(APP_URL + bundlePath);
  const body = await response.text();
  if (!response.ok) throw new Error(`bundling failed with status ${response.status}: ${body}`);
}
