import { describe, expect, test } from 'vitest';

import { findSelfInExport, leavesBillingOpen, unbilledSecOf } from '../../src/index.ts';
import { aReport, fixture, plan } from './files.ts';

test('a plan has the file’s hours, span and people', () => {
  expect(plan(fixture('toggl.csv'))).toMatchObject({
    totalSec: 8335,
    span: { from: '2026-03-04', to: '2026-07-20' },
    people: [
      { name: 'Mara Quinn', totalSec: 4706 },
      { name: 'Theo Brandt', totalSec: 3629 },
    ],
  });
});

describe('rates', () => {
  const projectsOf = (...rows) => plan(aReport(...rows)).projects;

  test('a rate that all billable entries share is the project’s and the client’s', () => {
    expect(plan(fixture('harvest.csv')).projects).toMatchObject([
      { rate: '1200', clientRate: '1200', currency: 'SEK' },
    ]);
  });

  test('amounts that only one rate explains give that rate', () => {
    expect(plan(fixture('toggl.csv')).projects[0]).toMatchObject({ rate: '80', currency: 'EUR' });
  });

  test('an amount that several rates explain gives none', () => {
    expect(projectsOf({ 'Duration (h)': '0:00:10', Amount: '0.22' })[0].rate).toBeNull();
  });

  test('a project with two rates gets none', () => {
    expect(projectsOf({ 'Billable Rate': '80' }, { 'Billable Rate': '90' })[0].rate).toBeNull();
  });

  test('projects with a rate each leave their client without one', () => {
    const rows = [
      { Client: 'Acme', Project: 'Shop', 'Billable Rate': '80' },
      { Client: 'Acme', Project: 'App', 'Billable Rate': '$90.00' },
    ];

    expect(projectsOf(...rows)).toMatchObject([
      { rate: '80', clientRate: null },
      { rate: '90', clientRate: null },
    ]);
  });

  test('1.200 is no rate in a file that shows no decimal mark', () => {
    expect(projectsOf({ 'Billable Rate': '1.200' })[0].rate).toBeNull();
  });

  test('1.200 is twelve hundred in a file with decimal commas', () => {
    expect(projectsOf({ 'Billable Rate': '1.200', 'Duration (h)': '1,5' })[0].rate).toBe('1200');
  });

  test('a client with two currencies gets no rates', () => {
    const rows = ['EUR', 'USD'].map((Currency) => ({
      Client: 'Acme',
      'Billable Rate': 80,
      Currency,
    }));

    expect(projectsOf(...rows)).toMatchObject([{ rate: null, currency: null }]);
  });
});

describe('what was billed', () => {
  test('a file with an Invoiced column needs no question', () => {
    expect(leavesBillingOpen(plan(fixture('harvest.csv')))).toBe(false);
  });

  test('a file whose Invoiced column is empty is asked about', () => {
    expect(leavesBillingOpen(plan(aReport({ Invoiced: '' })))).toBe(true);
  });

  test('the last day billed counts as billed', () => {
    expect(unbilledSecOf(plan(fixture('toggl.csv')).entries, '2026-03-04')).toBe(1105);
  });
});

describe('who the user is', () => {
  const { people } = plan(fixture('toggl.csv'));

  test('an email address settles it', () => {
    const self = findSelfInExport(people, { email: 'theo@example.com', displayName: 'Mara Quinn' });

    expect(self).toEqual({ identity: 'theo@example.com', isSettled: true });
  });

  test('a name is only proposed', () => {
    const self = findSelfInExport(people, { email: 'mq@example.org', displayName: 'mara quinn' });

    expect(self).toEqual({ identity: 'mara@example.com', isSettled: false });
  });
});
