import { plural, t } from "@lingui/core/macro";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import X from "lucide-react-native/icons/x";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { IconButton } from "@/components/ui/button";
import { Row } from "@/components/ui/layout";
import { NoticeStrip } from "@/components/ui/notice-strip";
import { PinnedText } from "@/components/ui/text";
import { useAction } from "@/hooks/useAction";
import { usePermission } from "@/hooks/usePermission";
import { useQuery } from "@/hooks/useQuery";
import { leaveUndelivered, retryUndelivered } from "@/src/actions/undelivered";
import { countUndelivered } from "@/src/stores/undelivered";

/** Counts a chat's failed messages, and sends them all again with one tap. */
export function UndeliveredNotice({
	conversationId,
}: {
	conversationId: string;
}): ReactElement | null {
	const count = useQuery(countUndelivered, conversationId);
	const retry = useAction(retryUndelivered).run;
	const leave = useAction(leaveUndelivered).run;
	const denied = usePermission("bluetooth").status === "denied";
	if (!count || denied) return null;
	return (
		<PinnedText>
			<Row gap="xs">
				<View style={styles.strip}>
					<NoticeStrip
						tone="danger"
						icon={CircleAlert}
						text={plural(count, {
							one: "# message wasn't delivered.",
							other: "# messages weren't delivered.",
						})}
						action={t`Try again`}
						onPress={() => retry(conversationId)}
					/>
				</View>
				<IconButton
					icon={X}
					variant="plain"
					label={t`Leave undelivered`}
					onPress={() => leave(conversationId)}
				/>
			</Row>
		</PinnedText>
	);
}

const styles = StyleSheet.create({ strip: { flex: 1 } });
