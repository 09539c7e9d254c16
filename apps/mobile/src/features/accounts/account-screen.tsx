import { profile } from '@focus/client';
import { router } from 'expo-router';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useState } from 'react';

import { useDeviceState } from '../../data/app-context';
import { useOpenPrivacyPage } from '../../data/use-open-privacy-page';
import { useQuery } from '../../data/use-query';
import { Avatar } from '../../ui/avatar';
import { Banner } from '../../ui/banner';
import { Panel, RowGroup, Section } from '../../ui/panel';
import { LinkRow, Row } from '../../ui/row';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { DevicesSection } from './devices-section';
import { ExportButton } from './export-button';
import { PasskeysSection } from './passkeys-section';
import { ProfileFields } from './profile-fields';
import { SignOutSheet } from './sign-out-sheet';
import { useAccountAccess } from './use-account-access';

export function AccountScreen() {
  const user = useQuery(profile());
  const isReadOnly = useDeviceState((state) => state.account?.isExpired);
  const openPrivacyPage = useOpenPrivacyPage();
  const [isSigningOut, setIsSigningOut] = useState(false);
  if (!user) return null;

  return (
    <Screen title="Account">
      <Panel>
        <Row
          title={user.displayName}
          subtitle={user.email}
          leading={<Avatar person={{ userId: user.id, displayName: user.displayName }} size={48} />}
        />
      </Panel>

      {isReadOnly ? (
        <Banner
          tone="danger"
          message="This device was signed out, so nothing can be changed on it."
          action={{ label: 'Sign in', onPress: () => router.push('/sign-in') }}
        />
      ) : (
        <>
          <ProfileFields user={user} />
          <AccessSections />
          <Section title="Your data">
            <Text variant="callout" color="textSecondary">
              Your boards, time, clients and invoices, with every issued PDF, in one ZIP file.
            </Text>
            <ExportButton />
          </Section>
        </>
      )}

      <RowGroup>
        <LinkRow title="Privacy" onPress={openPrivacyPage} />
        <LinkRow title="Sign out" onPress={() => setIsSigningOut(true)} />
        {!isReadOnly && (
          <LinkRow
            title="Delete account"
            color="danger"
            onPress={() => router.push('/delete-account')}
          />
        )}
      </RowGroup>
      {isSigningOut && <SignOutSheet onClose={() => setIsSigningOut(false)} />}
    </Screen>
  );
}

function AccessSections() {
  const { answer, isUnavailable, askAgain } = useAccountAccess();

  if (isUnavailable) {
    return (
      <Banner
        icon={CloudOff}
        message="Passkeys and devices need a connection to the server."
        action={{ label: 'Retry', onPress: askAgain }}
      />
    );
  }
  if (!answer) return <Text color="textMuted">Loading passkeys and devices…</Text>;

  return (
    <>
      <PasskeysSection passkeys={answer.passkeys} />
      <DevicesSection devices={answer.devices} />
    </>
  );
}
