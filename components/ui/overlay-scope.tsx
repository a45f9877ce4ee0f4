import { usePathname } from "expo-router";
import { type ReactElement, useLayoutEffect } from "react";
import { openQuestion } from "@/contexts/confirm";
import { dismissMenu } from "./menu";

function closeOverlays(): void {
	dismissMenu();
	openQuestion.get()?.answer(false);
}

function CloseOnUnmount(): null {
	useLayoutEffect(() => closeOverlays, []);
	return null;
}

/** Closes the open menu or dialog when its screen goes, as when a notification opens another chat. */
export function OverlayScope(): ReactElement {
	return <CloseOnUnmount key={usePathname()} />;
}
