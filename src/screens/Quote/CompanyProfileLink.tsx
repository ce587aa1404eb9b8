import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { useAppNavigation } from '../../navigation/useAppNavigation';

export function CompanyProfileLink() {
  const navigation = useAppNavigation();
  return (
    <Card>
      <ListRow
        aria-label="Company profile"
        title="Company profile"
        subtitle="Your logo, license and terms on the PDF"
        leading={<IconTile icon="domain" />}
        onPress={() => navigation.navigate('CompanyProfile')}
      />
    </Card>
  );
}
