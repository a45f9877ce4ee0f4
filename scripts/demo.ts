import { serveDemo } from "./serve-demo";

// A browser keeps the phones' data by address, so the port stays the same between runs.
const port = process.env.PORT || "4173";

serveDemo(Number(port)).then(
	({ url }) => console.log(`\nThe demo is at ${url}\nCtrl+C stops it.`),
	(error: NodeJS.ErrnoException) => {
		const reason = error.code === "EADDRINUSE" ? "it is in use" : error.message;
		console.error(
			`Cannot serve on port ${port}: ${reason}\nChoose another: PORT=4174 npm run demo`,
		);
		process.exitCode = 1;
	},
);
