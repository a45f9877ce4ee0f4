import { getContact } from "./contacts";
import { getGroup } from "./groups";
import type { Reader } from "./transaction";

/** Who would get a message written in a chat now. In a group, that includes those who are invited. */
export interface Audience {
	name: string;
	isGroup: boolean;
	allVerified: boolean;
}

export async function getAudience(
	db: Reader,
	conversationId: string,
): Promise<Audience | null> {
	const contact = await getContact(db, conversationId);
	if (contact)
		return {
			name: contact.name,
			isGroup: false,
			allVerified: contact.verified,
		};
	const group = await getGroup(db, conversationId);
	if (!group) return null;
	const allVerified =
		group.unnamed.length === 0 &&
		group.members.every(({ mine, verified }) => mine || verified);
	return { name: group.title, isGroup: true, allVerified };
}
