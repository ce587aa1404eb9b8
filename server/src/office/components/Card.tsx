import type { PropsWithChildren, ReactNode } from 'react';

type CardProps = PropsWithChildren<{ title: string; accessory?: ReactNode }>;

export function Card({ title, accessory, children }: CardProps) {
  return (
    <section className="card stack" aria-label={title}>
      <header className="row row-spread">
        <h2 className="card-title">{title}</h2>
        {accessory}
      </header>
      {children}
    </section>
  );
}
