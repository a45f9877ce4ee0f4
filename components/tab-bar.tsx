import type { BottomTabBarProps } from "expo-router/js-tabs";
import CircleUserRound from "lucide-react-native/icons/circle-user-round";
import LifeBuoy from "lucide-react-native/icons/life-buoy";
import MessageCircle from "lucide-react-native/icons/message-circle";
import Radar from "lucide-react-native/icons/radar";
import UsersRound from "lucide-react-native/icons/users-round";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { CountBadge } from "@/components/ui/badge";
import { Icon } from "@/components/ui/icon";
import { Springy } from "@/components/ui/springy";
import { Text } from "@/components/ui/text";
import { useQuery } from "@/hooks/useQuery";
import { countUnread } from "@/src/stores/chat-list";
import { listGroupInvitations } from "@/src/stores/groups";
import { countEmergencies } from "@/src/stores/sos";
import { listWaves } from "@/src/stores/waves";
import { RADIUS, SPACE, usePalette } from "@/theme";

const TABS = [
	{ name: "index", label: "Chats", icon: MessageCircle },
	{ name: "nearby", label: "Nearby", icon: Radar },
	{ name: "help", label: "Help", icon: LifeBuoy },
	{ name: "contacts", label: "Contacts", icon: UsersRound },
	{ name: "me", label: "Me", icon: CircleUserRound },
];

export function TabBar({
	state,
	navigation,
	insets,
}: BottomTabBarProps): ReactElement {
	const palette = usePalette();
	const invitations = useQuery(listGroupInvitations)?.length ?? 0;
	const badges: Record<string, { count: number; noun: string }> = {
		index: {
			count: (useQuery(countUnread) ?? 0) + invitations,
			noun: "unread",
		},
		nearby: { count: useQuery(listWaves)?.length ?? 0, noun: "waving" },
		help: { count: useQuery(countEmergencies) ?? 0, noun: "SOS" },
	};
	const tabs = TABS.filter((tab) => state.routeNames.includes(tab.name));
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
						<Springy
							key={name}
							role="tab"
							aria-selected={selected}
							aria-label={
								badge?.count ? `${label}, ${badge.count} ${badge.noun}` : label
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
						</Springy>
					);
				})}
			</View>
		</View>
	);
}

const styles = StyleSheet.create({
	bar: { borderTopWidth: StyleSheet.hairlineWidth },
	tabs: { flexDirection: "row" },
	tab: { flex: 1, alignItems: "center", gap: 2, paddingVertical: SPACE.sm },
	pill: {
		paddingHorizontal: SPACE.lg,
		paddingVertical: SPACE.xs,
		borderRadius: RADIUS.strip,
	},
	badge: { position: "absolute", top: SPACE.xs, left: "50%", marginLeft: 5 },
});
