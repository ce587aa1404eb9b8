export function Quotation({ label, text }: { label: string; text: string }) {
  return (
    <figure className="notice tone-neutral">
      <figcaption className="caption">{label}</figcaption>
      <blockquote className="user-text">{text}</blockquote>
    </figure>
  );
}
