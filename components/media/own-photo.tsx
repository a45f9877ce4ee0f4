import { t } from "@lingui/core/macro";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import {
	frameShape,
	PhotoFrame,
	type PhotoFrameProps,
	SharpLayer,
} from "@/components/photo/photo-layers";
import { useDrawable } from "@/components/photo/useDrawable";
import { openViewer } from "@/components/photo/viewed-photo";
import { PressableScale } from "@/components/ui/pressable-scale";

/** A photo that the user sent. They chose it, so it shows without a tap. */
export function OwnPhoto({
	file,
	onLongPress,
	...frame
}: PhotoFrameProps & { file: string; onLongPress?(): void }): ReactElement {
	const picture = useDrawable(file);
	const label = t`Your photo`;
	return (
		<PhotoFrame {...frame}>
			{picture && (
				<PressableScale
					aria-label={t`Open your photo`}
					onPress={() => openViewer({ picture, label, file })}
					onLongPress={onLongPress}
					style={StyleSheet.absoluteFill}
				>
					<SharpLayer
						picture={picture}
						label={label}
						within={frameShape(frame.shape)}
					/>
				</PressableScale>
			)}
		</PhotoFrame>
	);
}
