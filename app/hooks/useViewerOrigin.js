import { useEffect, useRef } from "react";
import { registerOrigin } from "../context/viewerOrigins";

/** A ref for the picture that a viewer opened with `origin: name` grows from. `onShow(id)` follows its paging. */
export default function useViewerOrigin(name, onShow) {
  const picture = useRef(null);
  useEffect(
    () =>
      registerOrigin(name, (id) => {
        onShow?.(id);
        return picture.current?.getBoundingClientRect();
      }),
    [name, onShow],
  );
  return picture;
}
