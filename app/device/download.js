export const downloadName = () => `pose-shot-${Date.now()}.jpg`;

/** Hands a file to the browser's downloads, and returns its name. */
export function download(uri) {
  const link = Object.assign(document.createElement("a"), { href: uri, download: downloadName() });
  link.click();
  return link.download;
}
