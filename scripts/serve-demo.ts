import { once } from "node:events";
import { createServer } from "node:http";
import type { AddressInfo } from "node:net";
import sirv from "sirv";

interface DemoServer {
	url: string;
	close(): void;
}

/** Serves the built demo to this computer only. Port 0 takes a free one. */
export async function serveDemo(port: number): Promise<DemoServer> {
	const server = createServer(sirv("dist/demo", { dev: true, etag: true }));
	await once(server.listen(port, "127.0.0.1"), "listening");
	return {
		url: `http://127.0.0.1:${(server.address() as AddressInfo).port}/`,
		close: () => server.close().closeAllConnections(),
	};
}
