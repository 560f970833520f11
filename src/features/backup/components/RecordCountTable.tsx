import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { useFormatters, useMessages } from '@/i18n/LocaleProvider';
import { createStylesHook } from '@/theme/create-styles-hook';
import { RADIUS, SPACING } from '@/theme/dimensions';

import type { RecordSet, TableName } from '../record-set';

const LISTED_TABLES = ['earnings', 'expenses', 'vehicles', 'serviceRecords', 'reminders'] as const;

// Three columns share the width of a dialog.
const MAX_FONT_SCALE = 1.3;

interface Props {
  fileRecords: RecordSet;
  phoneCounts: Record<TableName, number>;
}

export function RecordCountTable({ fileRecords, phoneCounts }: Props): ReactNode {
  const styles = useStyles();
  const { counts } = useMessages().backup;
  const { formatNumber } = useFormatters();

  const rows = [
    ['', counts.phone, counts.file],
    ...LISTED_TABLES.map((table) => [
      counts[table],
      formatNumber(phoneCounts[table]),
      formatNumber(fileRecords[table].length),
    ]),
  ];

  return (
    <View role="table" style={styles.table}>
      {rows.map(([label, phoneValue, fileValue]) => (
        <View key={label} accessible role="row" style={styles.row}>
          <Text variant="caption" maxFontSizeMultiplier={MAX_FONT_SCALE} style={styles.label}>
            {label}
          </Text>
          <Text
            variant="caption"
            color="textMuted"
            isNumeric
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            style={styles.value}
          >
            {phoneValue}
          </Text>
          <Text
            variant="captionStrong"
            isNumeric
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            style={styles.value}
          >
            {fileValue}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  table: {
    gap: 6,
    borderRadius: RADIUS.control,
    backgroundColor: colors.insetSurface,
    padding: SPACING.md,
  },
  row: { flexDirection: 'row' },
  label: { flex: 4 },
  value: { flex: 3, textAlign: 'right' },
}));
