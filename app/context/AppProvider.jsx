import { useEffect, useState } from "react";
import { createLibrary } from "../data/library";
import { LibraryContext } from "./LibraryContext";

/** The context's value never changes: components subscribe to the one store that they read. */
export default function AppProvider({ devices, notify, children }) {
  const [library] = useState(() => createLibrary(devices, notify));

  useEffect(() => {
    library.open();
    return library.watch();
  }, [library]);

  return <LibraryContext value={library}>{children}</LibraryContext>;
}
