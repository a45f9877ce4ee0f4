import type { PermissionName } from "@/src/platform/types";
import type { StreamCipher } from "@/src/protocol/wifi-cipher";
import type { Survey } from "@/src/rules/wifi";

export interface Closable {
	close(): unknown;
}

/** Safe to write to and to close at any time. The connection may break without any event. */
export interface Socket extends Closable {
	read(onData: (bytes: Uint8Array) => void, onClose: () => void): void;
	write(bytes: Uint8Array): void;
}

export interface Hotspot {
	ssid: string;
	passphrase: string;
}

export interface Endpoint {
	address: string;
	port: number;
}

/** The networking that a phone, Node or the simulator provides. Every failure is a rejected promise. */
export interface Network {
	needs: Record<"share" | "host" | "join", readonly PermissionName[]>;
	survey(): Promise<Survey>;
	host(): Promise<Closable & { hotspot: Hotspot }>;
	join(hotspot: Hotspot): Promise<Closable>;
	/** Listens on a free port of that address only. Closing leaves accepted sockets open. */
	listen(
		address: string,
		onCaller: (socket: Socket) => void,
	): Promise<Closable & { port: number }>;
	dial(from: string, to: Endpoint): Promise<Socket>;
}

/** An encrypted stream whose other end has proved that it holds the key. */
export interface Connection extends Closable {
	send(record: Uint8Array): void;
	/** Rejects if the connection breaks, times out or brings a forged record. One call at a time. */
	receive(length: number, patienceMs?: number): Promise<Uint8Array>;
}

/** One try at a connection. Closing it ends every socket, listener and hotspot that it opened. */
export interface FastLink {
	host(): Promise<{ hotspot: Hotspot; address: string }>;
	/** Resolves once `address` is on one of this phone's networks. */
	join(hotspot: Hotspot, address: string): Promise<void>;
	/** Listens until one caller proves the key. */
	listen(
		address: string,
		newCipher: () => StreamCipher,
	): Promise<{ port: number; connection: Promise<Connection> }>;
	dial(to: Endpoint, cipher: StreamCipher): Promise<Connection>;
	close(): Promise<void>;
}

export interface StreamedFile {
	/** The file's name in `platform.files`. */
	name: string;
	sizeBytes: number;
	/** How much of the file is on the receiver's disk. */
	onProgress(bytes: number): void;
}

export interface WifiTransport {
	wifi: Pick<Network, "needs" | "survey"> & { open(): FastLink };
	/** Resolves once the receiver has written the last byte. Rejects if the connection breaks. */
	sendFile(
		connection: Connection,
		file: StreamedFile,
		offset: number,
	): Promise<void>;
	/** False when the disk is full. Rejects if the connection breaks. */
	receiveFile(
		connection: Connection,
		file: StreamedFile,
		offset: number,
	): Promise<boolean>;
}
