export type SubmitButtonProps = { label: string; variant?: 'primary' | 'secondary' | 'destructive' | 'text' };

export function SubmitButton({ label, variant = 'primary' }: SubmitButtonProps) {
  return (
    <button type="submit" className={`button button-${variant}`}>
      {label}
    </button>
  );
}
