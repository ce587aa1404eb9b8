import type { Specification } from '@patiowright/core';

export function SpecificationList({ specifications }: { specifications: Specification[] }) {
  return (
    <dl className="specifications">
      {specifications.map(({ label, value }) => (
        <div key={label}>
          <dt className="caption">{label}</dt>
          <dd>{value}</dd>
        </div>
      ))}
    </dl>
  );
}
