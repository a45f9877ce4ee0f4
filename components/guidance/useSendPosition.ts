import { showToast } from "@/components/ui/toast";
import { useAction } from "@/hooks/useAction";
import { usePermission } from "@/hooks/usePermission";
import { sendPosition } from "@/src/actions/points";

/** `locating` can last most of a minute: GPS starts slowly with no network. */
export function useSendPosition(conversationId: string): {
	send(): Promise<void>;
	locating: boolean;
} {
	const location = usePermission("location");
	const sending = useAction(sendPosition);
	return {
		locating: sending.busy,
		async send() {
			if ((await location.ask()) && (await sending.run(conversationId)).ok)
				showToast("Your position is on its way");
		},
	};
}
