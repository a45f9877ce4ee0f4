export { type RingStatus, wantsRing } from "@/src/services/find/ring-tracker";
export { seekerOfNotice, stageOf } from "@/src/services/find/sought-notices";
export {
	isWithinReach,
	JUST_STARTED,
	type Tracking,
} from "@/src/services/find/tracker";
