import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Target from 'lucide-react-native/icons/target';
import Zap from 'lucide-react-native/icons/zap';

import { Icon } from '../../ui/icon';
import { RowGroup, Section } from '../../ui/panel';
import { LinkRow } from '../../ui/row';
import { MoreLink } from '../more/more-link';
import { useHasWidget, WidgetLink } from '../widget/widget-link';
import { useHealthStore } from './use-health-store';
import { useOpenPrivacyPage } from './use-open-privacy-page';

export function RoutineLinks() {
  const health = useHealthStore();
  const hasWidget = useHasWidget();
  const openPrivacyPage = useOpenPrivacyPage();

  return (
    <Section title="Routine">
      <RowGroup>
        <MoreLink title="Triggers" icon={Zap} href="/more/triggers" />
        {health && <MoreLink title="Health goals" icon={Target} href="/more/health-goals" />}
        {hasWidget && <WidgetLink />}
        <LinkRow
          title="Privacy"
          leading={<Icon glyph={ShieldCheck} color="textSecondary" />}
          onPress={openPrivacyPage}
        />
      </RowGroup>
    </Section>
  );
}
