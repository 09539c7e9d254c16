import type { HealthStore } from '@focus/client';
import type { HealthDataType } from '@focus/domain';
import Eye from 'lucide-react-native/icons/eye';
import PencilOff from 'lucide-react-native/icons/pencil-off';
import ShieldCheck from 'lucide-react-native/icons/shield-check';

import { useBusyAction } from '../../data/use-action';
import { useOpenPrivacyPage } from '../../data/use-open-privacy-page';
import { Button } from '../../ui/button';
import { RowGroup } from '../../ui/panel';
import { IconTile, Row } from '../../ui/row';
import { Sheet } from '../../ui/sheet';
import { HEALTH_DATA_NAMES } from './health-data-names';

/** Explains what will be read, and then lets the system ask. */
export function PermissionSheet({
  health,
  dataType,
  onAnswer,
  onClose,
}: {
  health: HealthStore;
  dataType: HealthDataType;
  onAnswer: (isGranted: boolean) => Promise<unknown>;
  onClose: () => void;
}) {
  const name = HEALTH_DATA_NAMES[dataType];
  const openPrivacyPage = useOpenPrivacyPage();

  const ask = useBusyAction(async () => {
    await health.requestPermission(dataType);
    await onAnswer(await health.hasPermission(dataType));
  });

  // It goes before the system's sheet comes, since iOS cannot close two at once.
  if (ask.isBusy) return null;

  return (
    <Sheet
      title={`This trigger reads your ${name}`}
      onClose={onClose}
      footer={
        <>
          <Button label="Continue" onPress={ask.run} />
          <Button label="Read the privacy page" variant="plain" small onPress={openPrivacyPage} />
        </>
      }
    >
      <RowGroup>
        <Row
          title={`Only your ${name}`}
          subtitle={`${health.name} asks you next. The app then checks when you open it, and in the background.`}
          leading={<IconTile glyph={Eye} />}
        />
        <Row
          title="Read-only"
          subtitle="The app never writes health data."
          leading={<IconTile glyph={PencilOff} />}
        />
        <Row
          title="It stays on this phone"
          subtitle="Only that the trigger fired, and when, is synced. Nothing is sold, used for ads or sent to AI providers."
          leading={<IconTile glyph={ShieldCheck} />}
        />
      </RowGroup>
    </Sheet>
  );
}
