import { hexToBytes } from "@noble/ciphers/utils.js";
import Ellipsis from "lucide-react-native/icons/ellipsis";
import type { ReactElement } from "react";
import { NamesakeWarning } from "@/components/contacts/namesake-warning";
import { StandingBadge } from "@/components/contacts/standing";
import { Avatar } from "@/components/ui/avatar";
import { IconButton } from "@/components/ui/button";
import { Column, Row } from "@/components/ui/layout";
import { Text } from "@/components/ui/text";
import { useTimeSince } from "@/hooks/useLifetime";
import { usePhone } from "@/hooks/usePhone";
import { useQuery } from "@/hooks/useQuery";
import { useWatch } from "@/hooks/useWatch";
import { avatarFrom } from "@/src/rules/avatar";
import { formatAgo } from "@/src/rules/format";
import { isolated } from "@/src/rules/wording";
import { getContact } from "@/src/stores/contacts";
import type { Statement } from "@/src/stores/posts";
import { type Handling, useAuthorMenu } from "./useAuthorMenu";

/** Who wrote it goes by their key. The nickname in a post is only their own word. */
export function AuthorLine({
	statement,
	...handling
}: Handling & { statement: Statement }): ReactElement {
	const { authorId: id, nickname, writtenAt } = statement;
	const me = useWatch(usePhone().me);
	const contact = useQuery(getContact, id);
	const mine = id === me.id;
	const author = mine
		? { ...me, name: "You" }
		: (contact ?? { id, name: nickname, avatar: avatarFrom(hexToBytes(id)) });
	const openAuthorMenu = useAuthorMenu(statement, author, contact, handling);
	const ago = formatAgo(useTimeSince(writtenAt));
	const unverified = !mine && contact !== undefined && !contact?.verified;
	return (
		<>
			<Row gap="md">
				<Avatar avatar={author.avatar} size={40} />
				<Column grow gap="xs">
					<Text variant="strong" numberOfLines={2}>
						{isolated(author.name)}
					</Text>
					<Row wrap>
						{contact?.verified && <StandingBadge contact={contact} />}
						<Text variant="caption" ink="muted">
							{unverified ? `Not verified · ${ago}` : ago}
						</Text>
					</Row>
				</Column>
				<IconButton
					icon={Ellipsis}
					label={
						mine
							? "Options for your post"
							: `Answer, hide or report ${author.name}`
					}
					onPress={openAuthorMenu}
				/>
			</Row>
			{unverified && <NamesakeWarning contact={contact ?? statement} />}
		</>
	);
}
