import LayoutGrid from 'lucide-react-native/icons/layout-grid';

import { useAdapters } from '../../data/app-context';
import { MoreLink } from '../more/more-link';

export const useHasWidget = () => useAdapters().widget.homeScreen !== null;

export function WidgetLink() {
  return <MoreLink title="Calendar widget" icon={LayoutGrid} href="/more/widget" />;
}
