export { numberOfWord } from "@/src/protocol/six-words";
export type {
	Comparison,
	Introduction,
	Outcome,
} from "@/src/services/introduction/types";
