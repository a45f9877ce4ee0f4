import { plural, t } from "@lingui/core/macro";
import Lock from "lucide-react-native/icons/lock";
import { type ReactElement, useState } from "react";
import { Button } from "@/components/ui/button";
import { ChoiceList } from "@/components/ui/choice";
import { NoticeStrip } from "@/components/ui/notice-strip";
import { Screen } from "@/components/ui/screen";
import { goBack } from "@/components/ui/screen-header";
import { showToast } from "@/contexts/toast";
import { useAction } from "@/hooks/useAction";
import { usePhone } from "@/hooks/usePhone";
import { useWatch } from "@/hooks/useWatch";
import { switchMode } from "@/src/actions/settings";
import { NORMAL_MODE_AGE } from "@/src/rules/age";
import type { Mode } from "@/src/stores/settings";
import { useNormalModeOffer, WrongDateNotice } from "./age-notices";
import { ModeChanges } from "./mode-changes";
import { modesOpenAt } from "./modes";

const CURRENT_MODE: Record<Mode, () => string> = {
	normal: () => t`You're in normal mode`,
	protected: () => t`You're in protected mode`,
};

export function ModeSwitch(): ReactElement {
	const phone = usePhone();
	const { mode } = useWatch(phone.settings);
	const { age } = useWatch(phone.me);
	const offered = useNormalModeOffer();
	const [picked, setPicked] = useState<Mode>(offered ? "normal" : mode);
	const switching = useAction(switchMode);

	async function settle(chosen: Mode): Promise<void> {
		if (!(await switching.run(chosen)).ok) return;
		showToast(CURRENT_MODE[chosen]());
		goBack();
	}

	return (
		<Screen
			title={t`Mode`}
			subtitle={CURRENT_MODE[mode]()}
			footer={
				picked !== mode && (
					<>
						<Button
							label={
								picked === "normal"
									? t`Switch to normal mode`
									: t`Switch to protected mode`
							}
							busy={switching.busy}
							onPress={() => settle(picked)}
						/>
						{offered && (
							<Button
								label={t`Stay protected`}
								variant="plain"
								onPress={() => settle("protected")}
							/>
						)}
					</>
				)
			}
		>
			<WrongDateNotice />
			<ChoiceList<Mode>
				label={t`Mode`}
				options={modesOpenAt(age)}
				value={picked}
				onChange={setPicked}
			/>
			{age < NORMAL_MODE_AGE && (
				<NoticeStrip
					icon={Lock}
					text={plural(
						{ age: NORMAL_MODE_AGE },
						{
							other:
								"Normal mode is available from age #. You'll be asked then. It never switches by itself.",
						},
					)}
				/>
			)}
			{picked !== mode && <ModeChanges to={picked} />}
		</Screen>
	);
}
