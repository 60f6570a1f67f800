import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import type { ReferralSlip } from '@/lib/referrals/slip';

import { UrgencyChip } from './ReferralChips';

export function SlipCard({ slip }: { slip: ReferralSlip }): ReactElement {
  return (
    <Card className="gap-3">
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <UrgencyChip urgency={slip.urgency} />
        <Text variant="secondary">{slip.date}</Text>
      </View>
      <View>
        <Text variant="header" role="heading">
          {slip.patientName}
        </Text>
        {slip.patientDetails.map((line) => (
          <Text key={line} color="text-muted">
            {line}
          </Text>
        ))}
      </View>
      {slip.redFlags.length > 0 && <Banner tone="danger" title={slip.redFlags.join('\n')} />}
      {slip.entries.map(({ label, value }) => (
        <View key={label}>
          <Text variant="secondary">{label}</Text>
          <Text variant="strong">{value}</Text>
        </View>
      ))}
      {slip.screening && (
        <View className="gap-1.5 border-t border-border pt-3">
          <Text variant="label" role="heading">
            {slip.screening.title}
          </Text>
          {slip.screening.entries.map(({ label, value }) => (
            <View key={label} className="flex-row justify-between gap-3">
              <Text variant="secondary" className="flex-1">
                {label}
              </Text>
              <Text variant="label" className="max-w-[50%] text-right">
                {value}
              </Text>
            </View>
          ))}
        </View>
      )}
    </Card>
  );
}
