import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/theme/dimensions';

import { Button } from './Button';

interface Props {
  suggestions: readonly string[];
  onSelect: (suggestion: string) => void;
}

export function SuggestionChips({ suggestions, onSelect }: Props): ReactNode {
  if (suggestions.length === 0) return null;
  return (
    <View style={styles.chips}>
      {suggestions.map((suggestion) => (
        <Button
          key={suggestion}
          variant="secondary"
          size="small"
          label={suggestion}
          onPress={() => onSelect(suggestion)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});
