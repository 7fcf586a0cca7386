import type { LucideIcon } from "lucide-react-native";
import CloudLightning from "lucide-react-native/icons/cloud-lightning";
import Sun from "lucide-react-native/icons/sun";
import Wind from "lucide-react-native/icons/wind";

import type { ColorRole } from "@/constants/colors";
import type { ForecastLevel } from "@/domain/forecast";

export const LEVEL_STYLES: Record<ForecastLevel, { icon: LucideIcon; background: ColorRole; foreground: ColorRole }> = {
  calm: { icon: Sun, background: "wash", foreground: "brand" },
  breezy: { icon: Wind, background: "sand", foreground: "onSand" },
  stormy: { icon: CloudLightning, background: "dusk", foreground: "onDusk" },
};
