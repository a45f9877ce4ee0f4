import type { ReactElement } from "react";
import Svg, { Path } from "react-native-svg";
import { Row } from "@/components/ui/layout";
import { Text } from "@/components/ui/text";
import { usePalette } from "@/theme";
import { MARK } from "@/theme/mark";

// untranslated: the logo is the same in every language
const APP_NAME = "Nearby Chat";

export function Wordmark(): ReactElement {
	const palette = usePalette();
	return (
		<Row>
			<Svg width={24} height={24} viewBox="0 0 100 100">
				<Path d={MARK} fill={palette.text} fillRule="evenodd" />
			</Svg>
			<Text variant="wordmark">{APP_NAME}</Text>
		</Row>
	);
}
