import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { useMessages } from '@/i18n/LocaleProvider';
import { SPACING } from '@/theme/dimensions';

export function AddEntryButtons(): ReactNode {
  const navigation = useNavigation();
  const { earning, expense } = useMessages().entries;

  return (
    <View style={styles.row}>
      <Button
        label={earning.shortcut}
        onPress={() => navigation.navigate('EntryForm', { kind: 'earning' })}
        style={styles.button}
      />
      <Button
        variant="secondary"
        label={expense.shortcut}
        onPress={() => navigation.navigate('EntryForm', { kind: 'expense' })}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.md },
  button: { flex: 1, minHeight: 58, paddingHorizontal: 0 },
});
