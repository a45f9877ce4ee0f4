import type { ReactElement } from "react";

interface ChoicesProps<Value> {
	label: string;
	options: Record<string, Value>;
	/** Left out when each option is an action and none stays chosen. */
	chosen?: Value;
	onChoose(value: Value): void;
}

export function Choices<Value>({
	label,
	options,
	chosen,
	onChoose,
}: ChoicesProps<Value>): ReactElement {
	return (
		<fieldset className="choices">
			<legend className="label">{label}</legend>
			{Object.entries(options).map(([name, value]) => (
				<button
					key={name}
					type="button"
					aria-pressed={chosen === undefined ? undefined : value === chosen}
					onClick={() => onChoose(value)}
				>
					{name}
				</button>
			))}
		</fieldset>
	);
}
