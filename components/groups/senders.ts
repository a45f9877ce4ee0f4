import { createContext } from "react";
import type { Member } from "@/src/stores/members";

/** Everyone who may have written in the group on screen. Null in a private chat. */
export const SendersContext = createContext<readonly Member[] | null>(null);
