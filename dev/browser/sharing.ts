import type { Sharing } from "@/src/services/interfaces/sharing";

async function downloadFile(href: string, fileName: string): Promise<void> {
  Object.assign(document.createElement("a"), { href, download: fileName }).click();
}

/** Downloads what a phone would pass to its share sheet. */
export const browserSharing: Sharing = {
  shareFile: (uri) => downloadFile(uri, decodeURI(uri.slice(uri.lastIndexOf("/") + 1))),
  shareText: ({ subject, message }) =>
    downloadFile(URL.createObjectURL(new Blob([message])), `${subject}.txt`),
};
