import { useEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput } from 'react-native';

import { MAX_COMPACT_FONT_SCALE, spacing } from '../config/theme';
import { IconButton } from './Button';
import { Column, Row } from './Layout';
import { TextBox } from './TextBox';

interface SearchBarProps {
  /** Only a change to the empty string reaches the input, which is uncontrolled. */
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
      <Column fill>
        <TextBox
          ref={inputRef}
          icon="search"
          aria-label={t('common.search')}
          placeholder={placeholder ?? t('common.search')}
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="search"
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          onChangeText={(text) => {
            typedTextRef.current = text;
            onChangeQuery(text);
          }}
          accessory={
            query !== '' && (
              <IconButton
                icon="close-circle"
                label={t('common.clearSearch')}
                onPress={() => onChangeQuery('')}
              />
            )
          }
        />
      </Column>
      {action}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm, paddingBottom: spacing.xs },
});
