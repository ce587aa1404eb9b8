import { mkdir, readdir } from 'node:fs/promises';
import { join } from 'node:path';
import sharp from 'sharp';
import { CONTACT_SHEET_DIRECTORY, SCREENSHOT_DIRECTORY } from './paths';

const COLUMN_COUNT = 5;
const TILES_PER_SHEET = 10;
const TILE_SIZE = { width: 390, height: 844 };
const CAPTION_HEIGHT = 28;
const GAP = 16;
const BACKGROUND = '#D9D8D2';

/** `home-content.dark.png` has the variant `dark`, and `home-content.png` the variant `phone`. */
function getVariant(fileName: string): string {
  const nameParts = fileName.split('.');
  return nameParts.length > 2 ? nameParts[1] : 'phone';
}

function renderTile(fileName: string): Promise<Buffer> {
  return sharp(join(SCREENSHOT_DIRECTORY, fileName))
    .resize({ ...TILE_SIZE, fit: 'contain', position: 'top', background: BACKGROUND })
    .extend({ top: CAPTION_HEIGHT, background: BACKGROUND })
    .composite([{ input: { text: { text: fileName, width: TILE_SIZE.width, dpi: 90, rgba: true } }, left: 0, top: 4 }])
    .png()
    .toBuffer();
}

async function writeContactSheet(sheetName: string, fileNames: string[]): Promise<void> {
  const tiles = await Promise.all(fileNames.map(renderTile));
  const cellWidth = TILE_SIZE.width + GAP;
  const cellHeight = TILE_SIZE.height + CAPTION_HEIGHT + GAP;
  const width = GAP + COLUMN_COUNT * cellWidth;
  const height = GAP + Math.ceil(tiles.length / COLUMN_COUNT) * cellHeight;
  await sharp({ create: { width, height, channels: 3, background: BACKGROUND } })
    .composite(
      tiles.map((input, index) => ({
        input,
        left: GAP + (index % COLUMN_COUNT) * cellWidth,
        top: GAP + Math.floor(index / COLUMN_COUNT) * cellHeight,
      })),
    )
    .toFile(join(CONTACT_SHEET_DIRECTORY, `${sheetName}.png`));
}

async function writeContactSheets(): Promise<void> {
  await mkdir(CONTACT_SHEET_DIRECTORY, { recursive: true });
  const allFileNames = (await readdir(SCREENSHOT_DIRECTORY)).filter(fileName => fileName.endsWith('.png')).sort();

  for (const variant of new Set(allFileNames.map(getVariant))) {
    const fileNames = allFileNames.filter(fileName => getVariant(fileName) === variant);
    for (let sheetIndex = 0; sheetIndex * TILES_PER_SHEET < fileNames.length; sheetIndex++) {
      const firstIndex = sheetIndex * TILES_PER_SHEET;
      await writeContactSheet(
        `${variant}-${sheetIndex + 1}`,
        fileNames.slice(firstIndex, firstIndex + TILES_PER_SHEET),
      );
    }
  }
  console.log(`Wrote contact sheets of ${allFileNames.length} screenshots to ${CONTACT_SHEET_DIRECTORY}`);
}

void writeContactSheets();
