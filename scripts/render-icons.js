// Renders the PNG files in assets/ from assets/leaf.svg.
const fs = require('node:fs');
const path = require('node:path');

const { chromium } = require('@playwright/test');

const ASSETS_DIRECTORY = path.join(__dirname, '../assets');
const GRADIENT = 'radial-gradient(circle at 25% 10%, #1B5544, #0A1713 70%, #08090A)';

/** `scale` is the leaf's share of the image. An adaptive icon keeps it within the central 61%. */
const IMAGES = {
  'icon.png': { size: 1024, scale: 0.8, color: '#34E0B0', background: GRADIENT },
  'adaptive-icon.png': { size: 1024, scale: 0.56, color: '#34E0B0' },
  'notification-icon.png': { size: 96, scale: 1.1, color: '#FFFFFF' },
  'splash-dark.png': { size: 512, scale: 1, color: '#34E0B0' },
  'splash-light.png': { size: 512, scale: 1, color: '#046B52' },
};

async function renderIcons() {
  const leaf = fs.readFileSync(path.join(ASSETS_DIRECTORY, 'leaf.svg'), 'utf8');
  const browser = await chromium.launch({ executablePath: process.env.CHROMIUM_PATH });
  const page = await browser.newPage();
  for (const [fileName, { size, scale, color, background = 'none' }] of Object.entries(IMAGES)) {
    await page.setViewportSize({ width: size, height: size });
    await page.setContent(`
      <body style="margin: 0; height: ${size}px; overflow: hidden; background: ${background}">
        <div style="height: ${size}px; color: ${color}; scale: ${scale}">${leaf}</div>
      </body>`);
    await page.screenshot({ path: path.join(ASSETS_DIRECTORY, fileName), omitBackground: true });
  }
  await browser.close();
}

renderIcons();
