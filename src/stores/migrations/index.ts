import type { Database } from "@/src/platform/types";
import { readPragma } from "../pragmas";
import { lifetimeTables } from "./001-lifetime";
import { meshTables } from "./002-mesh";
import { peopleTables } from "./003-people";
import { conversationTables } from "./004-conversations";
import { findTables } from "./005-find";
import { groupTables } from "./006-groups";
import { transferTables } from "./007-transfers";
import { profileTables } from "./008-profile";
import { helpTables } from "./009-help";
import { wifiTables } from "./010-wifi";
import { wire2Tables } from "./011-wire-2";
import { sentencesToCodes } from "./012-codes";
import { counterTables } from "./013-counters";
import { worthTables } from "./014-worth";
import { backlogTables } from "./015-backlog";
import { consentTables } from "./016-consent";
import { waitingSearchTables } from "./017-waiting-searches";
import { groupSyncTables } from "./018-group-sync";
import { inPersonTables } from "./019-in-person";
import { helpEndingTables } from "./020-help-endings";
import { replyTables } from "./021-replies";
import { historyRepairs } from "./022-history";
import { cardColumns } from "./023-cards";
import { applyMigration, type Migration } from "./migration";

/** A database's version is how many of these it has had. Released ones never change. */
export const MIGRATIONS: readonly Migration[] = [
	lifetimeTables,
	meshTables,
	peopleTables,
	conversationTables,
	findTables,
	groupTables,
	transferTables,
	profileTables,
	helpTables,
	wifiTables,
	wire2Tables,
	sentencesToCodes,
	counterTables,
	worthTables,
	backlogTables,
	consentTables,
	waitingSearchTables,
	groupSyncTables,
	inPersonTables,
	helpEndingTables,
	replyTables,
	historyRepairs,
	cardColumns,
];

/** Brings the database up to date. False, with nothing touched, if a later release wrote it. */
export async function migrate(database: Database): Promise<boolean> {
	const version = await readPragma(database, "user_version");
	if (version > MIGRATIONS.length) return false;
	await database.exec("PRAGMA foreign_keys = ON; PRAGMA secure_delete = ON;");
	for (const [index, migration] of MIGRATIONS.entries())
		if (index >= version) await applyMigration(database, migration, index + 1);
	return true;
}
