import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Target from 'lucide-react-native/icons/target';
import Zap from 'lucide-react-native/icons/zap';

import { useOpenPrivacyPage } from '../../data/use-open-privacy-page';
import { Icon } from '../../ui/icon';
import { RowGroup, Section } from '../../ui/panel';
import { LinkRow } from '../../ui/row';
import { useHealthStore } from '../triggers/use-health-store';
import { useHasWidget } from '../widget/use-has-widget';
import { MoreLink } from './more-link';

export function RoutineLinks() {
  const health = useHealthStore();
  const hasWidget = useHasWidget();
  const openPrivacyPage = useOpenPrivacyPage();

  return (
    <Section title="Routine">
      <RowGroup>
        <MoreLink title="Triggers" icon={Zap} href="/more/triggers" />
        {health && <MoreLink title="Health goals" icon={Target} href="/more/health-goals" />}
        {hasWidget && <MoreLink title="Calendar widget" icon={LayoutGrid} href="/more/widget" />}
        <LinkRow
          title="Privacy"
          leading={<Icon glyph={ShieldCheck} color="textSecondary" />}
          onPress={openPrivacyPage}
        />
      </RowGroup>
    </Section>
  );
}
