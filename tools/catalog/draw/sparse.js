// Most of a flat-colour picture is the same as its neighbour, so one pixel in four is shaded first,
// and the other three only where something changes.
const ALIKE = 3;

function isFlat({ ids, meshOf, width }, { pixels, regions }, corner) {
  const meshAt = (pixel) => (ids[pixel] < 0 ? -1 : meshOf[ids[pixel]]);
  const mesh = meshAt(corner);
  for (let k = 1; k < 4; k++) {
    const step = (k & 1) + (k >> 1) * width;
    const far = corner + step * 2;
    if (meshAt(corner + step) !== mesh || meshAt(far) !== mesh || regions[far] !== regions[corner])
      return false;
    for (let c = 0; c < 3; c++)
      if (Math.abs(pixels[far * 3 + c] - pixels[corner * 3 + c]) > ALIKE) return false;
  }
  return true;
}

function copyPixel({ pixels, regions, facing, softness }, from, to) {
  regions[to] = regions[from];
  softness[to] = softness[from];
  for (let c = 0; c < 3; c++) {
    pixels[to * 3 + c] = pixels[from * 3 + c];
    facing[to * 3 + c] = facing[from * 3 + c];
  }
}

/** Fills `output` by calling shadeRow(row, wanted), where `wanted` flags the columns to shade. */
export function shadeSparsely(frame, output, shadeRow) {
  const { width, height } = frame;
  const evenColumns = new Uint8Array(width).map((_, column) => 1 - (column % 2));
  for (let row = 0; row < height; row += 2) shadeRow(row, evenColumns);
  const [upper, lower] = [new Uint8Array(width), new Uint8Array(width)];
  for (let row = 0; row < height; row += 2) {
    for (let column = 0, corner = row * width; column < width; column += 2, corner += 2) {
      const flat = column + 2 < width && row + 2 < height && isFlat(frame, output, corner);
      upper[column + 1] = lower[column] = lower[column + 1] = flat ? 0 : 1;
      if (!flat) continue;
      copyPixel(output, corner, corner + 1);
      copyPixel(output, corner, corner + width);
      copyPixel(output, corner, corner + width + 1);
    }
    shadeRow(row, upper);
    shadeRow(row + 1, lower);
  }
}
