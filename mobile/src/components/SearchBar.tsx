import { useEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput } from 'react-native';

import { spacing, tones } from '../config/theme';
import { IconButton } from './Button';
import { fieldStyles } from './Field';
import { Icon } from './Icon';
import { Row } from './Layout';

interface SearchBarProps {
  /** Only a change to the empty string reaches the input, which is uncontrolled like `TextField`. */
  query: string;
  onChangeQuery: (query: string) => void;
  placeholder?: string;
  action?: ReactNode;
}

export function SearchBar({ query, onChangeQuery, placeholder, action }: SearchBarProps) {
  const { t } = useTranslation();
  const inputRef = useRef<TextInput>(null);
  const typedTextRef = useRef('');

  useEffect(() => {
    if (query !== '' || typedTextRef.current === '') return;
    typedTextRef.current = '';
    inputRef.current?.clear();
  }, [query]);

  return (
    <Row style={styles.bar}>
      <Row fill gap="none" style={[fieldStyles.box, styles.box]}>
        <Icon name="search" tone="muted" size={18} />
        <TextInput
          ref={inputRef}
          aria-label={t('common.search')}
          placeholder={placeholder ?? t('common.search')}
          placeholderTextColor={tones.muted}
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="search"
          keyboardAppearance="dark"
          onChangeText={(text) => {
            typedTextRef.current = text;
            onChangeQuery(text);
          }}
          style={fieldStyles.input}
        />
        {query !== '' && (
          <IconButton
            icon="close-circle"
            label={t('common.clearSearch')}
            onPress={() => onChangeQuery('')}
          />
        )}
      </Row>
      {action}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm, paddingBottom: spacing.xs },
  box: { paddingLeft: spacing.md },
});
