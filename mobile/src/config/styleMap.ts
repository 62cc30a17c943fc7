import { StyleSheet, type TextStyle } from 'react-native';

/** One static style for each design token, so that rendering allocates and compiles none. */
export function createStyleMap<Key extends string, Token, Style extends TextStyle>(
  tokens: Record<Key, Token>,
  toStyle: (token: Token) => Style,
): Record<Key, Style> {
  const entries = Object.entries<Token>(tokens).map(([key, token]) => [key, toStyle(token)]);
  return StyleSheet.create(Object.fromEntries(entries) as Record<Key, Style>);
}
