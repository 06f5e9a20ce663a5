const { COLORS, FONTS, RADII, TYPE_SCALE } = require("./src/constants/theme");

const mapValues = (object, change) =>
    Object.fromEntries(Object.entries(object).map(([name, value]) => [name, change(value)]));

module.exports = {
    content: { relative: true, files: ["./app/**/*.js", "./src/components/**/*.js"] },
    presets: [require("nativewind/preset")],
    darkMode: "class",
    theme: {
        colors: { ...COLORS, transparent: "transparent" },
        fontSize: mapValues(TYPE_SCALE, ({ size, leading }) => [`${size}px`, `${leading}px`]),
        extend: {
            fontFamily: { regular: FONTS.regular, strong: FONTS.strong },
            borderRadius: mapValues(RADII, (radius) => `${radius}px`),
        },
    },
};
