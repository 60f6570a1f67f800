import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { normalizeSearchText } from '@/lib/patients/search';

import { ListCard } from './Card';
import { CardList } from './CardList';
import { EmptyState } from './EmptyState';
import { ListRow } from './ListRow';
import type { Option } from './option';
import { Overlay } from './Overlay';
import { Sheet } from './Sheet';
import { StackScreen } from './StackScreen';
import { SearchField } from './TextField';

const MAX_SHEET_OPTION_COUNT = 15;
const FILL_STYLE = { flex: 1 };

interface OptionPickerProps<Value> {
  isOpen: boolean;
  title: string;
  options: Option<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
  onClose: () => void;
}

/** A sheet of options, or a searchable full screen when they are many. */
export function OptionPicker<Value>(props: OptionPickerProps<Value>): ReactNode {
  const { isOpen, title, options, value, onChange, onClose } = props;
  if (!isOpen) return null;

  function renderOption(option: Option<Value>): ReactElement {
    return (
      <ListRow
        key={String(option.value)}
        title={option.label}
        details={[option.description]}
        isSelected={option.value === value}
        onPress={() => {
          onClose();
          onChange(option.value);
        }}
      />
    );
  }

  if (options.length > MAX_SHEET_OPTION_COUNT)
    return <SearchableOptions {...props} renderOption={renderOption} />;
  return (
    <Sheet isOpen title={title} onClose={onClose}>
      <ListCard>{options.map(renderOption)}</ListCard>
    </Sheet>
  );
}

function SearchableOptions<Value>({
  title,
  options,
  onClose,
  renderOption,
}: OptionPickerProps<Value> & { renderOption: (option: Option<Value>) => ReactElement }): ReactElement {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const query = normalizeSearchText(searchText);
  return (
    <Overlay label={title} onRequestClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={FILL_STYLE}>
        <StackScreen title={title} onBack={onClose} isScrollable={false}>
          <View className="p-4">
            <SearchField label={t('common.search')} value={searchText} onChange={setSearchText} />
          </View>
          <CardList
            items={options.filter((option) => normalizeSearchText(option.label).includes(query))}
            getKey={(option) => String(option.value)}
            renderItem={renderOption}
            empty={
              <EmptyState icon="search" title={t('common.noMatches')} message={t('common.noMatchesHint')} />
            }
          />
        </StackScreen>
      </KeyboardAvoidingView>
    </Overlay>
  );
}
