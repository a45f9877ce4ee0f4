// In a file of its own, so that fast refresh keeps the context when a colour changes.
import { createContext } from "react";
import type { Scheme } from "./colors";

/** Worked out once at the root, or every text and icon would listen to the system. */
export const SchemeContext = createContext<Scheme>("light");
