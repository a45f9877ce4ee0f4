import { createContext } from "react";

/** True for whatever lies under the app lock or its cover, and so must not show, speak or open a window. */
export const ConcealedContext = createContext(false);
