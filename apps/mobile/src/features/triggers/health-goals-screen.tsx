import { editHealthGoals, healthGoals } from '@focus/client';
import { problemWith, THRESHOLDS, type HealthGoals } from '@focus/domain';

import { useAction } from '../../data/use-action';
import { useQuery } from '../../data/use-query';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { TextField } from '../../ui/text-field';
import { useSavedText } from '../../ui/use-saved-text';
import { useThresholdInput } from './use-threshold-input';

const GOAL_NAMES = ['sleepHours', 'steps', 'distanceKm', 'activeKcal', 'sitMin'] as const;

export function HealthGoalsScreen() {
  const goals = useQuery(healthGoals());

  return (
    <Screen title="Health goals">
      <Text variant="callout" color="textSecondary">
        A new trigger starts from these daily goals. The triggers that you have keep their own.
      </Text>
      {goals && GOAL_NAMES.map((name) => <GoalField key={name} name={name} value={goals[name]} />)}
    </Screen>
  );
}

function GoalField({ name, value }: { name: keyof HealthGoals; value: number }) {
  const input = useThresholdInput(name);
  const edit = useAction(editHealthGoals);

  const text = useSavedText({
    stored: input.toText(value),
    problemWith: (typed) => problemWith(THRESHOLDS[name], input.toNumber(typed)),
    save: (typed) => edit({ [name]: input.toNumber(typed) }),
  });

  return <TextField {...input.props} {...text} />;
}
