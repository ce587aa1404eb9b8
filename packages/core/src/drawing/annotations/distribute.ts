/** An interval on one axis. */
export type Extent = { center: number; size: number };

type Cluster = { start: number; size: number; members: Extent[] };

export const LABEL_GAP = 3;

/**
 * Moves `extents`, which must be sorted by center, just far enough apart that none overlap, and returns their new
 * centers. Extents that collide merge into a cluster, which is centered between its first and last member.
 */
export function distributeExtents(extents: Extent[]): number[] {
  const clusters: Cluster[] = [];
  for (const extent of extents) {
    let cluster = createCluster([{ ...extent, size: extent.size + LABEL_GAP }]);
    let previous = clusters.at(-1);
    while (previous && previous.start + previous.size > cluster.start) {
      cluster = createCluster([...previous.members, ...cluster.members]);
      clusters.pop();
      previous = clusters.at(-1);
    }
    clusters.push(cluster);
  }
  return clusters.flatMap(({ start, members }) =>
    members.map((member, index) => start + sumSizes(members.slice(0, index)) + member.size / 2),
  );
}

function createCluster(members: Extent[]): Cluster {
  const size = sumSizes(members);
  const center = (members[0].center + members[members.length - 1].center) / 2;
  return { start: center - size / 2, size, members };
}

function sumSizes(extents: Extent[]): number {
  return extents.reduce((totalSize, extent) => totalSize + extent.size, 0);
}
