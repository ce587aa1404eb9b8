import { Icon } from '../../web/Icon';
import { useOfficePage } from '../pageContext';

export function OrderThumbnail({ mediaId }: { mediaId: string | null }) {
  const { getImageUrl } = useOfficePage();
  return <span className="thumbnail">{mediaId ? <img src={getImageUrl(mediaId)} alt="" /> : <Icon name="box" />}</span>;
}
