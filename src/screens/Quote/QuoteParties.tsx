import { useState } from 'react';
import { ChangeClientSheet } from '../../components/design/ChangeClientSheet';
import { IconTile } from '../../components/IconTile';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import type { LocalDesign } from '../../store/designs/localDesign';

/** The client and the company that the PDF names. */
export function QuoteParties({ design }: { design: LocalDesign }) {
  const navigation = useAppNavigation();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const clientDescription = design.client?.name ?? 'Add their name to the PDF';
  return (
    <>
      <ListGroup>
        <ListRow
          aria-label={`Client, ${clientDescription}`}
          title="Client"
          subtitle={clientDescription}
          leading={<IconTile icon="account-outline" />}
          onPress={() => setIsPickerOpen(true)}
        />
        <ListRow
          aria-label="Company profile"
          title="Company profile"
          subtitle="Your logo, license and terms on the PDF"
          leading={<IconTile icon="storefront-outline" />}
          onPress={() => navigation.navigate('CompanyProfile')}
        />
      </ListGroup>
      <ChangeClientSheet isOpen={isPickerOpen} design={design} onClose={() => setIsPickerOpen(false)} />
    </>
  );
}
