import { plural, t } from "@lingui/core/macro";
import { useEffect, useState } from "react";
import { askToConfirm } from "@/contexts/confirm";
import { useDiscardGuard } from "@/hooks/useDiscardGuard";
import { usePermission } from "@/hooks/usePermission";
import { usePhone } from "@/hooks/usePhone";
import { useTask } from "@/hooks/useTask";
import { useWatch } from "@/hooks/useWatch";
import { safeFileName } from "@/src/rules/attachments";
import { joinWithAnd } from "@/src/text/lists";
import { isolated } from "@/src/text/people";
import {
	type FileSource,
	type FileTray,
	openFileTray,
	type TrayFile,
} from "./file-tray";

export interface FileChoice
	extends Pick<FileTray, "remove" | "setKeepPosition"> {
	files: readonly TrayFile[];
	busy: boolean;
	problem: string | null;
	clearProblem(): void;
	choose(source: FileSource): void;
	/** Resolves to false unless every file was sent. */
	send(): Promise<boolean>;
}

function confirmPositions(files: readonly TrayFile[]): Promise<boolean> {
	const count = files.length;
	const names = joinWithAnd(
		files.map(({ name = "" }) => isolated(safeFileName(name))),
	);
	return askToConfirm({
		title: plural(count, {
			one: "This file may show where it was made",
			other: "These files may show where they were made",
		}),
		message: t`The app can't remove a position from ${names}. To send a picture without one, send it as a photo.`,
		action: t`Send anyway`,
		danger: true,
	});
}

export function useChosenFiles(conversationId: string): FileChoice {
	const phone = usePhone();
	const camera = usePermission("camera");
	const [tray] = useState(() => openFileTray(phone, conversationId));
	const files = useWatch(tray.files);
	useEffect(() => () => void tray.clear(), [tray]);

	async function choose(source: FileSource): Promise<void> {
		if (source !== "camera" || (await camera.ask())) await tray.add(source);
	}

	const choosing = useTask(choose, { inline: true });
	const sending = useTask(tray.send, { inline: true });
	useDiscardGuard((files.length > 0 || choosing.busy) && !sending.busy, {
		title: t`Discard what you chose to send?`,
		cancel: t`Keep it`,
	});

	async function send(): Promise<boolean> {
		// Nothing may go before its preview has shown.
		if (choosing.busy) return false;
		const revealing = files.filter(
			({ geotag, keepPosition }) => geotag === "unremovable" && !keepPosition,
		);
		if (revealing.length > 0 && !(await confirmPositions(revealing)))
			return false;
		for (const { uri } of revealing) tray.setKeepPosition(uri, true);
		return (await sending.run()).ok;
	}

	function clearProblem(): void {
		choosing.clearProblem();
		sending.clearProblem();
	}

	return {
		files,
		busy: choosing.busy || sending.busy,
		problem: sending.problem ?? choosing.problem,
		clearProblem,
		choose(source) {
			clearProblem();
			void choosing.run(source);
		},
		remove(uri) {
			clearProblem();
			tray.remove(uri);
		},
		setKeepPosition: tray.setKeepPosition,
		send,
	};
}
