import { t } from "@lingui/core/macro";
import { directionOf } from "./direction";
import { isolated } from "./people";

const joined = (label: string, text: string): string => t`${label}: ${text}`;

/** "Document: Map.pdf", or the label alone when there is no text. */
export function labelled(label: string, text: string): string {
	if (!text) return label;
	const line = joined(label, text);
	// In a line that runs the other way, the text's last punctuation would jump to its front.
	return directionOf(line) === directionOf(text)
		? line
		: joined(label, isolated(text));
}
