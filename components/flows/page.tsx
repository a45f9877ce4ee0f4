import { t } from "@lingui/core/macro";
import { createContext, type ReactElement, type ReactNode, use } from "react";
import { StyleSheet } from "react-native";
import { Column } from "@/components/ui/layout";
import { NoticeStrip } from "@/components/ui/notice-strip";
import { Screen } from "@/components/ui/screen";
import { Text } from "@/components/ui/text";
import { Wordmark } from "@/components/wordmark";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useCramped } from "@/hooks/useRoom";
import { SPACE } from "@/theme";

/** What every set-up page needs: the Back handler, and the error if set-up failed. */
export const FlowContext = createContext<{
	back: (() => void) | null;
	problem: string | null;
	checkPhone?(): void;
	/** At the end of the header. */
	actions?: ReactNode;
}>({
	back: null,
	problem: null,
});

const LINES_OF_A_TALL_PAGE = 28;

interface PageProps {
	picture?: ReactNode;
	/** The children need the room, so a small phone shows no picture. */
	tall?: boolean;
	title: string;
	words: string;
	buttons: ReactNode;
	children?: ReactNode;
}

/** A set-up page: a picture, a title, a short explanation and buttons. */
export function Page({
	picture,
	tall,
	title,
	words,
	buttons,
	children,
}: PageProps): ReactElement {
	const { back, problem, checkPhone, actions } = use(FlowContext);
	const cramped = useCramped(tall ? LINES_OF_A_TALL_PAGE : undefined);
	useAnnouncement(title);
	return (
		<Screen
			title={back ? null : <Wordmark />}
			onBack={back}
			actions={actions}
			glow={0.6}
			pinned={
				problem && (
					<NoticeStrip
						tone="danger"
						text={problem}
						action={t`Check this phone`}
						onPress={checkPhone}
					/>
				)
			}
			footer={buttons}
		>
			<Column gap="lg" style={styles.page}>
				<Column centered style={styles.idea}>
					{!cramped && picture}
					<Text role="heading" variant="heading" centered style={styles.title}>
						{title}
					</Text>
					<Text ink="muted" centered>
						{words}
					</Text>
				</Column>
				{children}
			</Column>
		</Screen>
	);
}

const styles = StyleSheet.create({
	page: { flexGrow: 1, justifyContent: "center" },
	idea: { paddingHorizontal: SPACE.sm },
	title: { paddingTop: SPACE.sm },
});
