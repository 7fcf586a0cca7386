import { Figtree_400Regular } from "@expo-google-fonts/figtree/400Regular";
import { Figtree_600SemiBold } from "@expo-google-fonts/figtree/600SemiBold";
import { Figtree_700Bold } from "@expo-google-fonts/figtree/700Bold";
import { useFonts } from "expo-font";

import { useRootState } from "./useRootState";

/** True once the fonts and the database have each loaded or failed. */
export function useLaunchReadiness(): boolean {
  const [areFontsLoaded, fontError] = useFonts({ Figtree_400Regular, Figtree_600SemiBold, Figtree_700Bold });
  const isDatabaseOpening = useRootState((state) => state.databaseStatus === "opening");
  return (areFontsLoaded || fontError !== null) && !isDatabaseOpening;
}
