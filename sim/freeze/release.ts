import { createHash } from "node:crypto";
import { mkdirSync, readdirSync, readFileSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { gunzipSync, gzipSync } from "node:zlib";
import BetterSqlite from "better-sqlite3";
import { decode, encode } from "cborg";
import type { Handset, World } from "@/sim/world";
import { MIGRATIONS } from "@/src/stores/migrations";
import type { Family } from "./family";

export const RELEASES = "src/__tests__/releases";

/** All that a phone had on disk at one moment. */
export interface FrozenPhone {
	wall: number;
	database: Uint8Array;
	settings: [string, string][];
	secrets: [string, string][];
	files: [string, Uint8Array][];
}

export type FrozenFamily = Record<keyof Family, FrozenPhone>;

/** What other phones would say to that one. Bytes are in base64. */
export interface FrozenWire {
	migrations: string[];
	greeting: string[];
	/** A link message for each payload and each way that it may come, and what it holds. */
	payloads: { name: string; message: string; fields: string }[];
	/** Link messages with what the friend wrote next. */
	mail: string[];
	wifi: { key: string; salt: string; records: string[] };
}

/** A function's text depends on the compiler, so this reads its file, without the imports. */
function sourceOfMigration(version: number): string {
	const folder = "src/stores/migrations";
	const name = readdirSync(folder).find(
		(each) => Number.parseInt(each, 10) === version,
	);
	return readFileSync(join(folder, `${name}`), "utf8")
		.replace(/^import [^;]*;/gm, "")
		.trim();
}

export function hashMigrations(): string[] {
	return MIGRATIONS.map((step, index) =>
		createHash("sha256")
			.update(typeof step === "string" ? step : sourceOfMigration(index + 1))
			.digest("hex"),
	);
}

export function fieldsAsText(fields: unknown): string {
	return JSON.stringify(fields, (_name, value) =>
		value instanceof Uint8Array ? Buffer.from(value).toString("base64") : value,
	);
}

export function writeRelease(
	version: string,
	disks: { phone: FrozenPhone; family: FrozenFamily },
	wire: FrozenWire,
): string {
	const folder = join(RELEASES, version);
	// Fails if the folder exists: what a release wrote never changes.
	mkdirSync(folder);
	for (const [name, frozen] of Object.entries(disks))
		writeFileSync(
			join(folder, `${name}.cbor.gz`),
			gzipSync(encode(frozen), { level: 9 }),
		);
	writeFileSync(
		join(folder, "wire.json"),
		`${JSON.stringify(wire, null, "\t")}\n`,
	);
	return folder;
}

export function readWire(version: string): FrozenWire {
	return JSON.parse(readFileSync(join(RELEASES, version, "wire.json"), "utf8"));
}

function readDisks<Frozen>(version: string, name: string): Frozen {
	const packed = readFileSync(join(RELEASES, version, `${name}.cbor.gz`));
	return decode(new Uint8Array(gunzipSync(packed)));
}

export function readPhone(version: string): FrozenPhone {
	return readDisks(version, "phone");
}

async function thaw(
	world: World,
	name: string,
	{ wall, database, settings, secrets, files }: FrozenPhone,
): Promise<Handset> {
	const handset = await world.addPhone(name, null);
	const { disk, reboot, setWallClock } = handset.device;
	reboot();
	setWallClock(new Date(wall));
	disk.database?.close();
	disk.database = new BetterSqlite(Buffer.from(database));
	disk.settings = new Map(settings);
	disk.secrets = new Map(secrets);
	disk.files = new Map(files);
	await handset.restart();
	return handset;
}

/** Starts today's app on the disk that a release left. */
export function thawPhone(
	world: World,
	version: string,
	frozen: FrozenPhone = readPhone(version),
): Promise<Handset> {
	return thaw(world, version, frozen);
}

export async function thawFamily(
	world: World,
	version: string,
): Promise<Family> {
	const { a, b, c, d } = readDisks<FrozenFamily>(version, "family");
	return {
		a: await thaw(world, "A", a),
		b: await thaw(world, "B", b),
		c: await thaw(world, "C", c),
		d: await thaw(world, "D", d),
	};
}
