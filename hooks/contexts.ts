import { createContext, use, type Context } from "react";

import type { ColorScheme } from "@/constants/colors";
import type { Services } from "@/services/types";
import type { RootStore } from "@/store/types";

export const ServicesContext = createContext<Services | null>(null);
export const RootStoreContext = createContext<RootStore | null>(null);
export const ColorSchemeContext = createContext<ColorScheme>("light");

export function useRequiredContext<Value>(context: Context<Value | null>): Value {
  const value = use(context);
  if (value === null) throw new Error("Context value is null: the component is outside RootProviders.");
  return value;
}
