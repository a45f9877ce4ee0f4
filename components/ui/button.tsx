import type { LucideIcon } from "lucide-react-native";
import { createContext, type ReactElement, type ReactNode, use } from "react";
import {
	ActivityIndicator,
	type StyleProp,
	StyleSheet,
	type ViewStyle,
} from "react-native";
import { useNarrow } from "@/hooks/useRoom";
import {
	type Ink,
	type Palette,
	RADIUS,
	SIZE,
	SPACE,
	usePalette,
} from "@/theme";
import { Icon } from "./icon";
import { Row } from "./layout";
import { PressableScale } from "./pressable-scale";
import { Text } from "./text";

type Variant = "primary" | "secondary" | "plain" | "danger" | "dangerSoft";

const VARIANTS: Record<Variant, { ink: Ink; ground?: keyof Palette }> = {
	primary: { ink: "onPrimary", ground: "primary" },
	secondary: { ink: "text", ground: "fill" },
	plain: { ink: "text" },
	danger: { ink: "onPrimary", ground: "danger" },
	dangerSoft: { ink: "danger", ground: "dangerTint" },
};

interface CommonProps {
	label: string;
	onPress(): void;
	variant?: Variant;
	disabled?: boolean;
	style?: StyleProp<ViewStyle>;
}

interface ButtonProps extends CommonProps {
	icon?: LucideIcon;
	/** Lower and narrower, for rows and cards. */
	compact?: boolean;
	/** Shares a Row's width with its neighbours. */
	grow?: boolean;
	busy?: boolean;
	/** For screen readers, where the label alone is unclear. Start it with the label. */
	spokenLabel?: string;
}

const PairedContext = createContext(false);

/**
 * Two `grow` buttons that keep their places whatever their labels, which take a
 * second line if they must. Only large text stacks them.
 */
export function ButtonPair({
	children,
}: {
	children: ReactNode;
}): ReactElement {
	return (
		<Row wrap style={styles.pair}>
			<PairedContext value={!useNarrow()}>{children}</PairedContext>
		</Row>
	);
}

export function Button({
	label,
	spokenLabel = label,
	variant = "primary",
	icon,
	compact,
	grow,
	busy,
	disabled,
	style,
	...rest
}: ButtonProps): ReactElement {
	const palette = usePalette();
	const paired = use(PairedContext);
	const { ink, ground } = VARIANTS[variant];
	return (
		<PressableScale
			aria-label={spokenLabel}
			aria-busy={busy}
			disabled={disabled || busy}
			style={[
				styles.pill,
				compact && styles.compact,
				grow && styles.grow,
				paired && styles.paired,
				ground && { backgroundColor: palette[ground] },
				style,
			]}
			{...rest}
		>
			{busy ? (
				<ActivityIndicator aria-hidden color={palette[ink]} />
			) : (
				icon && <Icon icon={icon} size={compact ? 18 : 20} ink={ink} />
			)}
			<Text
				variant={compact ? "detail" : "body"}
				ink={ink}
				centered
				style={styles.label}
			>
				{label}
			</Text>
		</PressableScale>
	);
}

/** `label` is spoken, not shown. */
export function IconButton({
	icon,
	label,
	variant = "plain",
	size = SIZE.target,
	style,
	...rest
}: CommonProps & { icon: LucideIcon; size?: number }): ReactElement {
	const palette = usePalette();
	const { ink, ground } = VARIANTS[variant];
	return (
		<PressableScale
			aria-label={label}
			style={[
				styles.disc,
				{ width: size, height: size },
				ground && { backgroundColor: palette[ground] },
				style,
			]}
			{...rest}
		>
			<Icon icon={icon} ink={ink} />
		</PressableScale>
	);
}

const styles = StyleSheet.create({
	pill: {
		minHeight: SIZE.control,
		maxWidth: "100%",
		flexDirection: "row",
		alignItems: "center",
		justifyContent: "center",
		gap: SPACE.sm,
		paddingHorizontal: SPACE.xl,
		paddingVertical: SPACE.sm,
		borderRadius: RADIUS.card,
	},
	compact: { minHeight: SIZE.target, paddingHorizontal: SPACE.lg, gap: 6 },
	grow: { flexGrow: 1 },
	pair: { alignItems: "stretch" },
	paired: { flexBasis: "42%", paddingHorizontal: SPACE.md },
	label: { flexShrink: 1, fontWeight: "600" },
	disc: {
		alignItems: "center",
		justifyContent: "center",
		borderRadius: RADIUS.pill,
	},
});
