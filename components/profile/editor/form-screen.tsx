import { t } from "@lingui/core/macro";
import type { ReactElement, ReactNode } from "react";
import { Button } from "@/components/ui/button";
import { Screen } from "@/components/ui/screen";
import { goBack } from "@/components/ui/screen-header";
import { useDiscardGuard } from "@/hooks/useDiscardGuard";

interface FormScreenProps {
	title: string;
	changed: boolean;
	busy: boolean;
	onSave(): Promise<{ ok: boolean }>;
	children: ReactNode;
}

export function FormScreen({
	title,
	changed,
	busy,
	onSave,
	children,
}: FormScreenProps): ReactElement {
	const allowLeaving = useDiscardGuard(changed, {
		title: t`Discard your changes?`,
		cancel: t`Keep editing`,
	});

	async function save(): Promise<void> {
		if (!(await onSave()).ok) return;
		allowLeaving();
		goBack();
	}

	return (
		<Screen
			title={title}
			footer={
				<Button
					label={t`Save`}
					disabled={!changed}
					busy={busy}
					onPress={save}
				/>
			}
		>
			{children}
		</Screen>
	);
}
