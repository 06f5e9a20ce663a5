/** The app's one palette. Tailwind takes its colour names from these keys. */
export const COLORS = {
    page: "#000000",
    card: "#181818",
    panel: "#232323",
    divider: "#333333",
    edge: "#707070",
    ink: "#FFFFFF",
    soft: "#CCCCCC",
    muted: "#9E9E9E",
    /** For fills only: as text it is too dark on these surfaces. */
    accent: "#D32F2F",
    danger: "#F87171",
    success: "#10B981",
    warning: "#F59E0B",
    info: "#60A5FA",
    generation: "#A78BFA",
};

export const FONTS = { regular: "NotoSansTC_400Regular", strong: "NotoSansTC_600SemiBold" };

export const TYPE_SCALE = {
    display: { size: 32, leading: 44 },
    title: { size: 24, leading: 34 },
    body: { size: 16, leading: 27 },
    caption: { size: 13, leading: 20 },
};

export const RADII = { card: 16, control: 24 };

/** A palette colour at 12%, the ground for text or an icon of that colour. */
export const tint = (tone) => `${COLORS[tone]}1F`;
