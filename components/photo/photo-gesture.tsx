import { t } from "@lingui/core/macro";
import type { LucideIcon } from "lucide-react-native";
import Eye from "lucide-react-native/icons/eye";
import EyeOff from "lucide-react-native/icons/eye-off";
import ImageOff from "lucide-react-native/icons/image-off";
import { type ReactElement, useEffect, useEffectEvent, useState } from "react";
import { StyleSheet, type ViewStyle } from "react-native";
import { IconButton } from "@/components/ui/button";
import { TitleAndDetail } from "@/components/ui/empty-state";
import { Icon } from "@/components/ui/icon";
import { Column } from "@/components/ui/layout";
import { PressableScale } from "@/components/ui/pressable-scale";
import { ProgressBar } from "@/components/ui/progress-bar";
import { Text } from "@/components/ui/text";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useScreenVisible } from "@/hooks/useScreenVisible";
import { RADIUS, SIZE, SPACE, usePalette } from "@/theme";
import { CaptureGuard } from "./capture-guard";
import type { PhotoLabels } from "./photo-labels";
import {
	frameShape,
	PhotoFrame,
	type PhotoFrameProps,
	SharpLayer,
} from "./photo-layers";
import { useDrawable } from "./useDrawable";
import { openViewer } from "./viewed-photo";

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

interface PhotoGestureProps extends PhotoFrameProps {
	labels: PhotoLabels;
	/** Its name in the phone's files, once all of it is here. */
	file: string | null;
	/** Shown after the tap while there is no file. */
	status?: PhotoStatus;
	/** A bubble draws the edge itself, and Hide shares the line of its timestamp. */
	inBubble?: boolean;
	onShow?(): void;
	/** Also called on leaving the screen or the app. */
	onHide?(): void;
	/** A long press on the shown photo. */
	onLongPress?(): void;
}

/**
 * Shows a photo only after a tap, and hides it when the user leaves the screen or the app. A second
 * tap opens the viewer. The parent lays out the frame and the Hide button. Give each photo its own `key`.
 */
export function PhotoGesture({
	labels,
	file,
	shape,
	blur,
	status,
	inBubble,
	onShow,
	onHide,
	onLongPress,
	style,
}: PhotoGestureProps): ReactElement {
	const palette = usePalette();
	const [asked, setAsked] = useState(false);
	const [undecodable, setUndecodable] = useState(false);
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

	const picture = useDrawable(asked ? file : null);
	const refused = undecodable || picture === null;
	const shown = asked && file !== null && !refused;
	const obstacle = refused ? undrawableStatus() : status;
	const note = asked && !shown ? obstacle : undefined;
	const dismiss = note?.ended ? "close" : "cancel";
	const action = asked ? dismiss : "show";
	useAnnouncement(shown ? picture && t`Photo shown` : note?.title);
	// Borders keep the frame and its button visible against a pale photo.
	const edge = { borderWidth: 1, borderColor: palette.line };
	const raised = { ...edge, backgroundColor: palette.raised };

	function toggle(): void {
		setUndecodable(false);
		setAsked(!asked);
	}

	function open(): void {
		if (picture && file) openViewer({ picture, file, label: labels.photo });
	}

	return (
		<>
			<PhotoFrame
				shape={shape}
				blur={blur}
				style={[!inBubble && [styles.rounded, edge], style]}
			>
				{shown && <CaptureGuard />}
				<Column gap="sm" centered style={styles.controls}>
					{note && <StatusCard {...note} style={raised} />}
					{/* One button in every state, so that a screen reader keeps its place. */}
					<PressableScale
						aria-label={labels[shown ? "open" : action]}
						onPress={shown ? open : toggle}
						onLongPress={shown ? onLongPress : undefined}
						style={shown ? StyleSheet.absoluteFill : [styles.button, raised]}
					>
						{!asked && <Icon icon={Eye} size={20} />}
						{!shown && (
							<Text variant="detail" centered style={styles.label}>
								{CAPTIONS[action]()}
							</Text>
						)}
						{shown && picture && (
							<SharpLayer
								picture={picture}
								label={labels.photo}
								within={frameShape(shape)}
								onError={() => setUndecodable(true)}
							/>
						)}
					</PressableScale>
				</Column>
			</PhotoFrame>
			{shown && (
				<IconButton
					icon={EyeOff}
					label={labels.hide}
					variant={inBubble ? "plain" : "secondary"}
					onPress={toggle}
					style={inBubble && styles.besideStamp}
				/>
			)}
		</>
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
	rounded: { borderRadius: RADIUS.card },
	controls: {
		width: "100%",
		marginStart: "-100%",
		padding: SPACE.md,
		pointerEvents: "box-none",
	},
	besideStamp: {
		alignSelf: "flex-start",
		marginStart: SPACE.xs,
		marginBottom: -SIZE.target,
	},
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
		paddingHorizontal: SPACE.card,
		paddingVertical: SPACE.sm,
	},
	label: { flexShrink: 1, fontWeight: "600" },
});
