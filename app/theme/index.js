export const colors = {
  ground: "#000000",
  sheet: "#121212",
  tile: "#1e1e1e",
  raised: "#262626",
  emptyPicture: "#151515",
  surface: "rgba(255, 255, 255, 0.06)",
  surfacePressed: "rgba(255, 255, 255, 0.12)",
  border: "rgba(255, 255, 255, 0.12)",
  // Keeps white text at 4.5:1 over a white scene.
  scrim: "rgba(0, 0, 0, 0.72)",
  // Keeps grey, amber and red text at 4.5:1 over a white picture.
  viewerBar: "rgba(0, 0, 0, 0.88)",
  backdrop: "rgba(0, 0, 0, 0.6)",
  clear: "rgba(0, 0, 0, 0)",
  almostClear: "rgba(0, 0, 0, 0.01)",
  accent: "#ffaa00",
  accentFill: "rgba(255, 170, 0, 0.18)",
  onAccent: "#000000",
  text: "#ffffff",
  textSecondary: "#b0b0b0",
  textTertiary: "#8e8e8e",
  destructive: "#ff5c5c",
  needle: "#ff3b30",
  focus: "#ffcc00",
  guide: "rgba(255, 255, 255, 0.55)",
  guideShade: "rgba(0, 0, 0, 0.42)",
  tickMinor: "rgba(255, 255, 255, 0.25)",
  tickMajor: "rgba(255, 255, 255, 0.6)",
};

// Each weight is a family of its own: Android would fake a bold if font-weight were set as well.
export const fonts = {
  regular: "Inter_400Regular",
  medium: "Inter_500Medium",
  semibold: "Inter_600SemiBold",
  bold: "Inter_700Bold",
};

const face = (family, size, lineHeight) =>
  `font-family: ${family}; font-size: ${size}px; line-height: ${lineHeight}px;`;

/** As a style object, for tiles, which render too often to go through styled-components. */
export const captionFace = { fontFamily: fonts.medium, fontSize: 12, lineHeight: 16 };

/** CSS fragments for styled-components. */
export const type = {
  tabTitle: face(fonts.bold, 28, 34),
  title: face(fonts.bold, 22, 28),
  heading: face(fonts.semibold, 17, 22),
  body: face(fonts.regular, 16, 23),
  // No line height: iOS shifts a one-line input's text off centre when it has one.
  input: `font-family: ${fonts.regular}; font-size: 16px;`,
  button: face(fonts.semibold, 15, 20),
  direction: face(fonts.medium, 15, 20),
  small: face(fonts.regular, 14, 20),
  chip: face(fonts.semibold, 13, 18),
  caption: face(captionFace.fontFamily, captionFace.fontSize, captionFace.lineHeight),
  tabular: "font-variant: tabular-nums;",
};

export const radii = { control: 8, row: 12, chip: 14, tile: 18, sheet: 24, shutter: 30 };

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 32 };

export const sizes = {
  target: 44,
  icon: 24,
  smallIcon: 18,
  tabBar: 56,
  readableWidth: 640,
  galleryWidth: 880,
};

export const opacity = { pressed: 0.6, disabled: 0.35 };

/** Milliseconds. Reanimated skips its animations under the system's reduced motion. */
export const motion = { press: 120, fade: 200, travel: 300 };

/** A `style` object, because styled-components would turn box-shadow into iOS-only shadow props. */
export const glow = { boxShadow: "0 0 15px rgba(255, 170, 0, 0.7)" };
