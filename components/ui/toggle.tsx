import type { ReactElement } from "react";
import { Switch, type SwitchProps } from "react-native";
import { usePalette } from "@/theme";

/** The system's own switch, in our colours. */
export function Toggle(props: SwitchProps): ReactElement {
	const palette = usePalette();
	return (
		<Switch
			trackColor={{ false: palette.switchOff, true: palette.primary }}
			ios_backgroundColor={palette.switchOff}
			thumbColor={props.value ? palette.onPrimary : "white"}
			style={{ alignSelf: "center" }}
			{...props}
		/>
	);
}
