import { t } from "@lingui/core/macro";
import { router } from "expo-router";
import type { LucideIcon } from "lucide-react-native";
import Hand from "lucide-react-native/icons/hand";
import Lock from "lucide-react-native/icons/lock";
import TimerOff from "lucide-react-native/icons/timer-off";
import UserRoundSearch from "lucide-react-native/icons/user-round-search";
import type { ReactElement } from "react";
import { Button } from "@/components/ui/button";
import { Emblem } from "@/components/ui/icon";
import { Column } from "@/components/ui/layout";
import { Text } from "@/components/ui/text";
import { useAction } from "@/hooks/useAction";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useHaptic } from "@/hooks/useHaptic";
import { useTimeLeft } from "@/hooks/useLifetime";
import { startSearch } from "@/src/actions/find";
import { SECOND } from "@/src/lib/durations";
import {
	type FindObstacle,
	findObstacle,
	SEARCH_LASTS,
	type SearchOutcome,
} from "@/src/rules/find";
import type { Contact } from "@/src/stores/contacts";
import type { Search } from "@/src/stores/find";
import { whyNoFind } from "@/src/text/find";
import { formatDuration, formatTimer } from "@/src/text/format";
import { FindFrame } from "./find-frame";
import { LastPoint } from "./last-point";
import { useLastInRange } from "./useLastInRange";

interface SearchStatus {
	icon: LucideIcon;
	title: string;
	detail: string;
}

function readyToSearch(): SearchStatus {
	return {
		icon: UserRoundSearch,
		title: t`Ready to search`,
		detail: t`They are told of each search and can stop it. If they are out of reach, it waits for up to ${{ duration: formatDuration(SEARCH_LASTS) }}.`,
	};
}

const OUTCOMES: Record<SearchOutcome, () => SearchStatus> = {
	stopped: () => ({
		icon: Hand,
		title: t({ message: "Stopped", context: "search" }),
		detail: t`The search was stopped on their phone. You can still write to them.`,
	}),
	timedOut: () => ({
		...readyToSearch(),
		icon: TimerOff,
		title: t`Time is up`,
	}),
	ended: () => ({ ...readyToSearch(), title: t`Search ended` }),
	// They withdrew permission. That shows as an obstacle until they allow Find again.
	withdrawn: readyToSearch,
};

const OBSTACLES: Record<FindObstacle, () => string> = {
	unrecognised: () => t`Find is off`,
	unverified: () => t`Verify them first`,
	unverifiedByThem: () => t`They haven't verified you`,
	notAllowed: () => t`They haven't allowed Find`,
};

function statusOf(contact: Contact, search: Search | null): SearchStatus {
	const obstacle = findObstacle(contact);
	if (obstacle)
		return {
			icon: Lock,
			title: OBSTACLES[obstacle](),
			detail: whyNoFind(obstacle),
		};
	return search?.outcome ? OUTCOMES[search.outcome]() : readyToSearch();
}

function NextStep({
	contact,
	search,
}: {
	contact: Contact;
	search: Search | null;
}): ReactElement | null {
	const start = useAction(startSearch);
	const wait = useTimeLeft(search?.waitUntil, SECOND);
	const obstacle = findObstacle(contact);
	if (obstacle === "unverified")
		return (
			<Button
				label={t`Verify`}
				onPress={() => router.push(`/verify/${contact.id}`)}
			/>
		);
	if (obstacle) return null;
	return (
		<>
			{wait > 0 && (
				<Column gap="xs">
					<Text variant="detail" ink="muted" centered>
						{t`They stopped two searches, so you must wait`}
					</Text>
					<Text role="timer" variant="title" centered>
						{formatTimer(wait)}
					</Text>
				</Column>
			)}
			<Button
				label={search ? t`Search again` : t`Start search`}
				icon={UserRoundSearch}
				disabled={wait > 0}
				onPress={() => start.run(contact.id)}
			/>
		</>
	);
}

/** The Find screen before a search, after one, and when none is allowed. */
export function IdleSearch({
	contact,
	search,
	pointId,
}: {
	contact: Contact;
	search: Search | null;
	pointId: string | null;
}): ReactElement {
	const { icon, title, detail } = statusOf(contact, search);
	const lastInRange = useLastInRange(contact.id);
	useAnnouncement(title);
	useHaptic(search && search.outcome !== "ended" ? "warning" : null);
	return (
		<FindFrame
			person={contact}
			footer={<NextStep contact={contact} search={search} />}
		>
			<Column grow centered>
				<Emblem icon={icon} />
				<Text role="status" variant="heading" centered>
					{title}
				</Text>
				{lastInRange && (
					<Text variant="strong" centered>
						{lastInRange}
					</Text>
				)}
				<Text ink="muted" centered>
					{detail}
				</Text>
			</Column>
			{pointId && <LastPoint messageId={pointId} />}
		</FindFrame>
	);
}
