import { getDocumentAsync } from "expo-document-picker";
import { useEffect, useState } from "react";
import { Platform } from "react-native";
import { usePermission } from "@/hooks/usePermission";
import { usePhone } from "@/hooks/usePhone";
import { useTask } from "@/hooks/useTask";
import {
	type ChosenFile,
	checkAttachment,
	sendAttachment,
} from "@/src/actions/attachments";
import { discardCached } from "@/src/platform/photo/cached-file";
import { type PhotoSource, pickPhoto } from "@/src/platform/photo/pick";
import { Refusal } from "@/src/text/refusal";

/** Half of the mesh's file limit, which takes about seven seconds a hop on an ordinary link. */
const CHAT_PHOTO = { edge: 1280, bytes: 131_072 };

export type FileSource = PhotoSource | "document";

async function pickDocument(): Promise<ChosenFile | null> {
	// Android would copy the file on its main thread, so it is read in place there.
	// On iOS a copy is instant.
	const { assets } = await getDocumentAsync({
		copyToCacheDirectory: Platform.OS === "ios",
		base64: false,
	}).catch(() => {
		throw new Refusal("fileUnreadable");
	});
	const picked = assets?.[0];
	if (!picked) return null;
	const { uri, name, mimeType: mime, size: sizeBytes } = picked;
	return { type: "document", uri, name, mime, sizeBytes };
}

async function pick(source: FileSource): Promise<ChosenFile | null> {
	if (source === "document") return pickDocument();
	const photo = await pickPhoto(source, CHAT_PHOTO);
	return photo && { ...photo, type: "photo" };
}

interface FileChoice {
	file: ChosenFile | null;
	busy: boolean;
	problem: string | null;
	clearProblem(): void;
	choose(source: FileSource): void;
	remove(): void;
	/** Resolves to false if the file could not be sent. */
	send(): Promise<boolean>;
}

/** The file that waits in the composer until Send. */
export function useChosenFile(conversationId: string): FileChoice {
	const phone = usePhone();
	const camera = usePermission("camera");
	const [file, setFile] = useState<ChosenFile | null>(null);
	// Sends in progress, by URI. Leaving the chat must not delete a cached file
	// while it is being copied.
	const [copying] = useState(() => new Map<string, Promise<unknown>>());
	const uri = file?.uri;
	useEffect(() => {
		if (!uri) return;
		return () =>
			void Promise.allSettled([copying.get(uri)]).then(() =>
				discardCached(uri),
			);
	}, [uri, copying]);

	async function choose(source: FileSource): Promise<void> {
		if (source === "camera" && !(await camera.ask())) return;
		const picked = await pick(source);
		if (!picked) return;
		await phone.call(checkAttachment, conversationId, picked).catch((error) => {
			discardCached(picked.uri);
			throw error;
		});
		setFile(picked);
	}

	async function send(): Promise<void> {
		if (!file) return;
		const sent = phone.call(sendAttachment, conversationId, file);
		copying.set(file.uri, sent);
		await sent;
		setFile(null);
	}

	const { run, ...task } = useTask(
		(step: FileSource | "send") => (step === "send" ? send() : choose(step)),
		{ inline: true },
	);
	return {
		...task,
		file,
		choose: run,
		remove: () => setFile(null),
		send: async () => (await run("send")).ok,
	};
}
