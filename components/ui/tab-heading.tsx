import type { LucideIcon } from "lucide-react-native";
import {
	createContext,
	type ReactElement,
	type ReactNode,
	use,
	useState,
} from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useTextScale } from "@/hooks/useRoom";
import { MaxScaleContext } from "@/hooks/useTypeStyle";
import { SIZE, SPACE } from "@/theme";
import { Button, IconButton } from "./button";
import { Row } from "./layout";
import { Text } from "./text";

type Fit = "roomy" | "iconsOnly" | "smallTitle";

const FitContext = createContext<Fit>("roomy");

/** A button beside a tab's title: its label while there is room, and else its icon. */
export function HeaderButton({
	icon,
	...button
}: {
	icon: LucideIcon;
	label: string;
	variant: "primary" | "secondary";
	onPress(): void;
}): ReactElement {
	if (use(FitContext) !== "roomy")
		return <IconButton icon={icon} {...button} />;
	return (
		<Button
			compact
			icon={button.variant === "primary" ? icon : undefined}
			{...button}
		/>
	);
}

interface TabHeadingProps {
	title: ReactNode;
	subtitle: ReactNode;
	actions: ReactNode;
}

function FittedHeading({
	title,
	subtitle,
	actions,
}: TabHeadingProps): ReactElement {
	const [fit, setFit] = useState<Fit>("roomy");
	const maxScale = use(MaxScaleContext);
	const small = fit === "smallTitle";
	return (
		<Row wrap style={styles.row}>
			<View style={styles.words}>
				<MaxScaleContext value={small ? 1 : maxScale}>
					<Text role="heading" variant={small ? "title" : "heading"}>
						{title}
					</Text>
				</MaxScaleContext>
				{subtitle}
			</View>
			{actions ? (
				<Row
					// A new row reports its layout even if its size is the same.
					key={fit}
					onLayout={({ nativeEvent: { layout } }) => {
						const wrapped = layout.y > SIZE.target / 2;
						if (wrapped) setFit(fit === "roomy" ? "iconsOnly" : "smallTitle");
					}}
				>
					<FitContext value={fit}>{actions}</FitContext>
				</Row>
			) : null}
		</Row>
	);
}

/**
 * A tab's large title and its buttons. If they do not fit one line, the buttons
 * lose their labels, and then the title gets smaller. It never breaks inside a word.
 */
export function TabHeading(props: TabHeadingProps): ReactElement {
	const room = `${useWindowDimensions().width} ${useTextScale()}`;
	return <FittedHeading key={room} {...props} />;
}

const styles = StyleSheet.create({
	row: { flex: 1 },
	words: { flexGrow: 1, maxWidth: "100%", paddingStart: SPACE.xs },
});
