/** Minimum sizes in points. Controls grow past them with the text size. */
export const MIN_SIZE = { target: 44, button: 52, largeButton: 72 } as const;

export const ICON_SIZE = { sm: 16, md: 20, lg: 24 } as const;
