import { Directory, File, Paths } from "expo-file-system";
// The new API lists and sizes a folder on the JavaScript thread, which a large library would stall.
import { getFreeDiskStorageAsync, getInfoAsync, readDirectoryAsync } from "expo-file-system/legacy";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import { Image } from "react-native";

// Paths are relative to the documents folder, which iOS moves when the app is updated.
const root = Paths.document.uri;
const uri = (path) => Paths.join(root, path);
const fileAt = (path) => new File(uri(path));

function destination(path) {
  const file = fileAt(path);
  file.parentDirectory.create({ idempotent: true, intermediates: true });
  return file;
}

function discard(file) {
  if (file.exists) file.delete();
}

export const files = {
  uri,
  exists: async (path) => fileAt(path).exists,
  copy: async (from, to) => fileAt(from).copy(destination(to), { overwrite: true }),
  rename: async (from, to) => fileAt(from).move(fileAt(to)),
  remove: async (path) => discard(fileAt(path)),
  truncate: async (path) => fileAt(path).write(""),
  freeBytes: () => getFreeDiskStorageAsync(),
  usedBytes: async () => (await getInfoAsync(root)).size,

  /** Moves a temporary file in. One that can't be moved is deleted, since nothing else knows of it. */
  async adopt(sourceUri, path) {
    const source = new File(sourceUri);
    try {
      await source.move(destination(path), { overwrite: true });
    } catch (error) {
      discard(source);
      throw error;
    }
  },

  async list(folder) {
    const directory = new Directory(uri(folder));
    return directory.exists ? readDirectoryAsync(directory.uri) : [];
  },

  /** The upright size, read from the file's header. */
  async measure(path) {
    const size = await Image.getSize(uri(path));
    // iOS answers 0 by 0 where Android rejects.
    if (!(size.width > 0)) throw new Error(`${path} is not a picture`);
    return size;
  },

  /** An upright copy of the given width, as a temporary file to adopt. */
  async shrink(path, width) {
    const context = ImageManipulator.manipulate(uri(path));
    let image;
    try {
      image = await context.resize({ width }).renderAsync();
      return (await image.saveAsync({ format: SaveFormat.JPEG, compress: 0.8 })).uri;
    } finally {
      // Bitmaps are native memory, which the garbage collector is in no hurry to free.
      image?.release();
      context.release();
    }
  },
};
