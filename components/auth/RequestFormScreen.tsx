import type { ReactElement, ReactNode } from 'react';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { StackScreen } from '@/components/ui/StackScreen';

interface RequestFormScreenProps {
  title: string;
  subtitle?: string;
  submitLabel: string;
  formState: { isSubmitting: boolean; errors: { root?: { message?: string } } };
  onSubmit: () => void;
  onBack?: () => void;
  children: ReactNode;
}

/** A form that is sent to the server. The server's refusal stands above the button, where the user is looking. */
export function RequestFormScreen({
  submitLabel,
  formState,
  onSubmit,
  children,
  ...screenProps
}: RequestFormScreenProps): ReactElement {
  const errorMessage = formState.errors.root?.message;
  return (
    <StackScreen
      {...screenProps}
      footer={
        <>
          {errorMessage ? <Banner tone="danger" title={errorMessage} /> : null}
          <Button label={submitLabel} isBusy={formState.isSubmitting} onPress={onSubmit} />
        </>
      }
    >
      <OfflineBanner />
      {children}
    </StackScreen>
  );
}
