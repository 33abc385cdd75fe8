import { download } from "./download";

export const photos = {
  async save(uri) {
    if (!uri) throw new Error("The picture's file is missing");
    return download(uri);
  },
};
