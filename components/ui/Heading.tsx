import { useEffect, useRef } from "react";
import { View } from "react-native";

import { useServices } from "@/hooks/useServices";

import { Column } from "./Layout";
import { Text, type TextProps } from "./Text";

interface HeadingProps extends Pick<TextProps, "variant" | "color" | "isCentered" | "aria-label"> {
  title: string;
  body?: string;
}

/** The heading of a screen or step. It takes the screen reader's focus when it mounts. */
export function Heading({ title, body, variant = "headline", color, isCentered, ...props }: HeadingProps) {
  const { screenReader } = useServices();
  const headingRef = useRef<View>(null);
  useEffect(() => {
    // The native view is mounted only after the task in which this effect runs.
    const timer = setTimeout(() => headingRef.current && screenReader.moveFocus(headingRef.current), 0);
    return () => clearTimeout(timer);
  }, [screenReader]);

  return (
    <Column gap="xs">
      <View ref={headingRef} accessible role="heading" {...props}>
        <Text variant={variant} color={color} isCentered={isCentered}>
          {title}
        </Text>
      </View>
      {body ? (
        <Text color="inkSoft" isCentered={isCentered}>
          {body}
        </Text>
      ) : null}
    </Column>
  );
}

export function SectionHeading({ title }: { title: string }) {
  return (
    <Text role="heading" aria-level={2} variant="detailStrong" color="inkSoft">
      {title}
    </Text>
  );
}
