import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from './Button';
import { Card } from './Card';
import type { IconName } from './Icon';
import { EmptyIllustration } from './Illustration';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  action?: { label: string; icon?: IconName; onPress: () => void };
}

export function EmptyState({ icon, title, message, action }: EmptyStateProps): ReactElement {
  return (
    <Card>
      <View className="items-center gap-2 px-1 py-3">
        <EmptyIllustration icon={icon} />
        <Text variant="section" role="heading" className="mt-2 max-w-full text-center">
          {title}
        </Text>
        {message ? (
          <Text color="text-muted" className="max-w-full text-center">
            {message}
          </Text>
        ) : null}
        {action && <Button {...action} className="mt-2 self-stretch" />}
      </View>
    </Card>
  );
}
