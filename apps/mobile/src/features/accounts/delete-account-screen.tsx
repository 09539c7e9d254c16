import { deleteAccount, fetchLostBoards } from '@focus/client';
import { counted, type LostBoard, normalizeEmail } from '@focus/domain';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useState } from 'react';

import { useDeviceState } from '../../data/app-context';
import { useBusyAction } from '../../data/use-action';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { VStack } from '../../ui/layout';
import { RowGroup, Section } from '../../ui/panel';
import { Row } from '../../ui/row';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { EMAIL_INPUT, TextField } from '../../ui/text-field';
import { showToast } from '../../ui/toasts';
import { ExportButton } from './export-button';
import { useServerAnswer } from './use-server-answer';

export function DeleteAccountScreen() {
  const ownEmail = useDeviceState((state) => state.account?.email);
  const lostBoards = useServerAnswer('lostBoards', fetchLostBoards);
  const deletion = useBusyAction(deleteAccount);
  const [email, setEmail] = useState('');

  async function confirm() {
    const lostBoardIds = lostBoards.answer?.map((board) => board.id) ?? [];
    if (await deletion.run({ email, lostBoardIds })) showToast('Your account was deleted');
    else lostBoards.askAgain();
  }

  return (
    <Screen
      title="Delete account"
      footer={
        <Button
          label="Delete my account"
          variant="danger"
          disabled={!lostBoards.answer || normalizeEmail(email) !== ownEmail}
          busy={deletion.isBusy}
          onPress={confirm}
        />
      }
    >
      <VStack gap="sm">
        <Text role="heading" aria-level={2} variant="title">
          This cannot be undone
        </Text>
        <Text color="textSecondary">
          It erases your account and every business that only you own, with its boards, time,
          clients and invoices. Time that you recorded in other businesses stays there, under
          “Former member”.
        </Text>
      </VStack>

      {lostBoards.isUnavailable && (
        <Banner
          icon={CloudOff}
          message="Deleting your account needs a connection to the server."
          action={{ label: 'Retry', onPress: lostBoards.askAgain }}
        />
      )}
      {lostBoards.answer && <LostBoards boards={lostBoards.answer} />}

      <Section title="Keep a copy first">
        <Text variant="callout" color="textSecondary">
          Tax law may require you to keep the invoices that you issued.
        </Text>
        <ExportButton />
      </Section>

      <TextField
        {...EMAIL_INPUT}
        label="Type your email address to confirm"
        hint={ownEmail}
        autoComplete="off"
        value={email}
        onChangeText={setEmail}
      />
    </Screen>
  );
}

function LostBoards({ boards }: { boards: LostBoard[] }) {
  if (boards.length === 0) return null;

  return (
    <Section title="Boards that other people will lose" color="danger">
      <RowGroup>
        {boards.map(({ id, name, otherMemberCount }) => (
          <Row key={id} title={name} subtitle={counted(otherMemberCount, 'other member')} />
        ))}
      </RowGroup>
      <Text variant="meta" color="textMuted">
        To keep them, first add another owner in Business profile.
      </Text>
    </Section>
  );
}
