import type { MeshBuilder } from '../../mesh/builder';
import { addCylinder, addLathe } from '../../mesh/lathe';
import type { Vector3 } from '../../mesh/vector';

const PIPE_RADIUS_IN = 2.3;
const COLLAR = { radiusIn: 2.8, heightFraction: 0.22 };
const OUTLET = { radiusIn: 1.85, heightIn: 0.8 };
const RAIN_CAP = { radiusIn: 3.45, heightIn: 1.2, rimHeightIn: 0.3 };

export function addFlue(mesh: MeshBuilder, { origin, heightIn }: { origin: Vector3; heightIn: number }): void {
  const capBottom = heightIn - RAIN_CAP.heightIn;
  addCylinder(mesh, 'darkSteel', { origin, radiusIn: COLLAR.radiusIn, heightIn: heightIn * COLLAR.heightFraction });
  addCylinder(mesh, 'steel', { origin, radiusIn: PIPE_RADIUS_IN, heightIn: capBottom - OUTLET.heightIn });
  addCylinder(mesh, 'cavity', { origin, radiusIn: OUTLET.radiusIn, heightIn: capBottom });
  addLathe(mesh, 'steel', {
    origin,
    profile: [
      { radiusIn: 0, heightIn: capBottom },
      { radiusIn: RAIN_CAP.radiusIn, heightIn: capBottom },
      { radiusIn: RAIN_CAP.radiusIn, heightIn: capBottom + RAIN_CAP.rimHeightIn },
      { radiusIn: 0, heightIn },
    ],
  });
}
