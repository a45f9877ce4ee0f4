import { t } from "@lingui/core/macro";
import { usePathname } from "expo-router";
import UserRoundSearch from "lucide-react-native/icons/user-round-search";
import type { ReactElement, ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import {
	SafeAreaInsetsContext,
	useSafeAreaInsets,
} from "react-native-safe-area-context";
import { KeepAwake } from "@/components/keep-awake";
import { Translated } from "@/components/language/language-layout";
import { NoticeStrip } from "@/components/ui/notice-strip";
import { PinnedText } from "@/components/ui/text";
import { useQuery } from "@/hooks/useQuery";
import { useTyping } from "@/hooks/useTyping";
import {
	listRunningSearches,
	listRunningSeekers,
	type Search,
} from "@/src/stores/find";
import { isolated } from "@/src/text/people";
import { SIZE, SPACE, usePalette } from "@/theme";
import { lookOf } from "./levels";
import { OtherAnswers } from "./sought/other-answers";
import { RingScreen } from "./sought/ring-screen";
import { SeekerCard } from "./sought/seeker-card";
import { SeekerStrip } from "./sought/seeker-strip";
import { useAnswering } from "./sought/useAnswering";
import { useStopSeeker } from "./sought/useStopSeeker";
import { showFind } from "./useOpenFind";
import { useTracking } from "./useTracking";

function SearchStrip({
	search: { id, name, liveUntil },
}: {
	search: Search;
}): ReactElement {
	return (
		<NoticeStrip
			icon={UserRoundSearch}
			text={t`Looking for ${{ name: isolated(name) }}`}
			action={lookOf(useTracking(id), liveUntil !== null).word}
			onPress={() => showFind(id)}
		/>
	);
}

function StripRegion({ children }: { children: ReactNode }): ReactElement {
	const insets = useSafeAreaInsets();
	return (
		<ScrollView
			role="region"
			aria-label={t({
				message: "Searches and SOS",
				comment: "Searches for a person",
			})}
			keyboardShouldPersistTaps="handled"
			style={[styles.notices, { marginTop: insets.top }]}
			contentContainerStyle={styles.content}
		>
			<PinnedText>{children}</PinnedText>
		</ScrollView>
	);
}

/**
 * Shows every running search above the open screen, whether the user is searching
 * or being searched for.
 */
export function SearchNotices({
	otherStrips,
	children,
}: {
	/** Further strips to show above every screen. */
	otherStrips?: ReactElement;
	children: ReactNode;
}): ReactElement {
	const insets = useSafeAreaInsets();
	const path = usePathname();
	const seekers = useQuery(listRunningSeekers);
	const [answering, setAnswering] = useAnswering(seekers);
	const stop = useStopSeeker();
	const searches = useQuery(listRunningSearches) ?? [];
	// In full, the notices would push a message field under the keyboard.
	const typing = useTyping();
	const SeekerNotice = typing ? SeekerStrip : SeekerCard;
	const elsewhere = searches.filter(
		({ id }) => !typing && path !== `/find/${id}`,
	);
	const shown = Boolean(seekers?.length || otherStrips) || elsewhere.length > 0;
	return (
		<View style={[styles.fill, { backgroundColor: usePalette().background }]}>
			{searches.some(({ liveUntil }) => liveUntil !== null) && <KeepAwake />}
			<View aria-hidden={answering !== undefined} style={styles.fill}>
				{shown && (
					<Translated>
						<StripRegion>
							{seekers?.map((seeker) => (
								<SeekerNotice
									key={seeker.id}
									seeker={seeker}
									onAnswer={() => setAnswering(seeker.id)}
									onStop={() => stop(seeker)}
								/>
							))}
							{otherStrips}
							{elsewhere.map((search) => (
								<SearchStrip key={search.id} search={search} />
							))}
						</StripRegion>
					</Translated>
				)}
				<SafeAreaInsetsContext value={shown ? { ...insets, top: 0 } : insets}>
					<View style={styles.fill}>{children}</View>
				</SafeAreaInsetsContext>
			</View>
			{answering && (
				<Translated>
					<RingScreen
						key={answering.id}
						seeker={answering}
						onStop={() => stop(answering)}
						onClose={() => setAnswering(null)}
					>
						<OtherAnswers
							seeker={answering}
							onLeave={() => setAnswering(null)}
						/>
					</RingScreen>
				</Translated>
			)}
		</View>
	);
}

const styles = StyleSheet.create({
	fill: { flex: 1 },
	notices: {
		flexGrow: 0,
		maxHeight: "50%",
		width: "100%",
		maxWidth: SIZE.column,
		alignSelf: "center",
	},
	content: { gap: SPACE.sm, padding: SPACE.sm, paddingBottom: 0 },
});
