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
	/** The user is standing at the meeting point. Leave it out, and they are not asked. */
	atPlace?: boolean;
}

export function WhereFields({
	where,
	onChange,
	disabled,
	positionDetail,
}: {
	where: Where;
	disabled: boolean;
	/** Says when the position is taken. */
	positionDetail: string;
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
					detail={positionDetail}
					value={where.withPosition}
					onChange={async (on) =>
						change({
							withPosition: on && (await location.ask()),
							atPlace: where.atPlace && on,
						})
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
			{where.place !== null &&
				where.withPosition &&
				where.atPlace !== undefined && (
					<Section>
						<SwitchRow
							disabled={disabled}
							title={t`I'm at the meeting point now`}
							detail={t`Only then can people be guided to it.`}
							value={where.atPlace}
							onChange={(atPlace) => change({ atPlace })}
						/>
					</Section>
				)}
		</>
	);
}
