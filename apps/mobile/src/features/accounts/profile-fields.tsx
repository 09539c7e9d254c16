import { editProfile } from '@focus/client';
import { Name, problemWith, type User } from '@focus/domain';

import { useAction } from '../../data/use-action';
import { TextField } from '../../ui/text-field';
import { TimeZoneField } from '../../ui/time-zone-field';
import { useSavedText } from '../../ui/use-saved-text';

export function ProfileFields({ user }: { user: User }) {
  const edit = useAction(editProfile);
  const name = useSavedText({
    stored: user.displayName,
    problemWith: (text) => problemWith(Name, text),
    save: (text) => edit({ displayName: text.trim() }),
  });

  return (
    <>
      <TextField
        {...name}
        label="Name"
        autoComplete="name"
        autoCapitalize="words"
        returnKeyType="done"
      />
      <TimeZoneField
        label="Time zone"
        hint="Your timesheet’s days and your due dates follow it."
        value={user.timeZone}
        onChange={(timeZone) => edit({ timeZone })}
      />
    </>
  );
}
