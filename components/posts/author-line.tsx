import { t } from "@lingui/core/macro";
import Ellipsis from "lucide-react-native/icons/ellipsis";
import type { ReactElement, ReactNode } from "react";
import { Byline } from "@/components/people/byline";
import { NamesakeWarning } from "@/components/people/namesake-warning";
import { StandingBadge } from "@/components/people/standing";
import { IconButton } from "@/components/ui/button";
import { usePhone } from "@/hooks/usePhone";
import { useQuery } from "@/hooks/useQuery";
import { useWatch } from "@/hooks/useWatch";
import { standInAvatar } from "@/src/rules/alias";
import { getContact } from "@/src/stores/contacts";
import type { Statement } from "@/src/stores/posts";
import { type AuthorMenuOptions, useAuthorMenu } from "./useAuthorMenu";

/** The author is looked up by key, as a post can claim any nickname. */
export function AuthorLine({
	statement,
	ago,
	children,
	...options
}: AuthorMenuOptions & {
	statement: Statement;
	/** When it was written, unless the card says so elsewhere. */
	ago?: string;
	/** A button before the menu's. */
	children?: ReactNode;
}): ReactElement {
	const { authorId: id, nickname } = statement;
	const me = useWatch(usePhone().me);
	const contact = useQuery(getContact, id);
	const mine = id === me.id;
	const author = mine
		? { ...me, name: t`You` }
		: (contact ?? { id, name: nickname, avatar: standInAvatar(id) });
	const openAuthorMenu = useAuthorMenu(statement, author, options);
	const unverified = !mine && contact !== undefined && !contact?.verified;
	const warning = ago ? t`Not verified · ${ago}` : t`Not verified`;
	return (
		<>
			<Byline
				author={author}
				badge={contact?.verified && <StandingBadge contact={contact} />}
				note={unverified ? warning : ago}
			>
				{children}
				<IconButton
					icon={Ellipsis}
					label={
						mine
							? t`Options for your post`
							: t`Hide or report ${{ name: author.name }}`
					}
					onPress={openAuthorMenu}
				/>
			</Byline>
			{unverified && <NamesakeWarning contact={contact ?? statement} />}
		</>
	);
}
