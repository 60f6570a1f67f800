import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { FieldProps } from '@/components/ui/Field';
import { FilterChip } from '@/components/ui/FilterChips';
import { TextField } from '@/components/ui/TextField';
import { useAreas } from '@/hooks/patientForm';
import { suggestAreas } from '@/lib/patients/formValues';

interface AreaFieldProps extends FieldProps {
  value: string;
  onChange: (area: string) => void;
}

/** A text field that suggests the areas already in use. */
export function AreaField(props: AreaFieldProps): ReactElement {
  const suggestions = suggestAreas(useAreas(), props.value);
  return (
    <View className="gap-1">
      <TextField {...props} autoCapitalize="words" selectTextOnFocus />
      <View className="flex-row flex-wrap gap-x-2">
        {suggestions.map((area) => (
          <FilterChip key={area} label={area} isSelected={false} onPress={() => props.onChange(area)} />
        ))}
      </View>
    </View>
  );
}
