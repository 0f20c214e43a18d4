/** Renders assets/images/*.png from constants/logo.ts. Usage: npx tsx scripts/generate-icons.ts */
import { execFileSync } from "node:child_process";
import path from "node:path";

import { chromium } from "@playwright/test";

import { COLORS } from "../constants/colors";
import { LOGO_PATHS, LOGO_SIZE, LOGO_STROKE_WIDTH } from "../constants/logo";

const OUTPUT_DIRECTORY = path.join(__dirname, "../assets/images");
const { primary, "on-primary": onPrimary } = COLORS.light;

const SQUARE = `<rect width="${LOGO_SIZE}" height="${LOGO_SIZE}" fill="${primary}"/>`;
const BUBBLE = `<path d="${LOGO_PATHS.bubble}" fill="${primary}"/>`;

function drawGlyph(scale: number): string {
  return `<g transform-origin="center" transform="scale(${scale})">
    <path d="${LOGO_PATHS.person}" fill="${onPrimary}"/>
    <path d="${LOGO_PATHS.waves}" fill="none" stroke="${onPrimary}" stroke-width="${LOGO_STROKE_WIDTH}" stroke-linecap="round"/>
  </g>`;
}

const IMAGES = [
  { fileName: "icon.png", size: 1024, content: SQUARE + drawGlyph(1.1) },
  // Android masks an adaptive icon to its central 61%.
  { fileName: "adaptive-icon.png", size: 1024, content: drawGlyph(0.72) },
  { fileName: "notification-icon.png", size: 96, content: drawGlyph(1.5) },
  { fileName: "splash-icon.png", size: 512, content: BUBBLE + drawGlyph(1) },
  { fileName: "favicon.png", size: 96, content: BUBBLE + drawGlyph(1.1) },
];

async function generateIcons(): Promise<void> {
  const executablePath = execFileSync("which", ["chromium"], { encoding: "utf8" }).trim();
  const browser = await chromium.launch({ executablePath });
  for (const { fileName, size, content } of IMAGES) {
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    await page.setContent(
      `<body style="margin:0"><svg style="display:block" viewBox="0 0 ${LOGO_SIZE} ${LOGO_SIZE}">${content}</svg>`,
    );
    await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, fileName), omitBackground: true });
  }
  await browser.close();
}

void generateIcons();
