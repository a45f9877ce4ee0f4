import type { Timers } from "@/src/lib/timing";
import type { Unsubscribe, Watchable } from "@/src/lib/watchable";
import type { Fix } from "@/src/rules/guidance";
import type { PERMISSION_NAMES } from "./permission-names";
import type { Sodium } from "./sodium";

/** All that the engine needs from a phone, a browser or Node, the radio aside. */
export interface Platform {
	openDatabase(): Promise<Database>;
	/** The database must be closed. */
	deleteDatabase(): Promise<void>;
	/** Absent where the app has no cache folder. */
	clearCache?(): Promise<void>;
	settings: TextStore;
	secrets: TextStore;
	files: Files;
	clock: Clock;
	randomBytes(length: number): Uint8Array;
	sodium: Sodium;
	sha256(bytes: Uint8Array): Promise<Uint8Array>;
	permissions: Permissions;
	/** Absent where the radio is not the app's to control. */
	radioControls?: RadioControls;
	notifications: Notifications;
	ringer: Ringer;
	screenLock: ScreenLock;
	position: Position;
	/** True while the app is on screen. */
	foreground: Watchable<boolean>;
	/** BCP 47 tags of the languages that the user reads, the preferred one first. */
	locales: Watchable<readonly string[]>;
}

export type SqlValue = string | number | Uint8Array | null;

/** Blobs come back as Uint8Array. The engine makes one call at a time. */
export interface Database {
	/** Runs statements that take no parameters. */
	exec(sql: string): Promise<void>;
	/** Runs them in order, and stops at the first that fails. */
	run<Row>(statements: readonly SqlStatement[]): Promise<SqlResult<Row>[]>;
	close(): Promise<void>;
}

export interface SqlStatement {
	sql: string;
	params?: readonly SqlValue[];
}

export interface SqlResult<Row = unknown> {
	rows: Row[];
	/** These two mean something only for a write. */
	changes: number;
	lastInsertRowId: number;
}

export interface TextStore {
	get(key: string): Promise<string | null>;
	set(key: string, value: string): Promise<void>;
	remove(key: string): Promise<void>;
}

/** One private folder. Names are the engine's own, never a user's. */
export interface Files {
	/** Null when there is no such file. */
	size(name: string): Promise<number | null>;
	read(name: string, offset: number, length: number): Promise<Uint8Array>;
	/** Creates the file if need be. Rejects when the disk is full. */
	write(name: string, offset: number, bytes: Uint8Array): Promise<void>;
	/** Copies in what a picker or recorder produced, without holding it in memory. */
	adopt(uri: string, name: string): Promise<void>;
	/** A copy of a picked file's first bytes, up to that length. */
	peek(uri: string, length: number): Promise<Uint8Array>;
	remove(name: string): Promise<void>;
	list(): Promise<string[]>;
	/** An address that image, audio and sharing libraries can open. Never stored. */
	uri(name: string): Promise<string>;
	/** Streamed; lower-case hex. */
	sha256(name: string): Promise<string>;
	freeBytes(): Promise<number>;
}

export interface Clock extends Timers {
	/** Milliseconds since 1970 by the user's clock, which may be wrong. */
	wall(): number;
	/** The user's calendar date, YYYY-MM-DD. */
	today(): string;
	/** The same for as long as `monotonic` keeps counting from one start. */
	boot(): string;
	/**
	 * Like `after`, but calls back early rather than late. For waits of ten minutes or more.
	 * Absent where timers are never late.
	 */
	within?: Timers["after"];
	/** Lets the screen draw between two pieces of work. */
	breathe(): Promise<void>;
}

export type PermissionName = (typeof PERMISSION_NAMES)[number];
export type PermissionStatus = "unasked" | "granted" | "denied";

export interface Permissions {
	/** Read again whenever the app returns to the screen. */
	status: Watchable<Record<PermissionName, PermissionStatus>>;
	request(name: PermissionName): Promise<PermissionStatus>;
	openSettings(): Promise<void>;
}

export interface RadioControls {
	/** Kept across restarts. While paused, the transport reports "paused". */
	setPaused(paused: boolean): Promise<void>;
	/** Takes the user as near to that system switch as an app may. */
	openSwitch(name: "bluetooth" | "location" | "battery"): Promise<void>;
}

export type NoticeAction = "here" | "silence" | "stop" | "turnOff";

export interface Notice {
	/** Showing the same id again replaces the notice. */
	id: string;
	/** `NOTICE_BUTTONS` gives each kind's buttons. A `ring` sounds as an alarm. */
	kind: "message" | "alert" | "search" | "ring" | "stopped";
	/** Shown with no sound or vibration. */
	quiet?: boolean;
	/** Never a message's text, as the app lock withholds only the body. */
	title: string;
	body: string;
	/** The screen that a tap opens. */
	route: string;
	/** The composed avatar of whoever it is from. */
	avatar?: number;
}

export interface NoticeResponse {
	id: string;
	route: string;
	action: NoticeAction | "open";
}

export interface Notifications {
	/** False when the system will not show it. */
	show(notice: Notice): Promise<boolean>;
	/** False once the user has swiped it away. */
	isShown(id: string): Promise<boolean>;
	/** The ids of all that are shown, those of earlier runs too. */
	listShown(): Promise<string[]>;
	dismiss(id: string): Promise<void>;
	/** Those of earlier runs too. */
	dismissAll(): Promise<void>;
	/** A new listener also gets the response that launched the app, if any. */
	onResponse(listener: (response: NoticeResponse) => void): Unsubscribe;
}

export type OwnerCheck = "passed" | "failed" | "noPasscode";

export interface ScreenLock {
	/** Asks for the phone's own face, fingerprint or passcode, in place of any unanswered prompt. Never rejects. */
	checkOwner(reason: string): Promise<OwnerCheck>;
	hideInSwitcher(hidden: boolean): void;
}

/** The Find ring: a looping sound with vibration. */
export interface Ringer {
	start(): Promise<void>;
	stop(): Promise<void>;
}

/** Callers hold the location permission. */
export interface Position {
	/** Null when no fix comes in time or location is switched off. */
	once(): Promise<Fix | null>;
	watch(listener: (fix: Fix) => void): Unsubscribe;
	/** Degrees clockwise from north. Never calls back on a phone with no compass. */
	watchHeading(listener: (degrees: number) => void): Unsubscribe;
}

/** Why this install cannot be passed on as a file. */
export type NoAppFile = "iphone" | "split" | "development" | "browser";
