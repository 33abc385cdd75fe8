import { createContext } from "react";

export const LibraryContext = createContext(null);
