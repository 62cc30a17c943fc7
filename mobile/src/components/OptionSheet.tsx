import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from './AppText';
import { Button } from './Button';
import { Icon } from './Icon';
import { Column, Divider } from './Layout';
import { menuRowStyle } from './MenuRow';
import type { Option } from './options';
import { RecordList } from './RecordList';
import { ScreenFooter } from './ScrollScreen';
import { SearchBar } from './SearchBar';
import { Sheet, SheetBody } from './Sheet';
import { NoMatchView } from './StateView';
import { Touchable } from './Touchable';

interface OptionRowProps {
  option: Option<unknown>;
  isSelected: boolean;
  isMultiple?: boolean;
  onPress: () => void;
}

export function OptionRow({ option, isSelected, isMultiple, onPress }: OptionRowProps) {
  const selectedIcon = isMultiple ? 'checkbox' : 'radio-button-on';
  const unselectedIcon = isMultiple ? 'square-outline' : 'radio-button-off';
  return (
    <Touchable
      role={isMultiple ? 'checkbox' : 'radio'}
      aria-checked={isSelected}
      onPress={onPress}
      style={menuRowStyle}
    >
      <Icon
        name={isSelected ? selectedIcon : unselectedIcon}
        tone={isSelected ? 'accent' : 'muted'}
      />
      <Column fill gap="none">
        <AppText variant="strong">{option.label}</AppText>
        {Boolean(option.detail) && (
          <AppText variant="caption" tone="muted" numberOfLines={1}>
            {option.detail}
          </AppText>
        )}
      </Column>
    </Touchable>
  );
}

interface OptionSheetProps<Value> {
  title: string;
  /** A fixed short list, or a search function, which adds a search field. */
  options: readonly Option<Value>[] | ((query: string) => readonly Option<Value>[]);
  selectedValues: readonly Value[];
  /** Keeps the sheet open after `onSelect`, until Done is pressed. */
  isMultiple?: boolean;
  /** Shown when a searchable list has no options at all. */
  emptyState?: ReactElement;
  onSelect: (value: Value) => void;
  onClose: () => void;
}

export function OptionSheet<Value>(props: OptionSheetProps<Value>) {
  const { title, options, selectedValues, isMultiple, emptyState, onSelect, onClose } = props;
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const isSearchable = typeof options === 'function';

  const renderOption = (option: Option<Value>, key?: number) => (
    <OptionRow
      key={key}
      option={option}
      isMultiple={isMultiple}
      isSelected={selectedValues.includes(option.value)}
      onPress={() => {
        onSelect(option.value);
        if (!isMultiple) onClose();
      }}
    />
  );

  return (
    <Sheet title={title} onClose={onClose} isFullHeight={isSearchable}>
      {isSearchable ? (
        <>
          <SearchBar query={query} onChangeQuery={setQuery} />
          <RecordList
            data={options(query)}
            query={query}
            keyExtractor={({ value }) => String(value)}
            renderItem={({ item }) => renderOption(item)}
            ItemSeparatorComponent={Divider}
            ListEmptyComponent={query === '' && emptyState ? emptyState : <NoMatchView />}
          />
        </>
      ) : (
        <SheetBody>
          <View>{options.map(renderOption)}</View>
        </SheetBody>
      )}
      {isMultiple && (
        <ScreenFooter>
          <Button label={t('common.done')} onPress={onClose} />
        </ScreenFooter>
      )}
    </Sheet>
  );
}
