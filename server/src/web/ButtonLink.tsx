import type { SubmitButtonProps } from './SubmitButton';
import { Icon, type IconName } from './Icon';

type ButtonLinkProps = SubmitButtonProps & { href: string; icon?: IconName };

export function ButtonLink({ href, label, icon, variant = 'secondary' }: ButtonLinkProps) {
  return (
    <a href={href} className={`button button-${variant}`}>
      {icon && <Icon name={icon} />}
      {label}
    </a>
  );
}
