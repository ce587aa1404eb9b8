type FilterChip = { label: string; count: number; href: string; isSelected: boolean };

export function FilterChips({ label, chips }: { label: string; chips: FilterChip[] }) {
  return (
    <nav className="chips" aria-label={label}>
      {chips.map(chip => (
        <a key={chip.label} className="chip" href={chip.href} aria-current={chip.isSelected}>
          {chip.label} <span>{chip.count}</span>
        </a>
      ))}
    </nav>
  );
}
