import { clamp } from "./clamp";

const MOST_TILES = 60;
const MOST_SPARE_ROWS = 2;
// Rows recycled together share one layout and one paint, and leave more frames with nothing to do.
const ROWS_AT_ONCE = 4;

/**
 * Follows a grid's scroll offset and hands a fixed pool of slots to the tiles in and near view. A slot's key
 * outlives its tile, so React updates views instead of making new ones.
 *
 * A frame is `{ height, header, bar }`: the viewport, the part that scrolls away and the part that sticks.
 */
export function createGridRecycler() {
  let layout = null;
  let frame = null;
  let offset = 0;
  let kept = null;
  let slots = [];
  let nextKey = 0;

  const visibleTop = () => offset - frame.header;
  const visibleHeight = () => frame.height - frame.bar;
  const topRow = () => Math.floor(visibleTop() / layout.rowHeight / ROWS_AT_ONCE) * ROWS_AT_ONCE;
  const screenY = (tile) => frame.header + frame.bar + tile.y - offset;

  function moveTo(wanted) {
    offset = clamp(wanted, 0, Math.max(0, frame.header + layout.height - visibleHeight()));
  }

  /** Remembers the tile nearest a point of the viewport, to hold it there when the tiles change size. */
  function keep(x, y) {
    const level = y + offset - frame.header - frame.bar;
    const row = layout.tilesBetween(level, level + 1);
    const tile = row.find((each) => x < each.x + layout.tileWidth) ?? row[row.length - 1];
    kept = tile && { id: tile.item.id, y, depth: (level - tile.y) / layout.rowHeight };
  }

  function resize(next) {
    // The kept tile outlasts a resize, so that going through every size ends where it began.
    if (!kept && visibleTop() > 0) keep(0, frame.bar + layout.rowHeight / 2);
    layout = next;
    const tile = kept && layout.tileOf(kept.id);
    if (tile) moveTo(offset + screenY(tile) + kept.depth * layout.rowHeight - kept.y);
  }

  function tilesNearView() {
    const { rowHeight, columns } = layout;
    const rows = Math.ceil(visibleHeight() / rowHeight) + ROWS_AT_ONCE;
    const spare = clamp(Math.floor((MOST_TILES / columns - rows - 1) / 2), 0, MOST_SPARE_ROWS);
    const first = Math.max(0, topRow() - spare);
    return layout.tilesBetween(first * rowHeight + 1, (first + rows + 2 * spare) * rowHeight - 1);
  }

  function fillSlots(inReadingOrder) {
    const tiles = tilesNearView();
    const waiting = new Map(tiles.map((tile) => [tile.item.id, tile]));
    const staying = slots.map(({ item }) => {
      const tile = waiting.get(item.id);
      waiting.delete(item.id);
      return tile;
    });
    const arriving = [...waiting.values()];
    slots = [
      ...slots.map(({ key }, index) => ({ key, ...(staying[index] ?? arriving.shift()) })),
      ...arriving.map((tile) => ({ key: nextKey++, ...tile })),
    ].filter(({ item }) => item);
    if (inReadingOrder) slots.sort((a, b) => a.y - b.y || a.x - b.x);
    return slots;
  }

  return {
    keep,
    offset: () => offset,

    /** The slots to draw: `{ key, item, x, y }`. Scrolling leaves their order alone, as moving views is slow. */
    arrange(nextLayout, nextFrame) {
      const changed = nextLayout !== layout;
      frame = nextFrame;
      if (layout && nextLayout.rowHeight !== layout.rowHeight) resize(nextLayout);
      layout = nextLayout;
      if (changed) moveTo(offset);
      return fillSlots(changed);
    },

    /** Returns whether other tiles are now needed. */
    scrolled(to) {
      const before = topRow();
      if (Math.abs(to - offset) > 1) kept = null;
      offset = to;
      return topRow() !== before;
    },

    /** Centres a tile unless it is wholly in view. Returns its corner in the viewport, or null. */
    reveal(id) {
      const tile = layout.tileOf(id);
      if (!tile) return null;
      if (screenY(tile) < frame.bar || screenY(tile) + layout.rowHeight > frame.height) {
        kept = null;
        moveTo(frame.header + tile.y - (visibleHeight() - layout.rowHeight) / 2);
      }
      return { x: tile.x, y: screenY(tile) };
    },
  };
}
