import { DARK_COLORS, LIGHT_COLORS, type Colors } from '../../../src/constants/colors';

function formatColorVariables(colors: Colors): string {
  return Object.entries(colors)
    .map(([name, value]) => `--${name}: ${value};`)
    .join(' ');
}

export const STYLE_SHEET = `
  @font-face { font-family: Inter; src: url(/dev/fonts/Inter-Regular.ttf); }
  @font-face { font-family: Inter; font-weight: 600 700; src: url(/dev/fonts/Inter-SemiBold.ttf); }
  :root { color-scheme: light dark; ${formatColorVariables(LIGHT_COLORS)} }
  @media (prefers-color-scheme: dark) { :root { ${formatColorVariables(DARK_COLORS)} } }
  body { margin: 0; background: var(--surface); color: var(--text);
    font: 15px/21px Inter, system-ui, Roboto, Helvetica, Arial, sans-serif; }
  main { max-width: 688px; margin: 0 auto; padding: 12px 16px; }
  header { display: flex; align-items: center; justify-content: space-between; gap: 8px; }
  mark { padding: 2px 10px; border-radius: 999px; background: var(--primaryContainer);
    color: var(--onPrimaryContainer); font-size: 12px; font-weight: 600; }
  [role=alert] { margin-top: 16px; padding: 12px 16px; border-radius: 14px; background: var(--errorContainer);
    color: var(--error); }
  p, small, a { color: var(--textSecondary); }
  p { margin: 0; }
  h1 { margin: 4px 0 0; font-size: 34px; line-height: 40px; }
  h2 { margin: 0; font-size: 15px; }
  small { display: block; font-size: 13px; line-height: 18px; }
  form { display: grid; gap: 12px; margin-top: 20px; }
  [role=radiogroup] { overflow: hidden; border: 1px solid var(--border); border-radius: 18px; }
  label { display: flex; align-items: center; gap: 14px; padding: 8px 16px; cursor: pointer; }
  label + label { border-top: 1px solid var(--border); }
  label:has(:checked) { background: var(--surfaceMuted); }
  input { width: 20px; height: 20px; margin: 0; accent-color: var(--primary); }
  button { height: 52px; margin: 8px 0; border: 0; border-radius: 14px; background: var(--primary);
    color: var(--onPrimary); font: inherit; font-size: 16px; font-weight: 600; cursor: pointer; }
  button + small, a { text-align: center; }
  a { display: block; padding: 16px; }
`;
