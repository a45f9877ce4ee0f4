import { use } from "react";
import { PhoneContext } from "@/contexts/engine";
import type { PhoneApi } from "@/src/api/phone";

/** The running phone. Every route can use it, as none is mounted before set-up. */
export function usePhone(): PhoneApi {
	const phone = use(PhoneContext);
	if (!phone) throw new Error("There is no phone before set-up");
	return phone;
}
