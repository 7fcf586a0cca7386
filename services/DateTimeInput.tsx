import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import type { ReactNode } from "react";
import { Platform } from "react-native";

import type { ColorScheme } from "@/constants/colors";
import type { DeviceLocale } from "@/domain/locale";

export interface DateTimeInputProps {
  mode: "date" | "time";
  label: string;
  value: number;
  onChange: (value: number) => void;
  locale: DeviceLocale;
  colorScheme: ColorScheme;
  accentColor: string;
  /** Renders the control that opens the picker on a platform whose picker is a dialog. */
  renderButton: (openDialog: () => void) => ReactNode;
}

export function DateTimeInput(props: DateTimeInputProps) {
  const { mode, label, value, onChange, locale, colorScheme, accentColor, renderButton } = props;
  const pickerProps = {
    mode,
    value: new Date(value),
    onValueChange: (_event: unknown, date: Date) => onChange(date.getTime()),
  };

  if (Platform.OS === "android") {
    const is24Hour = locale.uses24HourClock ?? undefined;
    return renderButton(() => DateTimePickerAndroid.open({ ...pickerProps, is24Hour }));
  }
  return (
    <DateTimePicker
      {...pickerProps}
      display="compact"
      themeVariant={colorScheme}
      accentColor={accentColor}
      accessibilityLabel={label}
    />
  );
}
