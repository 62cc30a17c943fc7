import { isVideo } from '@sampan/domain/library/items';
import type { LibraryItem } from '@sampan/domain/library/schema';
import { isMediaLink } from '@sampan/domain/library/videoLinks';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '../../components/Icon';
import { getTintStyle, radii, type Tone } from '../../config/theme';

interface Appearance {
  icon: IconName;
  tone: Tone;
}

const FILE_APPEARANCES: (Appearance & { mimePattern: RegExp })[] = [
  { mimePattern: /pdf/, icon: 'document-text', tone: 'danger' },
  { mimePattern: /spreadsheet|excel|csv/, icon: 'grid', tone: 'success' },
  { mimePattern: /presentation|powerpoint/, icon: 'easel', tone: 'warning' },
  { mimePattern: /word|text/, icon: 'document-text', tone: 'info' },
  { mimePattern: /^image/, icon: 'image', tone: 'violet' },
];
const OTHER_FILE_APPEARANCE: Appearance = { icon: 'document', tone: 'accentOnTint' };

function getAppearance(item: LibraryItem): Appearance {
  if (isVideo(item))
    return { icon: isMediaLink(item.url) ? 'play' : 'open-outline', tone: 'violet' };
  return (
    FILE_APPEARANCES.find(({ mimePattern }) => mimePattern.test(item.mimeType)) ??
    OTHER_FILE_APPEARANCE
  );
}

export function ItemIcon({ item }: { item: LibraryItem }) {
  const { icon, tone } = getAppearance(item);
  return (
    <View style={[styles.tile, getTintStyle(tone)]}>
      <Icon name={icon} tone={tone} size={22} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 48,
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.row,
  },
});
