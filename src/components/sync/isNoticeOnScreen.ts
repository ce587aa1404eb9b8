import type { Route } from '@react-navigation/native';
import { selectDraft } from '../../store/drafts/draftsSlice';
import type { RootState } from '../../store/rootReducer';
import type { SaveNotice } from '../../store/saveQueue/saveNoticeSlice';

const DESIGN_ROUTES_WITH_BANNER = ['Designer', 'PhotoPlacement', 'Quote'];

/** True for a failed save whose error the screen of `route` already shows in a `SaveErrorBanner`. */
export function isNoticeOnScreen(notice: SaveNotice, route: Route<string> | undefined, state: RootState): boolean {
  if (!route || notice.type !== 'saveFailed' || !selectDraft(state, notice.designId)?.saveError) {
    return false;
  }
  const { name, params = {} } = route;
  const isSameDesign = 'designId' in params && params.designId === notice.designId;
  return name === 'SaveQueue' || (DESIGN_ROUTES_WITH_BANNER.includes(name) && isSameDesign);
}
