import Flag from 'lucide-react-native/icons/flag';

import { Icon } from '../../ui/icon';

/** A card's priority is its index here. */
export const PRIORITIES = [
  { value: 0, label: 'None', color: 'textMuted', isRaised: false },
  { value: 1, label: 'Low', color: 'textMuted', isRaised: false },
  { value: 2, label: 'Medium', color: 'textSecondary', isRaised: false },
  { value: 3, label: 'High', color: 'warning', isRaised: true },
  { value: 4, label: 'Urgent', color: 'danger', isRaised: true },
] as const;

export const priorityOf = (value: number) => PRIORITIES[value] ?? PRIORITIES[0];

export function PriorityFlag({ priority, size = 16 }: { priority: number; size?: number }) {
  const { color, isRaised } = priorityOf(priority);
  return <Icon glyph={Flag} color={color} filled={isRaised} size={size} />;
}
