import Svg, { Path } from "react-native-svg";

const DISC = "M8 12a4 4 0 1 0 8 0a4 4 0 1 0-8 0";
const RAYS =
  "M12 2.5v2M12 19.5v2M2.5 12h2M19.5 12h2M5.3 5.3l1.4 1.4M17.3 17.3l1.4 1.4M5.3 18.7l1.4-1.4M17.3 6.7l1.4-1.4";

/** One path instead of the nine shapes in Lucide's sun, because the grid draws it up to 55 times. */
export function SunIcon({ color, size }: { color: string; size: number }) {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 24 24">
      <Path d={DISC + RAYS} fill="none" stroke={color} strokeWidth={2} strokeLinecap="round" />
    </Svg>
  );
}
