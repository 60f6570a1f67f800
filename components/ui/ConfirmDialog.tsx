import { createContext, use, useCallback, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { Button } from './Button';
import { IconCircle } from './Icon';
import { Overlay } from './Overlay';
import { Text } from './Text';

interface ConfirmOptions {
  title: string;
  /** Names the consequence. */
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

type Confirm = (options: ConfirmOptions) => Promise<boolean>;

const ConfirmContext = createContext<Confirm | null>(null);

/** Returns a function that asks the user and resolves to true if they confirm. */
export function useConfirm(): Confirm {
  const confirm = use(ConfirmContext);
  if (!confirm) throw new Error('useConfirm requires a ConfirmProvider ancestor');
  return confirm;
}

export function ConfirmProvider({ children }: { children: ReactNode }): ReactElement {
  const [request, setRequest] = useState<{
    options: ConfirmOptions;
    resolve: (isConfirmed: boolean) => void;
  }>();
  const confirm = useCallback<Confirm>(
    (options) => new Promise((resolve) => setRequest({ options, resolve })),
    [],
  );

  function answerRequest(isConfirmed: boolean): void {
    request?.resolve(isConfirmed);
    setRequest(undefined);
  }

  return (
    <ConfirmContext value={confirm}>
      {children}
      {request && <ConfirmDialog {...request.options} onAnswer={answerRequest} />}
    </ConfirmContext>
  );
}

function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
  onAnswer,
}: ConfirmOptions & { onAnswer: (isConfirmed: boolean) => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Overlay label={title} onRequestClose={() => onAnswer(false)}>
      <ScrollView className="bg-black/50" contentContainerClassName="grow justify-center px-5 py-16">
        <View className="gap-3 rounded-sheet bg-background p-5">
          <IconCircle
            name={isDestructive ? 'alert-triangle' : 'help-circle'}
            tone={isDestructive ? 'danger' : 'primary'}
          />
          <Text variant="measurement" role="heading">
            {title}
          </Text>
          <Text color="text-muted" className="mb-1">
            {message}
          </Text>
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'danger' : 'primary'}
            onPress={() => onAnswer(true)}
          />
          <Button
            label={cancelLabel ?? t('common.cancel')}
            variant="secondary"
            onPress={() => onAnswer(false)}
          />
        </View>
      </ScrollView>
    </Overlay>
  );
}
