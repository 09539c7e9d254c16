import { changeCount, profile } from '@focus/client';
import { router } from 'expo-router';
import Building from 'lucide-react-native/icons/building';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import Download from 'lucide-react-native/icons/download';
import Folder from 'lucide-react-native/icons/folder';
import Timer from 'lucide-react-native/icons/timer';
import Users from 'lucide-react-native/icons/users';

import { useQuery } from '../../data/use-query';
import { Avatar } from '../../ui/avatar';
import { RowGroup, Section } from '../../ui/panel';
import { LinkRow } from '../../ui/row';
import { Screen } from '../../ui/screen';
import { MoreLink } from './more-link';
import { RoutineLinks } from './routine-links';

export function MoreScreen() {
  const user = useQuery(profile());
  const refusedCount = useQuery(changeCount('refused')) ?? 0;

  return (
    <Screen title="More" largeTitle>
      <RowGroup>
        {user && (
          <LinkRow
            title={user.displayName}
            subtitle={`Account · ${user.email}`}
            leading={
              <Avatar person={{ userId: user.id, displayName: user.displayName }} size={40} />
            }
            onPress={() => router.push('/more/account')}
          />
        )}
        {refusedCount > 0 && (
          <MoreLink
            title="Couldn't sync"
            icon={CloudAlert}
            href="/more/refused"
            trailing={String(refusedCount)}
          />
        )}
      </RowGroup>

      <Section title="Billing">
        <RowGroup>
          <MoreLink title="Clients and rates" icon={Users} href="/more/clients" />
          <MoreLink title="Projects" icon={Folder} href="/more/projects" />
          <MoreLink title="Business profile" icon={Building} href="/more/business" />
        </RowGroup>
      </Section>

      <RoutineLinks />

      <Section title="Settings">
        <RowGroup>
          <MoreLink title="Timer lengths" icon={Timer} href="/timer-lengths" />
          <MoreLink title="Import" icon={Download} href="/more/import" />
        </RowGroup>
      </Section>
    </Screen>
  );
}
