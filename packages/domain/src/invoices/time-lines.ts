import Big from 'big.js';

import type { Decimal } from '../billing/money.ts';
import { billableHours } from '../billing/pricing.ts';
import { hourlyRateOf } from '../billing/rates.ts';
import type { Client } from '../billing/records.ts';
import type { Session } from '../time/records.ts';

/** An unbilled session, with what its project and its person add to it. */
export interface Work extends Pick<
  Session,
  'id' | 'userId' | 'projectId' | 'cardId' | 'task' | 'start' | 'durationSec'
> {
  projectName: string;
  projectRate: Decimal | null;
  personRate: Decimal | null;
}

type ClientTerms = Pick<Client, 'defaultRate' | 'incrementMin'>;

export interface TimeLine {
  taskKey: string;
  task: string;
  projectName: string;
  /** In hours. */
  quantity: Decimal;
  rate: Decimal;
}

/** A card stays one task when it is renamed. Time with no card goes by its title. */
export function taskKeyOf({ projectId, cardId, task }: Work): string {
  return `${projectId}:${cardId ?? task}`;
}

export function billedSecOf(durationSec: number, incrementMin: number): number {
  const stepSec = incrementMin * 60 || 1;
  return Math.ceil(durationSec / stepSec) * stepSec;
}

export function rateOfWork({ personRate, projectRate }: Work, client: ClientTerms): Decimal {
  const rate = hourlyRateOf({ personRate, projectRate, clientRate: client.defaultRate });
  // Without its trailing zeros, so that 90 and 90.00 make one line.
  return rate.includes('.') ? rate.replace(/\.?0+$/, '') : rate;
}

/** One line for each task and rate, in the order that the work began, under its latest title. */
export function timeLinesOf(workInTimeOrder: Work[], client: ClientTerms): TimeLine[] {
  const tasks = new Map<string, { latest: Work; secByRate: Map<Decimal, number> }>();

  for (const work of workInTimeOrder) {
    const taskKey = taskKeyOf(work);
    const rate = rateOfWork(work, client);
    const billedSec = billedSecOf(work.durationSec, client.incrementMin);

    const secByRate = tasks.get(taskKey)?.secByRate ?? new Map<Decimal, number>();
    secByRate.set(rate, (secByRate.get(rate) ?? 0) + billedSec);
    tasks.set(taskKey, { latest: work, secByRate });
  }

  return [...tasks].flatMap(([taskKey, { latest, secByRate }]) =>
    [...secByRate].map(([rate, billedSec]) => ({
      taskKey,
      task: latest.task,
      projectName: latest.projectName,
      quantity: billableHours(billedSec),
      rate,
    })),
  );
}

export function sumHours(hours: Decimal[]): Decimal {
  return hours.reduce((sum, quantity) => sum.plus(quantity), Big(0)).toFixed(2);
}
