import { createContext, use } from "react";

export type LayoutDirection = "ltr" | "rtl";

export const DirectionContext = createContext<LayoutDirection>("ltr");

export function useDirection(): LayoutDirection {
	return use(DirectionContext);
}
