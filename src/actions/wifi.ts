import { awaitsWifi } from "@/src/rules/wifi";
import type { Phone } from "@/src/services";
import { requireRecognised } from "@/src/services/standing";
import { getAttachment } from "@/src/stores/attachments";

/** Records whether the user, as sender or receiver, allows Wi-Fi for one large file. No pauses it; yes resumes or retries it. */
export function chooseWifi(
	phone: Phone,
	messageId: string,
	approved: boolean,
): Promise<void> {
	return phone.storage.transact(async (tx) => {
		const file = await getAttachment(tx, messageId);
		if (!file || !awaitsWifi(file)) return;
		await requireRecognised(phone, tx, file.conversationId);
		await phone.wifi.choose(tx, file, approved);
	});
}
