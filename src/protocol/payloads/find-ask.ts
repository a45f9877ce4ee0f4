import { definePayload } from "../payload";

/** Asks the recipient to allow Find to the sender. */
export const findAskPayload = definePayload(88, "unsigned", {});
