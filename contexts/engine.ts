import { createContext } from "react";
import type { InstallApi } from "@/src/api/install";
import type { PhoneApi } from "@/src/api/phone";

export const InstallContext = createContext<InstallApi | null>(null);
export const PhoneContext = createContext<PhoneApi | null>(null);
