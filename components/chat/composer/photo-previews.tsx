import { plural, t } from "@lingui/core/macro";
import { Image } from "expo-image";
import X from "lucide-react-native/icons/x";
import type { ReactElement } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { openViewer } from "@/components/photo/viewed-photo";
import { Icon } from "@/components/ui/icon";
import { PressableScale } from "@/components/ui/pressable-scale";
import { Text } from "@/components/ui/text";
import { formatSize } from "@/src/text/format";
import { RADIUS, SIZE, SPACE, usePalette } from "@/theme";
import { PALETTES } from "@/theme/colors";
import type { TrayFile } from "./file-tray";
import type { FileChoice } from "./useChosenFiles";

interface ThumbnailProps {
	photo: TrayFile;
	number: number;
	choice: FileChoice;
}

function Thumbnail({ photo, number, choice }: ThumbnailProps): ReactElement {
	const { uri, width = 1, height = 1 } = photo;
	const palette = usePalette();
	const label = t`Photo ${number} to send`;
	return (
		<View style={styles.thumbnail}>
			<PressableScale
				aria-label={label}
				disabled={choice.busy}
				onPress={() => openViewer({ picture: { uri, width, height }, label })}
			>
				<Image
					source={{ uri }}
					accessibilityLabel=""
					cachePolicy="none"
					style={[styles.picture, { borderColor: palette.line }]}
				/>
			</PressableScale>
			<PressableScale
				aria-label={t`Remove photo ${number}`}
				disabled={choice.busy}
				onPress={() => choice.remove(uri)}
				style={styles.remove}
			>
				<View
					style={[
						styles.disc,
						{ backgroundColor: palette.primary, borderColor: palette.card },
					]}
				>
					<Icon icon={X} size={14} ink="onPrimary" />
				</View>
			</PressableScale>
		</View>
	);
}

export function PhotoPreviews({
	choice,
}: {
	choice: FileChoice;
}): ReactElement | null {
	const photos = choice.files.filter(({ type }) => type === "photo");
	const count = photos.length;
	if (count === 0) return null;
	const size = formatSize(
		photos.reduce((sum, photo) => sum + (photo.sizeBytes ?? 0), 0),
	);
	return (
		<View>
			<ScrollView
				horizontal
				keyboardShouldPersistTaps="handled"
				contentContainerStyle={styles.strip}
			>
				{photos.map((photo, index) => (
					<Thumbnail
						key={photo.uri}
						photo={photo}
						number={index + 1}
						choice={choice}
					/>
				))}
			</ScrollView>
			<Text variant="caption" ink="muted" style={styles.note}>
				{plural(count, {
					one: `# photo, ${size}. No place, date or camera details.`,
					other: `# photos, ${size}. No place, date or camera details.`,
				})}
			</Text>
		</View>
	);
}

const SIDE = 84;

const styles = StyleSheet.create({
	strip: { paddingHorizontal: SPACE.card, gap: SPACE.xs },
	thumbnail: { paddingTop: SPACE.sm, paddingEnd: SPACE.sm },
	picture: {
		width: SIDE,
		height: SIDE,
		borderWidth: 1,
		borderRadius: RADIUS.strip,
		backgroundColor: PALETTES.light.background,
	},
	remove: {
		position: "absolute",
		top: 0,
		end: 0,
		width: SIZE.target,
		height: SIZE.target,
		alignItems: "flex-end",
	},
	disc: { padding: 5, borderWidth: 2, borderRadius: RADIUS.pill },
	note: {
		paddingHorizontal: SPACE.card,
		paddingTop: SPACE.sm,
		paddingBottom: SPACE.xs,
	},
});
