import type { LocalImage } from '../../../src/services/files';

// The drawing is a square of SIZE units, which each use crops to its own shape.
const SIZE = 1000;
const HORIZON_Y = 230;
const FENCE = { top: 215, bottom: 345, boardWidth: 20 };
/** Depths are in rows of pavers from the camera. */
const PATIO = { nearDepth: 4, farDepth: 21, halfColumnCount: 10, focalLength: 600, cameraHeight: 5 };
const PHOTO_SIZE = { widthPx: 1200, heightPx: 1600 };

/** A repeatable pseudorandom value from 0 to 1. */
function getNoise(index: number, channel: number): number {
  return Math.abs(Math.sin(index * 12.9898 + channel * 78.233) * 43758.5453) % 1;
}

function repeatShape(count: number, drawShape: (index: number) => string): string {
  return Array.from({ length: count }, (_value, index) => drawShape(index)).join('');
}

function drawFoliage(centerX: number, centerY: number, radius: number): string {
  return repeatShape(radius * 7, index => {
    const seed = centerX + index;
    const angleRad = getNoise(seed, 1) * 2 * Math.PI;
    const distance = Math.sqrt(getNoise(seed, 2));
    const offset = { x: Math.cos(angleRad) * distance, y: Math.sin(angleRad) * distance * 0.8 };
    const lightness = 22 - (offset.x * 5 + offset.y * 11) + getNoise(seed, 3) * 14;
    return `<circle cx="${Math.round(centerX + offset.x * radius)}" cy="${Math.round(centerY + offset.y * radius)}"
      r="${Math.round(2 + (getNoise(seed, 4) * radius) / 14)}" fill="hsl(98 34% ${Math.round(lightness)}%)" />`;
  });
}

function drawFence(): string {
  const { top, bottom, boardWidth } = FENCE;
  const boards = repeatShape(
    SIZE / boardWidth,
    index => `<rect x="${index * boardWidth}" y="${top}" width="${boardWidth}" height="${bottom - top}"
      fill="hsl(28 36% ${Math.round(50 + getNoise(index, 5) * 9)}%)" stroke="#6B4A2E" stroke-width="0.8" />`,
  );
  return `${boards}<rect y="${top - 4}" width="${SIZE}" height="9" fill="#8A6240" />`;
}

function projectPatioPoint(column: number, depth: number): string {
  const scale = PATIO.focalLength / depth;
  const clampedColumn = Math.max(-PATIO.halfColumnCount, Math.min(PATIO.halfColumnCount, column));
  return `${(SIZE / 2 + clampedColumn * scale).toFixed(1)},${(HORIZON_Y + PATIO.cameraHeight * scale).toFixed(1)}`;
}

function drawPaverRow(depth: number): string {
  return repeatShape(PATIO.halfColumnCount + 1, index => {
    const left = index * 2 - PATIO.halfColumnCount - (depth % 2);
    const corners = [
      projectPatioPoint(left, depth),
      projectPatioPoint(left + 2, depth),
      projectPatioPoint(left + 2, depth - 1),
      projectPatioPoint(left, depth - 1),
    ];
    const lightness = Math.round(71 + getNoise(index, depth) * 8);
    return `<polygon points="${corners.join(' ')}" fill="hsl(36 22% ${lightness}%)" stroke="#A09482" stroke-width="${(12 / depth).toFixed(1)}" />`;
  });
}

function drawYard(): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${SIZE}" height="${SIZE}" viewBox="0 0 ${SIZE} ${SIZE}">
    <linearGradient id="sky" x2="0" y2="1"><stop stop-color="#8FBCE6" /><stop offset="0.7" stop-color="#E6F0F5" /></linearGradient>
    <rect width="${SIZE}" height="${SIZE}" fill="#74964A" />
    <rect width="${SIZE}" height="${FENCE.bottom}" fill="url(#sky)" />
    ${repeatShape(7, index => drawFoliage(index * 165, 150 + (index % 3) * 35, 140 - (index % 3) * 30))}
    ${drawFence()}
    <rect y="${FENCE.bottom - 4}" width="${SIZE}" height="16" fill="#4A3828" />
    ${repeatShape(13, index => drawFoliage(index * 82 + 10, FENCE.bottom - 18, 28 + (index % 3) * 6))}
    ${repeatShape(PATIO.farDepth - PATIO.nearDepth + 1, index => drawPaverRow(PATIO.farDepth - index))}
  </svg>`;
}

export const YARD_SVG_URI = URL.createObjectURL(new Blob([drawYard()], { type: 'image/svg+xml' }));

/** Stands in for the camera with an upright photo of the drawn yard. */
export async function takeYardPhoto(): Promise<LocalImage> {
  const { widthPx, heightPx } = PHOTO_SIZE;
  const image = Object.assign(new Image(), { src: YARD_SVG_URI });
  await image.decode();
  const canvas = new OffscreenCanvas(widthPx, heightPx);
  canvas.getContext('2d')?.drawImage(image, (widthPx - heightPx) / 2, 0, heightPx, heightPx);
  const uri = URL.createObjectURL(await canvas.convertToBlob({ type: 'image/jpeg' }));
  return { uri, name: 'yard.jpg', mimeType: 'image/jpeg', ...PHOTO_SIZE };
}
