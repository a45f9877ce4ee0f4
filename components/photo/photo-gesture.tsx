import { t } from "@lingui/core/macro";
import type { LucideIcon } from "lucide-react-native";
import Eye from "lucide-react-native/icons/eye";
import EyeOff from "lucide-react-native/icons/eye-off";
import ImageOff from "lucide-react-native/icons/image-off";
import { type ReactElement, useEffect, useEffectEvent, useState } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";
import { TitleAndDetail } from "@/components/ui/empty-state";
import { Icon } from "@/components/ui/icon";
import { Column } from "@/components/ui/layout";
import { PressableScale } from "@/components/ui/pressable-scale";
import { ProgressBar } from "@/components/ui/progress-bar";
import { Text } from "@/components/ui/text";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useScreenVisible } from "@/hooks/useScreenVisible";
import { RADIUS, SIZE, SPACE, usePalette } from "@/theme";
import type { PhotoLabels } from "./photo-labels";
import { BlurLayer, SharpLayer } from "./photo-layers";

const SHAPES = { tallest: 0.6, widest: 2 };

/** Keeps a very long or tall photo from taking over the screen. */
export function frameShape(shape: number): number {
	return Math.min(SHAPES.widest, Math.max(SHAPES.tallest, shape || 1));
}

/** Why a photo that was asked for is not showing. */
export interface PhotoStatus {
	title: string;
	detail?: string;
	icon?: LucideIcon;
	/** From 0 to 1. */
	progress?: number;
	/** Nothing more will happen without another tap. */
	ended?: boolean;
}

export function undrawableStatus(): PhotoStatus {
	return {
		icon: ImageOff,
		title: t`This photo can't be shown`,
		detail: t`It is damaged, or not safe to open.`,
		ended: true,
	};
}

const CAPTIONS = {
	show: () => t`Show photo`,
	cancel: () => t`Cancel`,
	close: () => t({ message: "Close", comment: "Verb" }),
};

interface PhotoGestureProps {
	labels: PhotoLabels;
	/** Its name in the phone's files, once all of it is here. */
	file: string | null;
	/** Width over height. */
	shape: number;
	/** The 16 px picture, in base64. */
	blur?: string;
	/** Shown after the tap while there is no file. */
	status?: PhotoStatus;
	onShow?(): void;
	/** Also called on leaving the screen or the app. */
	onHide?(): void;
	style?: StyleProp<ViewStyle>;
}

/**
 * Shows a photo only after a tap, and hides it when the user leaves the screen or
 * the app. Give each photo its own `key`.
 */
export function PhotoGesture({
	labels,
	file,
	shape,
	blur,
	status,
	onShow,
	onHide,
	style,
}: PhotoGestureProps): ReactElement {
	const palette = usePalette();
	const [asked, setAsked] = useState(false);
	const [refused, setRefused] = useState(false);
	const visible = useScreenVisible();
	if (asked && !visible) setAsked(false);

	const report = useEffectEvent((wanted: boolean) =>
		(wanted ? onShow : onHide)?.(),
	);
	useEffect(() => {
		if (!asked) return;
		report(true);
		return () => void report(false);
	}, [asked]);

	const shown = asked && !refused ? file : null;
	const obstacle = refused ? undrawableStatus() : status;
	const note = asked && !shown ? obstacle : undefined;
	const dismiss = note?.ended ? "close" : "cancel";
	const action = asked ? (shown ? "hide" : dismiss) : "show";
	useAnnouncement(shown ? t`Photo shown` : note?.title);
	// Borders keep the frame and its button visible against a pale photo.
	const edge = { borderWidth: 1, borderColor: palette.line };
	const raised = { ...edge, backgroundColor: palette.raised };
	const aspectRatio = frameShape(shape);

	return (
		<View
			style={[styles.frame, edge, { backgroundColor: palette.fill }, style]}
		>
			{blur ? <BlurLayer blur={blur} /> : null}
			{shown ? (
				<SharpLayer
					key={shown}
					file={shown}
					label={labels.photo}
					onRefused={() => setRefused(true)}
				/>
			) : null}
			<View style={[styles.strut, { aspectRatio }]} />
			<Column
				gap="sm"
				centered
				style={[styles.controls, shown !== null && styles.cornered]}
			>
				{note && <StatusCard {...note} style={raised} />}
				{/* One button in every state, so that a screen reader keeps its place. */}
				<PressableScale
					aria-label={labels[action]}
					onPress={() => {
						setRefused(false);
						setAsked(!asked);
					}}
					style={[styles.button, raised, !shown && styles.worded]}
				>
					{!note && <Icon icon={asked ? EyeOff : Eye} size={20} />}
					{action !== "hide" && (
						<Text variant="detail" centered style={styles.label}>
							{CAPTIONS[action]()}
						</Text>
					)}
				</PressableScale>
			</Column>
		</View>
	);
}

function StatusCard({
	icon,
	title,
	detail,
	progress,
	style,
}: PhotoStatus & { style: ViewStyle }): ReactElement {
	return (
		<Column gap="sm" role="status" style={[styles.status, style]}>
			{icon && (
				<Column centered>
					<Icon icon={icon} ink="muted" />
				</Column>
			)}
			<TitleAndDetail title={title} detail={detail} />
			{progress !== undefined && (
				<ProgressBar label={t`Photo received`} value={progress} />
			)}
		</Column>
	);
}

const styles = StyleSheet.create({
	frame: {
		flexDirection: "row",
		borderRadius: RADIUS.card,
		overflow: "hidden",
	},
	// The photo's aspect ratio sets only the minimum height, as large text may need more.
	strut: { width: "100%", alignSelf: "flex-start", pointerEvents: "none" },
	controls: {
		width: "100%",
		marginStart: "-100%",
		padding: SPACE.md,
		pointerEvents: "box-none",
	},
	cornered: { alignItems: "flex-end", justifyContent: "flex-end" },
	status: {
		width: 260,
		maxWidth: "100%",
		padding: SPACE.lg,
		borderRadius: RADIUS.bubble,
	},
	button: {
		minWidth: SIZE.target,
		minHeight: SIZE.target,
		maxWidth: "100%",
		flexDirection: "row",
		alignItems: "center",
		justifyContent: "center",
		gap: SPACE.sm,
		borderRadius: RADIUS.card,
	},
	worded: { paddingHorizontal: SPACE.card, paddingVertical: SPACE.sm },
	label: { flexShrink: 1, fontWeight: "600" },
});
