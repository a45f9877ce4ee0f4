import BetterSqlite from "better-sqlite3";
import { readPhone, thawPhone } from "@/sim/freeze/release";
import { valuesOn } from "@/sim/inspection";
import { discardMessage } from "@/src/actions/messages";
import { hearFileStatus } from "@/src/services/attachments/status";
import { MEMBERSHIP_TOPIC } from "@/src/services/groups/membership";
import { isStaleRevision, nextRevision } from "@/src/stores/updates";
import { openWorld } from "../support/scene";

test("0.1.0's revisions of memberships and files carry on, and go when their subject does", async () => {
	const old = new BetterSqlite(Buffer.from(readPhone("0.1.0").database));
	const [membership, file] = ["memberships", "attachments"].map((table) =>
		old.prepare(`SELECT * FROM ${table} WHERE heardRevision > 0`).get(),
	);
	old.close();

	const user = await thawPhone(openWorld(), "0.1.0");
	await user.phone.storage.transact(async (tx) => {
		const { id, toldRevision, heardRevision } = membership;
		const stale = (revision) =>
			isStaleRevision(tx, id, MEMBERSHIP_TOPIC, revision);
		expect(await stale(heardRevision)).toBe(true);
		expect(await stale(heardRevision + 1)).toBe(false);
		expect(await nextRevision(tx, id, MEMBERSHIP_TOPIC)).toBeGreaterThan(
			toldRevision,
		);
		expect(await hearFileStatus(tx, file, file.heardRevision)).toBe(false);
		expect(await hearFileStatus(tx, file, file.heardRevision + 1)).toBe(true);
	});

	await discardMessage(user.phone, file.id);
	expect(valuesOn(user, "SELECT subject FROM updates")).not.toContain(file.id);
});
