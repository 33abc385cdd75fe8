import { useFocusEffect, useScrollToTop } from "@react-navigation/native";
import { useCallback, useEffect, useLayoutEffect, useRef, useState } from "react";
import { registerOrigin } from "../context/viewerOrigins";
import { PICTURE_SHAPE } from "../utils/gridLayout";
import { createGridRecycler } from "../utils/gridRecycler";

/** Joins a grid's scroll view to its recycler, and lets a viewer opened with `origin: name` find its tiles. */
export default function useGridScroll(name, layout) {
  const viewport = useRef(null);
  const scroller = useRef(null);
  const resizedOffset = useRef(null);
  const [recycler] = useState(createGridRecycler);
  // Scrolling redraws the slots alone, through this ref, and not the grid around them.
  const slots = useRef(null);

  const jumpTo = useCallback((y) => scroller.current?.scrollTo({ y, animated: false }), []);

  useLayoutEffect(() => {
    resizedOffset.current = recycler.offset() || null;
    jumpTo(recycler.offset());
  }, [jumpTo, recycler, layout.rowHeight]);

  // Android can't scroll past the old content's end until the new content is laid out.
  function onContentSizeChange() {
    if (resizedOffset.current !== null) jumpTo(resizedOffset.current);
    resizedOffset.current = null;
  }

  // A browser can't scroll a covered screen, so a tile revealed meanwhile is scrolled to on return.
  useFocusEffect(useCallback(() => jumpTo(recycler.offset()), [jumpTo, recycler]));

  useEffect(
    () =>
      registerOrigin(name, (id) => {
        const before = recycler.offset();
        const corner = recycler.reveal(id);
        if (!corner) return null;
        if (recycler.offset() !== before) {
          jumpTo(recycler.offset());
          slots.current.redraw();
        }
        const { x, y } = viewport.current.getBoundingClientRect();
        const width = layout.tileWidth;
        return { x: x + corner.x, y: y + corner.y, width, height: width / PICTURE_SHAPE };
      }),
    [jumpTo, name, recycler, layout.tileWidth],
  );

  const onScroll = useCallback(
    ({ nativeEvent }) => recycler.scrolled(nativeEvent.contentOffset.y) && slots.current.redraw(),
    [recycler],
  );

  const scrollToTop = useCallback(() => {
    if (recycler.scrolled(0)) slots.current.redraw();
    jumpTo(0);
  }, [jumpTo, recycler]);

  // As in the phone's own apps, a tap on the open tab goes back to the top.
  useScrollToTop(useRef({ scrollToTop }));

  return { slots, recycler, viewport, scroller, scrollToTop, onScroll, onContentSizeChange };
}
