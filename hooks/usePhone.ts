import { use } from "react";
import { PhoneContext } from "@/contexts/engine";
import type { Phone } from "@/src/services";

/** Every route has one: none is mounted before set-up. */
export function usePhone(): Phone {
	const phone = use(PhoneContext);
	if (!phone) throw new Error("There is no phone before set-up");
	return phone;
}
