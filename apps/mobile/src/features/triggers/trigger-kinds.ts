import type { TriggerType } from '@focus/domain';
import Activity from 'lucide-react-native/icons/activity';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Armchair from 'lucide-react-native/icons/armchair';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Flame from 'lucide-react-native/icons/flame';
import Flower from 'lucide-react-native/icons/flower-2';
import Footprints from 'lucide-react-native/icons/footprints';
import Heart from 'lucide-react-native/icons/heart';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Moon from 'lucide-react-native/icons/moon';
import Route from 'lucide-react-native/icons/route';
import Sunrise from 'lucide-react-native/icons/sunrise';

import type { Glyph } from '../../ui/icon';

interface TriggerKind {
  name: string;
  icon: Glyph;
  /** When it prompts, in a sentence. */
  rule: string;
}

/** In the order in which they are offered. */
export const TRIGGER_KINDS: Record<TriggerType, TriggerKind> = {
  timeOfDay: {
    name: 'Time of day',
    icon: AlarmClock,
    rule: 'At a set time, on the days you choose.',
  },
  wake: { name: 'Waking up', icon: Sunrise, rule: 'Within 3 hours of the end of your sleep.' },
  sleepGoal: { name: 'Sleep goal', icon: Moon, rule: "When last night's sleep reaches your goal." },
  stepsGoal: { name: 'Step goal', icon: Footprints, rule: "When today's steps reach your goal." },
  distanceGoal: {
    name: 'Distance goal',
    icon: Route,
    rule: "When today's distance reaches your goal.",
  },
  caloriesGoal: {
    name: 'Calorie goal',
    icon: Flame,
    rule: "When today's active calories reach your goal.",
  },
  sedentary: {
    name: 'Sitting too long',
    icon: Armchair,
    rule: 'When you take under 100 steps for a while, in the daytime.',
  },
  workoutEnd: {
    name: 'Workout ends',
    icon: Dumbbell,
    rule: 'Within 3 hours of the end of a workout.',
  },
  hrAbove: {
    name: 'Heart rate above',
    icon: Activity,
    rule: 'When your heart rate stays above a level.',
  },
  hrBelow: {
    name: 'Heart rate below',
    icon: HeartPulse,
    rule: 'When your heart rate stays below a level.',
  },
  restingHrHigh: {
    name: 'High resting heart rate',
    icon: Heart,
    rule: "When today's is more than 5 beats above your usual.",
  },
  mindful: { name: 'Mindful minutes', icon: Flower, rule: 'When you have logged enough today.' },
};

export function isTriggerType(name: string | undefined): name is TriggerType {
  return name !== undefined && Object.hasOwn(TRIGGER_KINDS, name);
}

export const TRIGGER_TYPES = Object.keys(TRIGGER_KINDS).filter(isTriggerType);
