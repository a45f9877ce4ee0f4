import { getDocumentAsync } from "expo-document-picker";
import { Platform } from "react-native";
import {
	type ChosenFile,
	checkAttachment,
	findGeotag,
	sendAttachment,
} from "@/src/actions/attachments";
import type { PhoneApi } from "@/src/api/phone";
import { createTurns } from "@/src/lib/timing";
import { createWritable, type Watchable } from "@/src/lib/watchable";
import { discardCached } from "@/src/platform/photo/cached-file";
import {
	type PhotoSource,
	pickPictures,
	preparePicked,
} from "@/src/platform/photo/pick";
import type { Geotag } from "@/src/rules/geotags";
import { CHAT_PHOTO_BUDGET } from "@/src/rules/picture";
import { Refusal } from "@/src/text/refusal";

const MAX_FILES = 10;

export type FileSource = PhotoSource | "document";

export interface TrayFile extends ChosenFile {
	geotag: Geotag;
}

/** The files that wait in the composer until Send. It owns their cached copies. */
export interface FileTray {
	files: Watchable<readonly TrayFile[]>;
	/** Opens a picker and adds every file that can be sent. Rejects with the first reason why one cannot. */
	add(source: FileSource): Promise<void>;
	remove(uri: string): void;
	setKeepPosition(uri: string, keepPosition: boolean): void;
	/** Sends them in order. After a failure, that file and the rest stay. */
	send(): Promise<void>;
	/** Discards whatever has not been sent. */
	clear(): Promise<void>;
}

async function pickDocuments(): Promise<ChosenFile[]> {
	// Android would copy the file on its main thread, so it is read in place there.
	// On iOS a copy is instant.
	const { assets } = await getDocumentAsync({
		copyToCacheDirectory: Platform.OS === "ios",
		multiple: true,
		base64: false,
	}).catch(() => {
		throw new Refusal("fileUnreadable");
	});
	return (assets ?? []).map(
		({ uri, name, mimeType: mime, size: sizeBytes }) => ({
			type: "document",
			uri,
			name,
			mime,
			sizeBytes,
		}),
	);
}

async function pick(source: FileSource, limit: number): Promise<ChosenFile[]> {
	if (source === "document") return pickDocuments();
	const uris = await pickPictures(source, limit);
	return uris.map((uri) => ({ type: "photo", uri }));
}

export function openFileTray(
	phone: PhoneApi,
	conversationId: string,
): FileTray {
	const files = createWritable<readonly TrayFile[]>([]);
	// Steps run one at a time, so that leaving the chat deletes no file that is still being copied.
	const inTurn = createTurns();

	function requireRoom(): number {
		const room = MAX_FILES - files.get().length;
		if (room === 0) throw new Refusal("tooManyFiles", { limit: MAX_FILES });
		return room;
	}

	async function addOne(picked: ChosenFile): Promise<void> {
		// Android gives the same address when a document is picked again.
		if (files.get().some(({ uri }) => uri === picked.uri)) return;
		let file = picked;
		try {
			requireRoom();
			const isPhoto = file.type === "photo";
			if (isPhoto)
				file = {
					...file,
					...(await preparePicked(file.uri, CHAT_PHOTO_BUDGET)),
				};
			await phone.call(checkAttachment, conversationId, file);
			const geotag = isPhoto ? "none" : await phone.call(findGeotag, file);
			files.set([...files.get(), { ...file, geotag }]);
		} catch (error) {
			discardCached(file.uri);
			throw error;
		}
	}

	function remove(uri: string): void {
		files.set(files.get().filter((file) => file.uri !== uri));
		discardCached(uri);
	}

	return {
		files,
		async add(source) {
			const picked = await pick(source, requireRoom());
			const outcomes = await Promise.allSettled(
				picked.map((file) => inTurn(() => addOne(file))),
			);
			for (const outcome of outcomes)
				if (outcome.status === "rejected") throw outcome.reason;
		},
		remove,
		setKeepPosition: (uri, keepPosition) =>
			files.set(
				files
					.get()
					.map((file) => (file.uri === uri ? { ...file, keepPosition } : file)),
			),
		send: () =>
			inTurn(async () => {
				for (const file of files.get()) {
					await phone.call(sendAttachment, conversationId, file);
					remove(file.uri);
				}
			}),
		clear: () =>
			inTurn(async () => {
				for (const { uri } of files.get()) remove(uri);
			}),
	};
}
