import BetterSqlite from "better-sqlite3";
import { readPhone, thawPhone } from "@/sim/freeze/release";
import { valuesOn } from "@/sim/inspection";
import { discardMessage } from "@/src/actions/messages";
import { hearFileStatus } from "@/src/services/attachments/status";
import { openWorld } from "../support/scene";

test("0.1.0's revisions of files carry on, and go when their subject does", async () => {
	const old = new BetterSqlite(Buffer.from(readPhone("0.1.0").database));
	const file = old
		.prepare("SELECT * FROM attachments WHERE heardRevision > 0")
		.get();
	old.close();

	const user = await thawPhone(openWorld(), "0.1.0");
	await user.phone.storage.transact(async (tx) => {
		expect(await hearFileStatus(tx, file, file.heardRevision)).toBe(false);
		expect(await hearFileStatus(tx, file, file.heardRevision + 1)).toBe(true);
	});

	await discardMessage(user.phone, file.id);
	expect(valuesOn(user, "SELECT subject FROM updates")).not.toContain(file.id);
});
