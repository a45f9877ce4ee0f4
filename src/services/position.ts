import type { Fix } from "@/src/rules/guidance";
import { Refusal } from "@/src/text/refusal";
import type { Core } from "./core";

/** Only for an action that the user tapped. It can take a while, so call it outside a transaction. */
export async function takeFix({ platform }: Core): Promise<Fix> {
	if (platform.permissions.status.get().location !== "granted")
		throw new Refusal("locationDenied");
	const fix = await platform.position.once();
	if (!fix) throw new Refusal("noPosition");
	return fix;
}
