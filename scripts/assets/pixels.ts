/** A texture coordinate, with the origin at the bottom left and a period of 1. */
export type Uv = { u: number; v: number };

export type Pixel = { column: number; row: number; uv: Uv };

/** Maps the pixels of a square image in row order, from the top left. */
export function mapPixels<Result>(sizePx: number, computePixel: (pixel: Pixel, index: number) => Result): Result[] {
  return Array.from({ length: sizePx * sizePx }, (_, index) => {
    const column = index % sizePx;
    const row = Math.floor(index / sizePx);
    return computePixel({ column, row, uv: { u: (column + 0.5) / sizePx, v: 1 - (row + 0.5) / sizePx } }, index);
  });
}
