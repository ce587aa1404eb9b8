import {
  getPathAttributes,
  getSvgAttributes,
  getTextAttributes,
  type Drawing,
  type DrawingPalette,
} from '@patiowright/core';

/** Black on white, so that a drawing survives a photocopier. */
const PRINT_PALETTE: DrawingPalette = {
  ink: '#000000',
  paper: '#FFFFFF',
  structure: '#F5F5F5',
  recess: '#E2E2E2',
  dimension: '#000000',
  note: '#555555',
};

export function DrawingSvg({ drawing, palette = PRINT_PALETTE }: { drawing: Drawing; palette?: DrawingPalette }) {
  return (
    <svg xmlns="http://www.w3.org/2000/svg" {...getSvgAttributes(drawing.bounds)}>
      {drawing.primitives.map((primitive, index) =>
        primitive.kind === 'shape' ? (
          <path key={index} {...getPathAttributes(primitive, palette)} />
        ) : (
          <text
            key={index}
            fontWeight={primitive.style === 'key' ? 'bold' : 'normal'}
            {...getTextAttributes(primitive, palette)}
          >
            {primitive.text}
          </text>
        ),
      )}
    </svg>
  );
}
