import { t } from "@lingui/core/macro";
import LocateFixed from "lucide-react-native/icons/locate-fixed";
import MapPin from "lucide-react-native/icons/map-pin";
import type { Dispatch, ReactElement, SetStateAction } from "react";
import { Section } from "@/components/ui/section";
import { SwitchRow } from "@/components/ui/switch-row";
import { TextField } from "@/components/ui/text-field";
import { usePermission } from "@/hooks/usePermission";
import { PLACE_LIMIT } from "@/src/rules/posts";

export interface Where {
	/** Null while the meeting point is switched off. */
	place: string | null;
	withPosition: boolean;
}

export function WhereFields({
	where,
	onChange,
	disabled,
}: {
	where: Where;
	disabled: boolean;
	onChange: Dispatch<SetStateAction<Where>>;
}): ReactElement {
	const location = usePermission("location");
	const change = (part: Partial<Where>): void =>
		onChange((rest) => ({ ...rest, ...part }));
	return (
		<>
			<Section label={t`Where (optional)`}>
				<SwitchRow
					disabled={disabled}
					icon={LocateFixed}
					title={t`Add my position`}
					detail={t`Taken once, when you send.`}
					value={where.withPosition}
					onChange={async (on) =>
						change({ withPosition: on && (await location.ask()) })
					}
				/>
				<SwitchRow
					disabled={disabled}
					icon={MapPin}
					title={t`Add a meeting point`}
					value={where.place !== null}
					onChange={(on) => change({ place: on ? "" : null })}
				/>
			</Section>
			{where.place !== null && (
				<TextField
					editable={!disabled}
					label={t`Meeting point`}
					hint={t`A place that people here would know.`}
					limit={PLACE_LIMIT.characters}
					value={where.place}
					onChangeText={(place) => change({ place })}
				/>
			)}
		</>
	);
}
