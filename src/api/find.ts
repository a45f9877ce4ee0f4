export { searchNotice } from "@/src/services/find/alerts";
export {
	JUST_STARTED,
	type Tracking,
	wantsRing,
} from "@/src/services/find/tracker";
