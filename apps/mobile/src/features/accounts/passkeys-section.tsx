import { addPasskey, removePasskey } from '@focus/client';
import type { SavedPasskey } from '@focus/domain';
import KeyRound from 'lucide-react-native/icons/key-round';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';

import { useAdapters } from '../../data/app-context';
import { Button, IconButton } from '../../ui/button';
import { ConfirmSheet } from '../../ui/confirm-sheet';
import { RowGroup, Section } from '../../ui/panel';
import { IconTile, Row } from '../../ui/row';
import { useAccessAction } from './use-account-access';
import { useDayLabel } from './use-day-label';

export function PasskeysSection({ passkeys }: { passkeys: SavedPasskey[] }) {
  const { authenticator } = useAdapters().accounts;
  const add = useAccessAction(addPasskey);
  if (!authenticator && passkeys.length === 0) return null;

  return (
    <Section title="Passkeys">
      <RowGroup>
        {passkeys.map((passkey) => (
          <PasskeyRow key={passkey.id} passkey={passkey} />
        ))}
        {passkeys.length === 0 && (
          <Row
            title="No passkey yet"
            subtitle="Sign in with your face, fingerprint or screen lock, with no code to wait for."
            leading={<IconTile glyph={KeyRound} />}
          />
        )}
      </RowGroup>
      {authenticator && (
        <Button
          label="Add a passkey"
          variant="soft"
          icon={Plus}
          small
          busy={add.isBusy}
          onPress={() => add.run(authenticator)}
        />
      )}
    </Section>
  );
}

function PasskeyRow({ passkey: { id, name, createdAt, lastUsedAt } }: { passkey: SavedPasskey }) {
  const dayLabel = useDayLabel();
  const remove = useAccessAction(removePasskey);
  const [isAsking, setIsAsking] = useState(false);

  return (
    <>
      <Row
        title={name}
        subtitle={`Added ${dayLabel(createdAt)} · ${lastUsedAt ? `Used ${dayLabel(lastUsedAt)}` : 'Not used yet'}`}
        leading={<IconTile glyph={KeyRound} />}
        trailing={
          <IconButton
            label={`Remove the passkey from ${name}`}
            icon={Trash}
            color="textSecondary"
            onPress={() => setIsAsking(true)}
          />
        }
      />
      {isAsking && (
        <ConfirmSheet
          title="Remove this passkey?"
          message="It will no longer sign you in, so delete it from your password manager too. An emailed code always works."
          confirmLabel="Remove passkey"
          destructive
          busy={remove.isBusy}
          onConfirm={() => remove.run(id).then(() => setIsAsking(false))}
          onClose={() => setIsAsking(false)}
        />
      )}
    </>
  );
}
