import { useNavigation } from '@react-navigation/native';
import { clsx } from 'clsx';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/Card';
import { ErrorBanner } from '@/components/ui/ErrorBanner';
import { Icon, IconCircle, type IconName } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { TONE_FOREGROUNDS, type Tone } from '@/components/ui/tones';
import { useFormat } from '@/hooks/format';
import { useSuggestionActions, useSuggestions } from '@/hooks/suggestions';
import { useSyncStatus } from '@/hooks/sync';
import { joinDetails } from '@/lib/i18n/format';
import { getSuggestionKey } from '@/lib/suggestions/dismissals';
import type { Suggestion, SuggestionReason } from '@/lib/suggestions/types';

const PAGE_SIZE = 5;

const REASON_APPEARANCES: Record<SuggestionReason, { icon: IconName; tone: Tone }> = {
  unreferredRedFlag: { icon: 'alert-triangle', tone: 'danger' },
  lowMuac: { icon: 'activity', tone: 'warning' },
  weightLoss: { icon: 'trending-down', tone: 'warning' },
  pregnancy: { icon: 'heart', tone: 'info' },
  household: { icon: 'home', tone: 'primary' },
};

/** Shows nothing during the first sync, when a missing record would cause a false suggestion. */
export function Suggestions(): ReactNode {
  const { isLoaded, firstSync } = useSyncStatus();
  return isLoaded && firstSync === null ? <SuggestionList /> : null;
}

function SuggestionList(): ReactNode {
  const { t } = useTranslation();
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const { data: suggestions = [], error } = useSuggestions(visibleCount + 1);
  if (suggestions.length === 0) return <ErrorBanner error={error} />;
  return (
    <Section title={t('today.suggestions.title')}>
      <ListCard>
        {suggestions.slice(0, visibleCount).map((suggestion) => (
          <SuggestionRow key={getSuggestionKey(suggestion)} suggestion={suggestion} />
        ))}
      </ListCard>
      {suggestions.length > visibleCount && (
        <Button
          label={t('today.suggestions.showMore')}
          variant="text"
          icon="chevron-down"
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </Section>
  );
}

function SuggestionRow({ suggestion }: { suggestion: Suggestion }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate } = useFormat();
  const { addVisit, dismissSuggestion } = useSuggestionActions(suggestion);
  const { reason, patientId, patientName, area, screenedAt } = suggestion;
  const { icon, tone } = REASON_APPEARANCES[reason];
  return (
    <View>
      <ListRow
        title={patientName}
        leading={<IconCircle name={icon} tone={tone} />}
        onPress={() => navigation.navigate('PatientDetail', { patientId })}
      >
        <Text variant="label" color={TONE_FOREGROUNDS[tone]}>
          {t(`today.suggestions.reasons.${reason}`)}
        </Text>
        <Text variant="secondary">{joinDetails(area, screenedAt && formatDate(screenedAt))}</Text>
      </ListRow>
      <View className="-mt-1.5 flex-row flex-wrap gap-x-2 pb-1.5 pl-16 pr-3.5">
        <RowButton
          icon="plus"
          label={t('today.addTask')}
          subject={patientName}
          isPrimary
          onPress={addVisit}
        />
        <RowButton
          icon="x"
          label={t('today.suggestions.dismiss')}
          subject={patientName}
          onPress={dismissSuggestion}
        />
      </View>
    </View>
  );
}

interface RowButtonProps {
  icon: IconName;
  label: string;
  /** Tells a screen reader's user which row the button belongs to. */
  subject: string;
  isPrimary?: boolean;
  onPress: () => void;
}

function RowButton({ icon, label, subject, isPrimary, onPress }: RowButtonProps): ReactElement {
  const color = isPrimary ? 'primary-text' : 'text-muted';
  return (
    <Pressable
      role="button"
      aria-label={joinDetails(label, subject)}
      onPress={() => onPress()}
      className="min-h-12 max-w-full justify-center active:opacity-60"
    >
      <View
        className={clsx(
          'flex-row items-center gap-1 rounded-full px-3 py-2',
          isPrimary && 'bg-primary-subtle',
        )}
      >
        <Icon name={icon} size={16} color={color} />
        <Text variant="label" color={color} className="shrink">
          {label}
        </Text>
      </View>
    </Pressable>
  );
}
