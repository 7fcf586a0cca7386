import CloudLightning from "lucide-react-native/icons/cloud-lightning";
import Wind from "lucide-react-native/icons/wind";

import type { IconSource } from "@/components/ui/Icon";
import type { ColorRole } from "@/constants/colors";
import type { ForecastLevel } from "@/domain/forecast";

import { SunIcon } from "./SunIcon";

export const LEVEL_STYLES: Record<ForecastLevel, { icon: IconSource; background: ColorRole; foreground: ColorRole }> = {
  calm: { icon: SunIcon, background: "wash", foreground: "brand" },
  breezy: { icon: Wind, background: "sand", foreground: "onSand" },
  stormy: { icon: CloudLightning, background: "dusk", foreground: "onDusk" },
};
