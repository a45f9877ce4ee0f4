export {
	type Comparison,
	INTRODUCTION_LIFETIME,
	type Introduction,
} from "@/src/services/introduction";
