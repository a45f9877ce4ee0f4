import { install } from "@/src/app";
import { exposeInstall } from "./install";

export const installApi = exposeInstall(install);
