import { useMe } from '../../hooks/useMe';
import { useUpdateMeMutation } from '../../store/api/meApi';
import { getErrorMessage } from '../../store/http/getErrorMessage';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { IconTile } from '../IconTile';
import { LegalLinks } from '../LegalLinks';
import { ListGroup } from '../ListGroup';
import { ListRow } from '../ListRow';
import { Sheet } from '../Sheet';
import { Row } from '../Stack';
import { Text } from '../Text';

export type AiConsentSheetProps = {
  isOpen: boolean;
  /** Called once the server has stored the consent. */
  onConsent: () => void;
  onClose: () => void;
};

export function AiConsentSheet({ isOpen, ...sheetProps }: AiConsentSheetProps) {
  return isOpen ? <VisibleConsentSheet {...sheetProps} /> : null;
}

function VisibleConsentSheet({ onConsent, onClose }: Omit<AiConsentSheetProps, 'isOpen'>) {
  const { aiProviderName } = useMe();
  const [updateMe, { isLoading, error }] = useUpdateMeMutation();

  async function saveConsent(): Promise<void> {
    const { data: me } = await updateMe({ hasAiConsent: true });
    if (me) {
      onConsent();
    }
  }

  // Once the consent is on its way, closing the sheet would no longer withhold it.
  function requestClose(): void {
    if (!isLoading) {
      onClose();
    }
  }

  const footer = (
    <>
      {error && <Banner tone="error" message={getErrorMessage(error)} />}
      <Row>
        <Button label="Not now" variant="secondary" isFlexible onPress={requestClose} />
        <Button label="Allow" isFlexible isBusy={isLoading} onPress={saveConsent} />
      </Row>
    </>
  );

  return (
    <Sheet isOpen title="Allow AI features?" footer={footer} onClose={requestClose}>
      <Text color="textSecondary">
        {`When you use Ask or a photo render, we send these to our AI provider, ${aiProviderName}:`}
      </Text>
      <ListGroup>
        <ListRow
          title="What you type or say"
          subtitle="And the recording, if your device can’t turn it into text"
          leading={<IconTile icon="microphone-outline" tone="primary" />}
        />
        <ListRow
          title="The kitchen design"
          subtitle="Without its name, client, address or markup"
          leading={<IconTile icon="cube-outline" tone="primary" />}
        />
        <ListRow
          title="Yard photos you choose"
          subtitle="With their location data removed"
          leading={<IconTile icon="image-outline" tone="primary" />}
        />
      </ListGroup>
      <Text variant="caption" color="textSecondary">
        You can turn this off in Account at any time. See our <LegalLinks />.
      </Text>
    </Sheet>
  );
}
