import { useCallback, useLayoutEffect, useMemo, useState } from "react";
import { Easing, makeMutable, useAnimatedReaction, withTiming } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { revealInOrigin } from "../context/viewerOrigins";
import { motion } from "../theme";
import { clamp } from "../utils/clamp";

export const GLIDE = { duration: motion.travel, easing: Easing.out(Easing.cubic) };

const createValues = (index) => ({
  page: makeMutable(index),
  // The page in view, with a fraction during a swipe.
  position: makeMutable(index),
  scale: makeMutable(1),
  x: makeMutable(0),
  y: makeMutable(0),
  drag: makeMutable({ x: 0, y: 0 }),
  // 0 on the thumbnail, 1 when fully open.
  shown: makeMutable(0),
  thumbnail: makeMutable(null),
  closing: makeMutable(false),
});

/** The open item's index. It stays on its item as the list changes, or on the next one when that item leaves. */
function useOpenIndex(items, initialId) {
  const indexOf = (id, otherwise) => {
    const found = items.findIndex((item) => item.id === id);
    return found >= 0 ? found : Math.min(otherwise, items.length - 1);
  };
  const [open, setOpen] = useState(() => ({ items, index: indexOf(initialId, 0), jumps: 0 }));
  const setIndex = useCallback((index) => setOpen((last) => ({ ...last, index })), []);
  if (open.items === items) return [open, setIndex];

  const index = indexOf(open.items[open.index].id, open.index);
  const moved = { items, index, jumps: open.jumps + (index === open.index ? 0 : 1) };
  setOpen(moved);
  return [moved, setIndex];
}

/** The viewer's animated values, with its opening, paging and closing. `turnTo` and `close` run on either thread. */
export default function useViewerMotion({ items, initialId, origin, onClose }) {
  const [{ index, jumps }, setIndex] = useOpenIndex(items, initialId);
  const [values] = useState(() => createValues(index));
  const [zoomed, setZoomed] = useState(false);
  const { page, position, scale, x, y, shown, thumbnail, closing } = values;
  const { id } = items[index];
  const last = items.length - 1;

  // Only a change in the list moves the page from here: after a swipe, the page is ahead of React.
  useLayoutEffect(() => {
    page.set(index);
    position.set(index);
    // eslint-disable-next-line react-hooks/exhaustive-deps
  }, [jumps]);

  useLayoutEffect(() => {
    scale.set(1);
    x.set(0);
    y.set(0);
  }, [id, scale, x, y]);

  // The origin follows along behind the backdrop, so that a closing swipe uncovers the right tile.
  // It is asked again on closing, since unfavoriting can remove the tile.
  const findThumbnail = useCallback(() => {
    const found = revealInOrigin(origin, id);
    thumbnail.set(found && { x: found.x, y: found.y, width: found.width, height: found.height });
  }, [id, origin, thumbnail]);
  useLayoutEffect(findThumbnail, [findThumbnail]);
  useLayoutEffect(() => shown.set(withTiming(1, GLIDE)), [shown]);

  useAnimatedReaction(
    () => scale.get() > 1,
    (now, before) => now !== before && scheduleOnRN(setZoomed, now),
  );

  const actions = useMemo(() => {
    function turnTo(wanted) {
      "worklet";
      if (closing.get()) return;
      const next = clamp(wanted, 0, last);
      page.set(next);
      position.set(withTiming(next, GLIDE));
      scheduleOnRN(setIndex, next);
    }
    function close() {
      "worklet";
      if (closing.get()) return;
      closing.set(true);
      scheduleOnRN(findThumbnail);
      shown.set(withTiming(0, GLIDE, () => scheduleOnRN(onClose)));
    }
    return { turnTo, close, step: (by) => turnTo(page.get() + by) };
  }, [closing, findThumbnail, last, onClose, page, position, setIndex, shown]);

  return { index, zoomed, values, ...actions };
}
