import { editBusinessProfile } from '@focus/client';
import { problemWith, TypedOptionalEmail, Workspace } from '@focus/domain';

import { useAction } from '../../data/use-action';
import { EMAIL_INPUT, TextField } from '../../ui/text-field';
import { useSavedText } from '../../ui/use-saved-text';
import { PROFILE_INPUTS } from './profile-inputs';

export function ProfileTextField(props: {
  workspace: Workspace;
  name: keyof typeof PROFILE_INPUTS;
}) {
  const { workspace } = props;
  const { name, ...input } = PROFILE_INPUTS[props.name];

  const edit = useAction(editBusinessProfile);
  const text = useSavedText({
    stored: workspace[name],
    problemWith: (typed) => problemWith(Workspace.get(name), typed),
    save: (typed) => edit(workspace.id, { [name]: typed.trim() }),
  });

  return <TextField {...input} {...text} />;
}

export function ProfileEmailField({ workspace }: { workspace: Workspace }) {
  const edit = useAction(editBusinessProfile);
  const text = useSavedText({
    stored: workspace.email ?? '',
    problemWith: (typed) => problemWith(TypedOptionalEmail, typed),
    save: (typed) => edit(workspace.id, { email: TypedOptionalEmail.assert(typed) }),
  });

  return (
    <TextField
      label="Business email"
      hint="Replies to your invoices go here."
      {...EMAIL_INPUT}
      {...text}
    />
  );
}
