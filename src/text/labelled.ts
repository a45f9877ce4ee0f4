import { t } from "@lingui/core/macro";

/** "Document: Map.pdf", or the label alone when there is no text. */
export function labelled(label: string, text: string): string {
	return text ? t`${label}: ${text}` : label;
}
