import { useState } from "react";
import { useAction } from "@/hooks/useAction";
import { usePermission } from "@/hooks/usePermission";
import type { TaskOptions } from "@/hooks/useTask";
import { sendPosition } from "@/src/actions/points";

export interface PositionSender {
	send(): Promise<void>;
	/** Can last most of a minute: GPS starts slowly with no network. */
	locating: boolean;
	problem: string | null;
	/** The last message that it sent. */
	sentId: string | null;
}

export function useSendPosition(
	conversationId: string,
	options?: TaskOptions,
): PositionSender {
	const location = usePermission("location");
	const { run, busy, problem } = useAction(sendPosition, options);
	const [sentId, setSentId] = useState<string | null>(null);

	async function send(): Promise<void> {
		if (!(await location.ask())) return;
		const sent = await run(conversationId);
		if (sent.ok) setSentId(sent.value);
	}

	return { send, locating: busy, problem, sentId };
}
