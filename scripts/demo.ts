import { DEMO_PORT } from "./demo-page";
import { serveDemo } from "./serve-demo";

serveDemo(Number(DEMO_PORT)).then(
	({ url }) => console.log(`\nThe demo is at ${url}\nCtrl+C stops it.`),
	(error: NodeJS.ErrnoException) => {
		const reason = error.code === "EADDRINUSE" ? "it is in use" : error.message;
		console.error(
			`Cannot serve on port ${DEMO_PORT}: ${reason}\nChoose another: PORT=4174 npm run demo`,
		);
		process.exitCode = 1;
	},
);
