import { t } from "@lingui/core/macro";
import Ellipsis from "lucide-react-native/icons/ellipsis";
import type { ReactElement } from "react";
import { Byline } from "@/components/people/byline";
import { NamesakeWarning } from "@/components/people/namesake-warning";
import { StandingBadge } from "@/components/people/standing";
import { IconButton } from "@/components/ui/button";
import { useTimeSince } from "@/hooks/useLifetime";
import { usePhone } from "@/hooks/usePhone";
import { useQuery } from "@/hooks/useQuery";
import { useWatch } from "@/hooks/useWatch";
import { standInAvatar } from "@/src/rules/alias";
import { getContact } from "@/src/stores/contacts";
import type { Statement } from "@/src/stores/posts";
import { formatAgo } from "@/src/text/format";
import { type AuthorMenuOptions, useAuthorMenu } from "./useAuthorMenu";

/** The author is looked up by key, as a post can claim any nickname. */
export function AuthorLine({
	statement,
	...options
}: AuthorMenuOptions & { statement: Statement }): ReactElement {
	const { authorId: id, nickname, writtenAt } = statement;
	const me = useWatch(usePhone().me);
	const contact = useQuery(getContact, id);
	const mine = id === me.id;
	const author = mine
		? { ...me, name: t`You` }
		: (contact ?? { id, name: nickname, avatar: standInAvatar(id) });
	const openAuthorMenu = useAuthorMenu(statement, author, contact, options);
	const ago = formatAgo(useTimeSince(writtenAt));
	const unverified = !mine && contact !== undefined && !contact?.verified;
	return (
		<>
			<Byline
				author={author}
				badge={contact?.verified && <StandingBadge contact={contact} />}
				note={unverified ? t`Not verified · ${ago}` : ago}
			>
				<IconButton
					icon={Ellipsis}
					label={
						mine
							? t`Options for your post`
							: t`Answer, hide or report ${{ name: author.name }}`
					}
					onPress={openAuthorMenu}
				/>
			</Byline>
			{unverified && <NamesakeWarning contact={contact ?? statement} />}
		</>
	);
}
