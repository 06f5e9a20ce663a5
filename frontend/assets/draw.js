/* Draws the icons: a voice inside corner quotes. Run `node frontend/assets/draw.js [chromium]`. */
const path = require("node:path");
const { chromium } = require("@playwright/test");
const { COLORS } = require("../src/constants/theme");

const VOICE = [120, 260, 400, 220, 120]
    .map((height, index) => `M${332 + index * 90} ${512 - height / 2 + 26}v${height - 52}`)
    .join("");

const mark = (scale) => `
    <g fill="none" stroke-width="52" stroke-linecap="round" stroke-linejoin="round"
        transform="translate(512 512) scale(${scale}) translate(-512 -512)">
        <path d="M400 222H212V520M624 802H812V504" stroke="${COLORS.ink}" />
        <path d="${VOICE}" stroke="${COLORS.accent}" />
    </g>`;

const ground = (radius) =>
    `<rect width="1024" height="1024" rx="${radius}" fill="${COLORS.page}" />`;

const ICONS = [
    { file: "icon.png", size: 1024, shapes: ground(0) + mark(1) },
    // Android may crop all but the middle 61% of an adaptive icon.
    { file: "adaptive-icon.png", size: 1024, shapes: mark(0.66) },
    { file: "favicon.png", size: 96, shapes: ground(224) + mark(1.2) },
];

const draw = async () => {
    const browser = await chromium.launch({ executablePath: process.argv[2] });
    const page = await browser.newPage();
    for (const { file, size, shapes } of ICONS) {
        await page.setContent(`<svg width="${size}" viewBox="0 0 1024 1024">${shapes}</svg>`);
        await page
            .locator("svg")
            .screenshot({ path: path.join(__dirname, file), omitBackground: true });
    }
    await browser.close();
};

draw();
