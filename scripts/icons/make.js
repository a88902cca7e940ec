import { colors } from '../../src/theme/colors';
import { launchChromium } from '../browser/chromium';

const FOLDER = 'assets/icons';

// A ball at the end of a swing's arc. Android crops a launcher icon to the middle 66 of 108 units.
const markIn = (color) => `
  <mask id="seams">
    <rect width="108" height="108" fill="white" />
    <path d="M53 28 Q64 45 46 55 M82 37 Q64 47 75 64" fill="none" stroke="black" stroke-width="2.6" />
  </mask>
  <g fill="${color}">
    <circle cx="64" cy="46" r="16" mask="url(#seams)" />
    <path d="M27 66 Q39 64 45.5 53 L48.5 57.5 Q40 67 27 66 Z" />
    <path d="M30 75 Q44 72 51.5 60.5 L56.5 63.5 Q47 77 30 75 Z" />
    <path d="M42 81 Q55 77 60.5 65 L66 65 Q59 81 42 81 Z" />
  </g>`;

const ICONS = {
  icon: {
    size: 1024,
    viewBox: '16 16 76 76',
    art: `<rect width="108" height="108" fill="${colors.charcoal}" />${markIn(colors.ball)}`,
  },
  adaptive: { size: 1024, viewBox: '0 0 108 108', art: markIn(colors.ball) },
  notification: { size: 96, viewBox: '24 25 60 60', art: markIn('white') },
};

async function makeIcons() {
  const browser = await launchChromium();
  const page = await browser.newPage();
  for (const [name, { size, viewBox, art }] of Object.entries(ICONS)) {
    await page.setContent(
      `<svg width="${size}" height="${size}" viewBox="${viewBox}">${art}</svg>`,
    );
    await page.locator('svg').screenshot({ path: `${FOLDER}/${name}.png`, omitBackground: true });
  }
  await browser.close();
  console.log(`Wrote ${Object.keys(ICONS).length} icons to ${FOLDER}.`);
}

makeIcons();
