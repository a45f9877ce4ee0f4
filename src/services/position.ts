import type { Fix } from "@/src/rules/guidance";
import { Refusal } from "@/src/text/refusal";
import type { Core } from "./core";

/**
 * Reads the GPS position once, and only for something that the user
 * tapped. It can be slow, so call it outside a transaction.
 */
export async function takeFix({ platform }: Core): Promise<Fix> {
	if (platform.permissions.status.get().location !== "granted")
		throw new Refusal("locationDenied");
	const fix = await platform.position.once();
	if (!fix) throw new Refusal("noPosition");
	return fix;
}
