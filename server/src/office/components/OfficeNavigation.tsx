import { EmailAddress } from '../../web/EmailAddress';
import { Form } from '../../web/Form';
import { Icon } from '../../web/Icon';
import { SubmitButton } from '../../web/SubmitButton';
import { useOfficePage } from '../pageContext';
import { OFFICE_PATHS } from '../paths';

const SECTIONS = [
  { id: 'orders', label: 'Orders', icon: 'box' },
  { id: 'catalog', label: 'Catalog', icon: 'tag' },
  { id: 'reports', label: 'Reports', icon: 'flag' },
] as const;

export type SectionId = (typeof SECTIONS)[number]['id'];

export function OfficeNavigation({ sectionId }: { sectionId?: SectionId }) {
  const { staffEmail, openReportCount } = useOfficePage();
  return (
    <>
      <nav className="sections" aria-label="Back office">
        {SECTIONS.map(({ id, label, icon }) => (
          <a key={id} href={OFFICE_PATHS[id]} aria-current={id === sectionId}>
            <Icon name={icon} />
            {label}
            {id === 'reports' && openReportCount > 0 && <span className="section-count">{openReportCount}</span>}
          </a>
        ))}
      </nav>
      <Form action={OFFICE_PATHS.signOut} className="staff-account">
        <p className="caption">
          <EmailAddress email={staffEmail} />
        </p>
        <SubmitButton label="Sign out" variant="text" />
      </Form>
    </>
  );
}
