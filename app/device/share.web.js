import { download, downloadName } from "./download";

export const share = {
  /** The system share sheet, or a download in a browser that can't share files. */
  async open(uri) {
    if (!uri) throw new Error("The picture's file is missing");
    const blob = await (await fetch(uri)).blob();
    const data = { files: [new File([blob], downloadName(), { type: "image/jpeg" })] };
    if (!navigator.share || navigator.canShare?.(data) === false) {
      download(uri);
      return;
    }
    await navigator.share(data).catch((error) => {
      // Closing the sheet is not a failure.
      if (error.name !== "AbortError") throw error;
    });
  },
};
