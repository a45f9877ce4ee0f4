import { t } from "@lingui/core/macro";
import ArrowDown from "lucide-react-native/icons/arrow-down";
import ArrowLeft from "lucide-react-native/icons/arrow-left";
import ArrowRight from "lucide-react-native/icons/arrow-right";
import ArrowUp from "lucide-react-native/icons/arrow-up";
import type { ReactElement } from "react";
import { IconButton } from "@/components/ui/button";
import { DirectedView } from "@/components/ui/directed-view";
import { Row } from "@/components/ui/layout";
import type { PanByButton } from "./usePanByButton";

export function PanButtons({ pan }: Pick<PanByButton, "pan">): ReactElement {
	const arrows = [
		[ArrowLeft, t`Scroll left`, "x", -1],
		[ArrowUp, t`Scroll up`, "y", -1],
		[ArrowDown, t`Scroll down`, "y", 1],
		[ArrowRight, t`Scroll right`, "x", 1],
	] as const;
	return (
		<DirectedView direction="ltr">
			<Row gap="xs">
				{arrows.map(([icon, label, axis, direction]) => (
					<IconButton
						key={label}
						icon={icon}
						label={label}
						variant="secondary"
						onPress={() => pan(axis, direction)}
					/>
				))}
			</Row>
		</DirectedView>
	);
}
