import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { DateRangeFields } from '@/components/ui/DateRangeFields';
import { FilterChip } from '@/components/ui/FilterChips';
import type { Option } from '@/components/ui/option';
import { OptionPicker } from '@/components/ui/OptionPicker';
import { isFiltered, type ActivityFilter } from '@/hooks/activity';
import { useMembers } from '@/hooks/members';
import { useToday } from '@/hooks/today';
import { ACTIVITY_ACTIONS } from '@/lib/activity/sentences';

interface PickerChipProps<Value> {
  title: string;
  anyLabel: string;
  options: Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value | undefined) => void;
}

function PickerChip<Value>({
  title,
  anyLabel,
  options,
  value,
  onChange,
}: PickerChipProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find((option) => option.value === value);
  return (
    <>
      <FilterChip
        label={selectedOption?.label ?? title}
        isSelected={value !== undefined}
        onPress={() => setIsOpen(true)}
      />
      <OptionPicker<Value | undefined>
        isOpen={isOpen}
        title={title}
        options={[{ value: undefined, label: anyLabel }, ...options]}
        value={value}
        onChange={onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}

interface ActivityFiltersProps {
  filter: ActivityFilter;
  onChange: (filter: ActivityFilter) => void;
}

export function ActivityFilters({ filter, onChange }: ActivityFiltersProps): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const members = useMembers().data ?? [];
  const { userId, action, startDate, endDate } = filter;
  const toggledDate = startDate ? undefined : today;
  return (
    <View className="gap-2">
      <View className="flex-row flex-wrap gap-x-2">
        <PickerChip
          title={t('activity.user')}
          anyLabel={t('activity.anyone')}
          options={members.map(({ id, fullName }) => ({ value: id, label: fullName }))}
          value={userId}
          onChange={(value) => onChange({ ...filter, userId: value })}
        />
        <PickerChip
          title={t('activity.action')}
          anyLabel={t('activity.anyAction')}
          options={ACTIVITY_ACTIONS.map((value) => ({ value, label: t(`activity.actions.${value}`) }))}
          value={action}
          onChange={(value) => onChange({ ...filter, action: value })}
        />
        <FilterChip
          label={t('activity.date')}
          isSelected={startDate !== undefined}
          onPress={() => onChange({ ...filter, startDate: toggledDate, endDate: toggledDate })}
        />
      </View>
      {startDate && endDate && (
        <DateRangeFields
          range={{ startDate, endDate }}
          onChange={(range) => onChange({ ...filter, ...range })}
        />
      )}
      {isFiltered(filter) && (
        <Button label={t('activity.clearFilters')} icon="x" variant="text" onPress={() => onChange({})} />
      )}
    </View>
  );
}
