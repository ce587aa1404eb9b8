import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { getTemplateImage } from '../../constants/images';

export function NoTeammatesCard() {
  return (
    <Card>
      <EmptyState
        isInline
        image={getTemplateImage('social-island')}
        title="Bring your crew"
        message="Teammates share your clients, designs, orders and subscription."
      />
    </Card>
  );
}
