import { plural, t } from "@lingui/core/macro";
import type { BottomTabBarProps } from "expo-router/js-tabs";
import type { LucideIcon } from "lucide-react-native";
import CircleUserRound from "lucide-react-native/icons/circle-user-round";
import LifeBuoy from "lucide-react-native/icons/life-buoy";
import MessageCircle from "lucide-react-native/icons/message-circle";
import Radar from "lucide-react-native/icons/radar";
import UsersRound from "lucide-react-native/icons/users-round";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { CountBadge } from "@/components/ui/badge";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { useQuery } from "@/hooks/useQuery";
import { countUnread } from "@/src/stores/chat-list";
import { listGroupInvitations } from "@/src/stores/groups";
import { countEmergencies } from "@/src/stores/sos";
import { listWaves } from "@/src/stores/waves";
import { joinWithCommas } from "@/src/text/lists";
import { RADIUS, SIZE, SPACE, usePalette } from "@/theme";
import { PressableScale } from "./ui/pressable-scale";

function listTabs(): { name: string; label: string; icon: LucideIcon }[] {
	return [
		{ name: "index", label: t`Chats`, icon: MessageCircle },
		{ name: "nearby", label: t`Nearby`, icon: Radar },
		{ name: "help", label: t`Help`, icon: LifeBuoy },
		{ name: "contacts", label: t`Contacts`, icon: UsersRound },
		{ name: "me", label: t`Me`, icon: CircleUserRound },
	];
}

export function TabBar({
	state,
	navigation,
	insets,
}: BottomTabBarProps): ReactElement {
	const palette = usePalette();
	const invitations = useQuery(listGroupInvitations)?.length ?? 0;
	const unread = (useQuery(countUnread) ?? 0) + invitations;
	const waves = useQuery(listWaves)?.length ?? 0;
	const emergencies = useQuery(countEmergencies) ?? 0;
	const badges: Record<string, { count: number; label: string }> = {
		index: {
			count: unread,
			label: plural({ count: unread }, { other: "# unread" }),
		},
		nearby: {
			count: waves,
			label: plural({ people: waves }, { other: "# waving" }),
		},
		help: {
			count: emergencies,
			label: plural(emergencies, { other: "# SOS" }),
		},
	};
	const tabs = listTabs().filter((tab) => state.routeNames.includes(tab.name));
	return (
		<View
			role="navigation"
			style={[
				styles.bar,
				{
					backgroundColor: palette.background,
					borderColor: palette.line,
					paddingBottom: insets.bottom,
				},
			]}
		>
			<View role="tablist" style={styles.tabs}>
				{tabs.map(({ name, label, icon }) => {
					const selected = state.routes[state.index]?.name === name;
					const badge = badges[name];
					const ink = selected ? "text" : "muted";
					return (
						<PressableScale
							key={name}
							role="tab"
							meaning={name}
							aria-selected={selected}
							aria-label={
								badge?.count ? joinWithCommas([label, badge.label]) : label
							}
							onPress={() => navigation.navigate(name)}
							style={styles.tab}
						>
							<View
								style={[
									styles.pill,
									selected && { backgroundColor: palette.fill },
								]}
							>
								<Icon icon={icon} ink={ink} />
							</View>
							<Text variant="tiny" ink={ink} centered numberOfLines={1}>
								{label}
							</Text>
							<View style={styles.badge}>
								{badge && <CountBadge {...badge} />}
							</View>
						</PressableScale>
					);
				})}
			</View>
		</View>
	);
}

const styles = StyleSheet.create({
	bar: { borderTopWidth: StyleSheet.hairlineWidth },
	tabs: { flexDirection: "row", gap: 2, paddingHorizontal: 2 },
	// A long label takes the room that short ones leave.
	tab: {
		flexGrow: 1,
		flexShrink: 1,
		minWidth: SIZE.target,
		alignItems: "center",
		gap: 2,
		paddingVertical: SPACE.sm,
	},
	pill: {
		marginHorizontal: -SPACE.sm,
		paddingHorizontal: SPACE.lg,
		paddingVertical: SPACE.xs,
		borderRadius: RADIUS.strip,
	},
	badge: { position: "absolute", top: SPACE.xs, start: "50%", marginStart: 5 },
});
