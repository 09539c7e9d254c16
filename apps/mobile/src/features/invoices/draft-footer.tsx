import type { DraftView } from '@focus/client';
import { problemWithIssuing, problemWithPrinting } from '@focus/domain';
import { router } from 'expo-router';
import Eye from 'lucide-react-native/icons/eye';
import Mail from 'lucide-react-native/icons/mail';
import Send from 'lucide-react-native/icons/send';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState } from 'react';

import { useIsOffline } from '../../data/app-context';
import { useFormat } from '../../data/use-format';
import { Button } from '../../ui/button';
import { Icon } from '../../ui/icon';
import { HStack } from '../../ui/layout';
import { Text } from '../../ui/text';
import { BusinessNameSheet } from '../billing/business-name-sheet';
import { EmailSheet } from './email-sheet';
import { useIssueDate } from './use-issue-date';
import type { IssueDraft } from './use-issue-draft';

export function DraftFooter({ view, issue }: { view: DraftView; issue: IssueDraft }) {
  const { draft, client, workspace, priced } = view;
  const format = useFormat();
  const issueDate = useIssueDate(view);
  const isOffline = useIsOffline();
  const [isSending, setIsSending] = useState(false);
  const [naming, setNaming] = useState<{ proceed: () => void }>();

  function findObstacle() {
    if (isOffline) return 'Previewing and sending need a connection. The draft is saved.';
    if (!workspace.isNumberConfirmed) return 'Confirm the next invoice number before sending.';
    return problemWithIssuing(draft, priced, issueDate);
  }
  const obstacle = findObstacle();
  const noteColor = obstacle ? 'warning' : 'textSecondary';

  /** The first invoice asks whom it is from. */
  const onceNamed = (proceed: () => void) =>
    workspace.businessName.trim() ? proceed() : setNaming({ proceed });

  return (
    <>
      <HStack gap="sm">
        <Icon glyph={obstacle ? TriangleAlert : Mail} color={noteColor} size={16} />
        <Text aria-live="polite" variant="meta" color={noteColor}>
          {obstacle ?? `Sends the PDF to ${client.billingEmail ?? 'an address that you give'}`}
        </Text>
      </HStack>
      <HStack gap="sm">
        <Button
          label="Preview"
          icon={Eye}
          variant="neutral"
          grow
          disabled={isOffline || problemWithPrinting(draft, priced) !== undefined}
          onPress={() => onceNamed(() => router.push(`/draft-pdf/${draft.id}`))}
        />
        <Button
          label="Send"
          icon={Send}
          grow
          busy={issue.isBusy}
          disabled={obstacle !== undefined}
          onPress={() => onceNamed(() => setIsSending(true))}
        />
      </HStack>

      {naming && (
        <BusinessNameSheet
          workspaceId={workspace.id}
          onSaved={naming.proceed}
          onClose={() => setNaming(undefined)}
        />
      )}
      {isSending && (
        <EmailSheet
          title="Send invoice"
          note={`This issues it for ${format.money(priced.total, priced.currency)} and marks its time as billed. It can then be voided, but not edited.`}
          recipient={client.billingEmail}
          // Issuing closes the screen, and iOS cannot close a sheet and its screen at once.
          isHidden={issue.isBusy}
          onSend={(email) => issue.run(view, email)}
          onShare={() => issue.run(view, null)}
          onClose={() => setIsSending(false)}
        />
      )}
    </>
  );
}
