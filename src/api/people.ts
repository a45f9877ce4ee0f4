export { type NearbyPhone, phoneOfContact } from "@/src/services/nearby";
export {
	avatarOfStranger,
	avatarOfWaver,
	followStranger,
	isHidden,
} from "@/src/services/profile/cards";
export { recognises } from "@/src/services/standing";
