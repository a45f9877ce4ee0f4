import { createContext } from "react";
import type { Install } from "@/src/install";
import type { Phone } from "@/src/services";

export const InstallContext = createContext<Install | null>(null);
export const PhoneContext = createContext<Phone | null>(null);
