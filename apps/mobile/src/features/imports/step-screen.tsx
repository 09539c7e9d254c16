import type { ReactNode } from 'react';

import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { Screen } from '../../ui/screen';

export interface StepFrame {
  /** Why the file could not be read with the last answer. */
  failure: string | undefined;
  onCancel: () => void;
}

/** A screen between picking a file and importing it. */
export function StepScreen({
  title,
  frame: { failure, onCancel },
  footer,
  children,
}: {
  title: string;
  frame: StepFrame;
  footer?: ReactNode;
  children: ReactNode;
}) {
  return (
    <Screen
      title={title}
      headerActions={<Button label="Cancel" variant="plain" small onPress={onCancel} />}
      footer={
        <>
          {failure !== undefined && <Banner tone="danger" message={failure} />}
          {footer}
        </>
      }
    >
      {children}
    </Screen>
  );
}
