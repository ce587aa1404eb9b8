export type BadgeTone = 'neutral' | 'primary' | 'success' | 'warning' | 'error';

export function Badge({ label, tone }: { label: string; tone: BadgeTone }) {
  return <span className={`badge tone-${tone}`}>{label}</span>;
}
