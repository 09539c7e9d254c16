import type { ErrorBoundaryProps } from 'expo-router';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect } from 'react';

import { useDevice } from '../data/app-context';
import { EmptyState } from '../ui/empty-state';
import { FullPage } from '../ui/full-page';

export function ErrorBoundary({ error, retry }: ErrorBoundaryProps) {
  const { reportError } = useDevice().adapters;
  useEffect(() => reportError(error), [reportError, error]);

  return (
    <FullPage>
      <EmptyState
        icon={TriangleAlert}
        title="Something went wrong"
        message="Your saved work is safe, and a running timer is still counting."
        action={{ label: 'Try again', onPress: retry }}
      />
    </FullPage>
  );
}
