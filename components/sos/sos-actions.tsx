import { t } from "@lingui/core/macro";
import { usePathname } from "expo-router";
import MessageCircle from "lucide-react-native/icons/message-circle";
import Navigation from "lucide-react-native/icons/navigation";
import UserRoundSearch from "lucide-react-native/icons/user-round-search";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet } from "react-native";
import { useOpenFind } from "@/components/find/useOpenFind";
import { openGuidance } from "@/components/guidance/open-guidance";
import { Button } from "@/components/ui/button";
import { Row } from "@/components/ui/layout";
import type { MenuItem } from "@/components/ui/menu";
import { openRoute } from "@/contexts/open-route";
import { usePhone } from "@/hooks/usePhone";
import { followSos } from "@/src/actions/sos";
import { isEmergency } from "@/src/rules/sos";
import type { Sos } from "@/src/stores/sos";
import { SPACE } from "@/theme";

/** The ways to reach the author of an SOS, except the one whose screen is open. */
export function useSosActions({
	id,
	status,
	verifiedName,
	hasPoint,
}: Sos): MenuItem[] {
	const phone = usePhone();
	const path = usePathname();
	const find = useOpenFind(id);
	const verified = verifiedName !== null;
	return [
		verified &&
			path !== `/chat/${id}` && {
				label: t({ message: "Message", context: "verb" }),
				icon: MessageCircle,
				onPress: () => openRoute(`/chat/${id}`),
			},
		verified &&
			isEmergency(status) &&
			path !== `/find/${id}` && {
				label: t({ message: "Find", comment: "Verb: look for a person" }),
				icon: UserRoundSearch,
				onPress: find,
			},
		hasPoint &&
			path !== `/guidance/sos/${id}` && {
				label: t`Guide me there`,
				icon: Navigation,
				onPress() {
					phone.call(followSos, id);
					openGuidance("sos", id);
				},
			},
	].filter((action) => action !== false);
}

/** `children` is a button before the others. */
export function SosButtons({
	actions,
	children,
}: {
	actions: MenuItem[];
	children?: ReactNode;
}): ReactElement {
	return (
		<Row wrap>
			{children}
			{actions.map(({ label, onPress }) => (
				<Button
					key={label}
					compact
					grow
					variant="secondary"
					label={label}
					style={styles.button}
					onPress={onPress}
				/>
			))}
		</Row>
	);
}

const styles = StyleSheet.create({ button: { paddingHorizontal: SPACE.md } });
