import type { PropsWithChildren } from 'react';

type TableProps = PropsWithChildren<{
  label: string;
  columns: string[];
  /** These follow `columns`, and their cells take the class `figure`. */
  figureColumns: string[];
  className: string;
}>;

export function Table({ label, columns, figureColumns, className, children }: TableProps) {
  return (
    <table className={`table ${className}`} aria-label={label}>
      <thead>
        <tr>
          {[...columns, ...figureColumns].map(column => (
            <th key={column} scope="col" className={figureColumns.includes(column) ? 'figure' : undefined}>
              {column}
            </th>
          ))}
        </tr>
      </thead>
      <tbody>{children}</tbody>
    </table>
  );
}
