import type { Network, Socket } from "./types";

/** What Node's `net` and react-native-tcp-socket have in common. */
interface TcpSocket {
	destroyed: boolean;
	on(event: "data", listener: (bytes: Uint8Array | string) => void): unknown;
	on(event: "connect" | "close" | "error", listener: () => void): unknown;
	setNoDelay(noDelay: boolean): unknown;
	write(bytes: Uint8Array): unknown;
	destroy(): unknown;
}

interface TcpServer {
	listening: boolean;
	on(event: "error", listener: (error: unknown) => void): unknown;
	listen(
		options: { host: string; port: number },
		onListening: () => void,
	): unknown;
	address(): { port: number } | string | null;
	close(): unknown;
}

interface Tcp {
	createServer(onCaller: (socket: TcpSocket) => void): TcpServer;
	connect(options: {
		host: string;
		port: number;
		localAddress: string;
	}): TcpSocket;
}

function socketOn(tcp: TcpSocket): Socket {
	// Without a listener, Node would throw the error. The "close" event that follows is enough.
	tcp.on("error", () => {});
	tcp.setNoDelay(true);
	return {
		read(onData, onClose) {
			tcp.on("data", (bytes) => typeof bytes === "string" || onData(bytes));
			tcp.on("error", onClose);
			tcp.on("close", onClose);
		},
		// react-native-tcp-socket throws when writing to a closed socket.
		write: (bytes) => void (tcp.destroyed || tcp.write(bytes)),
		close: () => tcp.destroy(),
	};
}

export function socketsOver(tcp: Tcp): Pick<Network, "listen" | "dial"> {
	return {
		listen: (host, onCaller) =>
			new Promise((resolve, reject) => {
				const server = tcp.createServer((socket) => onCaller(socketOn(socket)));
				server.on("error", reject);
				server.listen({ host, port: 0 }, () => {
					const bound = server.address();
					if (!bound || typeof bound === "string")
						return reject(new Error("No port"));
					// Closing twice crashes Android.
					resolve({
						port: bound.port,
						close: () => void (server.listening && server.close()),
					});
				});
			}),
		// Closing a socket that is still connecting crashes Android, so it is returned only once connected.
		dial: (localAddress, { address: host, port }) =>
			new Promise((resolve, reject) => {
				const socket = tcp.connect({ host, port, localAddress });
				const fail = (): void => reject(new Error("Nobody answered"));
				socket.on("error", fail);
				socket.on("close", fail);
				socket.on("connect", () => resolve(socketOn(socket)));
			}),
	};
}
