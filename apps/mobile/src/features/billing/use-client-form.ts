import { clientList } from '@focus/client';
import {
  CLIENT_DEFAULTS,
  clientForm,
  type ClientDetails,
  type ClientFormValues,
} from '@focus/domain';
import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { useAdapters } from '../../data/app-context';
import { useFormat } from '../../data/use-format';
import { useQuery } from '../../data/use-query';

export type ClientForm = ReturnType<typeof useClientForm>;

/** The form for this client, or for a new one in the device's currency. */
export function useClientForm(client?: ClientDetails) {
  const { locale } = useAdapters();
  const format = useFormat();
  const [schema] = useState(() => clientForm(locale.decimalMark));

  // A browser does not tell its currency.
  const otherClient = useQuery(clientList())?.[0];
  const currency = locale.currency ?? otherClient?.currency ?? CLIENT_DEFAULTS.currency;
  const details = client ?? { ...CLIENT_DEFAULTS, name: '', currency };

  return useForm<ClientFormValues, unknown, ClientDetails>({
    resolver: standardSchemaResolver(schema),
    defaultValues: {
      ...details,
      billingEmail: details.billingEmail ?? '',
      defaultRate: client ? format.decimal(client.defaultRate) : '',
      taxPct: format.decimal(details.taxPct),
      paymentTermsDays: String(details.paymentTermsDays),
    },
  });
}
