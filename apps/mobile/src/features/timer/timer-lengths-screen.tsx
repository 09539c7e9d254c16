import { editTimerSettings, timerSettings } from '@focus/client';
import { problemWith, TimerSettings } from '@focus/domain';

import { useAction } from '../../data/use-action';
import { useQuery } from '../../data/use-query';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { TextField } from '../../ui/text-field';
import { useSavedText } from '../../ui/use-saved-text';

export function TimerLengthsScreen() {
  const settings = useQuery(timerSettings());

  return (
    <Screen title="Timer lengths">
      <Text variant="callout" color="textSecondary">
        Changes save as you type, and apply on all your devices from the next focus on.
      </Text>
      {settings && (
        <>
          <LengthField settings={settings} name="focusMin" label="Focus, in minutes" />
          <LengthField settings={settings} name="shortBreakMin" label="Short break, in minutes" />
          <LengthField settings={settings} name="longBreakMin" label="Long break, in minutes" />
          <LengthField
            settings={settings}
            name="longBreakEvery"
            label="Cycles before a long break"
          />
        </>
      )}
    </Screen>
  );
}

function LengthField({
  settings,
  name,
  label,
}: {
  settings: TimerSettings;
  name: Exclude<keyof TimerSettings, 'id'>;
  label: string;
}) {
  const edit = useAction(editTimerSettings);
  const text = useSavedText({
    stored: String(settings[name]),
    problemWith: (typed) => problemWith(TimerSettings, { ...settings, [name]: Number(typed) }),
    save: (typed) => edit({ [name]: Number(typed) }),
  });

  return (
    <TextField {...text} label={label} inputMode="numeric" returnKeyType="done" selectTextOnFocus />
  );
}
