import which from "which";

// The headless shell is preferred, because it opens a page in a third of the time.
const EXECUTABLE_NAMES = [
  "chromium-headless-shell",
  "chromium",
  "chromium-browser",
  "google-chrome",
];

const OFFLINE_ARGUMENTS = [
  "--disable-background-networking",
  "--disable-component-update",
  "--disable-sync",
  "--disable-quic",
  "--no-first-run",
];

/** Playwright launch options for the installed Chromium, with its own network traffic off. */
export function getChromiumOptions(extraArguments: string[] = []) {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    EXECUTABLE_NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!executablePath) {
    throw new Error(
      `CHROMIUM_PATH is not set, and PATH has none of: ${EXECUTABLE_NAMES.join(", ")}`,
    );
  }
  return { executablePath, args: [...OFFLINE_ARGUMENTS, ...extraArguments] };
}
