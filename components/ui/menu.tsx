import { t } from "@lingui/core/macro";
import type { LucideIcon } from "lucide-react-native";
import {
	type ReactElement,
	type ReactNode,
	use,
	useEffect,
	useRef,
} from "react";
import {
	Keyboard,
	Platform,
	StyleSheet,
	useWindowDimensions,
	View,
} from "react-native";
import ActionSheet, {
	type ActionSheetRef,
	ScrollView,
} from "react-native-actions-sheet";
import { ConcealedContext } from "@/contexts/concealed";
import { useWatch } from "@/hooks/useWatch";
import { createWritable } from "@/src/lib/watchable";
import { RADIUS, SIZE, SPACE, usePalette } from "@/theme";
import { Button } from "./button";
import { Column } from "./layout";
import { ListRow } from "./list-row";
import { OVERLAYS_ARE_MODALS } from "./overlay";
import { TapShield } from "./tap-guard";
import { Text } from "./text";

export interface MenuItem {
	label: string;
	detail?: string;
	icon?: LucideIcon;
	danger?: boolean;
	/** Runs once the sheet has closed. */
	onPress(): unknown;
}

interface Menu {
	/** Names what the items act on. */
	title: string;
	message?: string;
	/** Elements of your own above the items. */
	content?: ReactNode;
	/** False entries are left out, so `cond && {…}` works. */
	items: readonly (MenuItem | false | null | undefined)[];
	/** Runs if the sheet closes with no item chosen. */
	onDismiss?(): void;
}

/** Leaves some of the screen above a long sheet, to tap to close it. */
const MAX_HEIGHT_SHARE = 0.85;

const shown = createWritable<(Menu & { serial: number }) | null>(null);
let opened = 0;

/** Opens a bottom sheet. */
export function openMenu(menu: Menu): void {
	Keyboard.dismiss();
	shown.set({ ...menu, serial: opened++ });
}

/** Removes the open sheet at once, with nothing chosen. */
export function dismissMenu(): void {
	const menu = shown.get();
	shown.set(null);
	menu?.onDismiss?.();
}

export function MenuHost(): ReactElement | null {
	const menu = useWatch(shown);
	if (use(ConcealedContext)) return null;
	return menu && <MenuSheet key={menu.serial} menu={menu} />;
}

// In a browser, the sheet library gives its dialog element no accessible name.
function nameDialog(title: string): void {
	if (Platform.OS === "web")
		document
			.querySelector("[aria-modal][data-testid=menu]")
			?.setAttribute("aria-label", title);
}

function MenuSheet({ menu }: { menu: Menu }): ReactElement {
	const palette = usePalette();
	const maxHeight = useWindowDimensions().height * MAX_HEIGHT_SHARE;
	const sheet = useRef<ActionSheetRef>(null);
	const chosen = useRef<MenuItem>(undefined);
	useEffect(() => sheet.current?.show(), []);

	function close(item?: MenuItem): void {
		chosen.current = item;
		sheet.current?.hide();
	}

	function finish(): void {
		if (shown.get() !== menu) return;
		const item = chosen.current;
		shown.set(null);
		if (item) item.onPress();
		else menu.onDismiss?.();
	}

	return (
		<View
			accessibilityViewIsModal
			onAccessibilityEscape={() => close()}
			style={StyleSheet.absoluteFill}
		>
			<ActionSheet
				ref={sheet}
				isModal={OVERLAYS_ARE_MODALS}
				gestureEnabled
				ExtraOverlayComponent={<TapShield />}
				onOpen={() => nameDialog(menu.title)}
				onClose={finish}
				testIDs={{ modal: "menu" }}
				overlayColor={palette.scrim}
				defaultOverlayOpacity={1}
				backdropProps={{ accessible: false, tabIndex: -1 }}
				indicatorStyle={[styles.grip, { backgroundColor: palette.line }]}
				containerStyle={[styles.sheet, { backgroundColor: palette.raised }]}
			>
				<ScrollView style={{ maxHeight }}>
					<Column gap="sm" style={styles.block}>
						<Text role="heading" variant="strong" numberOfLines={2}>
							{menu.title}
						</Text>
						{menu.message ? (
							<Text variant="detail" ink="muted">
								{menu.message}
							</Text>
						) : null}
						{menu.content}
					</Column>
					{menu.items.map(
						(item) =>
							item && (
								<ListRow
									key={item.label}
									title={item.label}
									detail={item.detail}
									icon={item.icon}
									danger={item.danger}
									trailing={null}
									onPress={() => close(item)}
								/>
							),
					)}
					<View style={styles.block}>
						<Button label={t`Close`} variant="secondary" onPress={close} />
					</View>
				</ScrollView>
			</ActionSheet>
		</View>
	);
}

const styles = StyleSheet.create({
	sheet: {
		maxWidth: SIZE.column,
		borderTopLeftRadius: RADIUS.card,
		borderTopRightRadius: RADIUS.card,
	},
	grip: { width: 40, height: 5, marginTop: SPACE.sm },
	block: { paddingHorizontal: SPACE.card, paddingVertical: SPACE.md },
});
