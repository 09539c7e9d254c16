import { Button } from './button';
import { HStack } from './layout';

/** The likeliest answers, a tap each, above a picker that offers the rest. */
export function Shortcuts<Value>({
  options,
  onChoose,
}: {
  options: { label: string; value: Value }[];
  onChoose: (value: Value) => unknown;
}) {
  return (
    <HStack gap="sm" wrap>
      {options.map(({ label, value }) => (
        <Button
          key={label}
          label={label}
          variant="neutral"
          small
          grow
          onPress={() => onChoose(value)}
        />
      ))}
    </HStack>
  );
}
