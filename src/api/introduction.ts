export { numberOfWord } from "@/src/protocol/six-words";
export {
	type Comparison,
	INTRODUCTION_LIFETIME,
	type Introduction,
} from "@/src/services/introduction";
