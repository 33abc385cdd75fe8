export const COLUMN_CHOICES = [2, 3, 4];
export const PICTURE_SHAPE = 3 / 4;
// Any narrower, and most titles would be cut short.
const NARROWEST_CAPTIONED = 90;

/**
 * Where every tile and section title goes. Tiles are all one size, so this is arithmetic: nothing is measured,
 * and a tile has a known place whether or not it is mounted.
 */
export function layoutGrid(sections, { width, columns, margin, gap, captionHeight, titleHeight }) {
  const tileWidth = (width - 2 * margin - (columns - 1) * gap) / columns;
  const caption = tileWidth < NARROWEST_CAPTIONED ? 0 : captionHeight;
  const rowHeight = tileWidth / PICTURE_SHAPE + caption + gap;

  let height = 0;
  const blocks = sections.map(({ title, items }) => {
    const top = height + (title ? titleHeight : 0);
    height = top + Math.ceil(items.length / columns) * rowHeight;
    return { title, items, top };
  });

  const tileAt = ({ items, top }, index) => ({
    item: items[index],
    x: margin + (index % columns) * (tileWidth + gap),
    y: top + Math.floor(index / columns) * rowHeight,
  });

  function tilesBetween(from, to) {
    const tiles = [];
    for (const block of blocks) {
      const first = Math.max(0, Math.floor((from - block.top) / rowHeight) * columns);
      const end = Math.min(block.items.length, Math.ceil((to - block.top) / rowHeight) * columns);
      for (let index = first; index < end; index += 1) tiles.push(tileAt(block, index));
    }
    return tiles;
  }

  function tileOf(id) {
    for (const block of blocks) {
      const index = block.items.findIndex((item) => item.id === id);
      if (index >= 0) return tileAt(block, index);
    }
    return null;
  }

  const titles = blocks
    .filter(({ title }) => title)
    .map(({ title, top }) => ({ title, y: top - titleHeight }));
  return { columns, tileWidth, captionHeight: caption, rowHeight, height, titles, tilesBetween, tileOf };
}
