import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useMessages } from '@/i18n/LocaleProvider';
import type { PendingConfirmation } from '@/providers/FeedbackProvider';
import { createStylesHook } from '@/theme/create-styles-hook';
import { RADIUS, SPACING } from '@/theme/dimensions';

import { Button } from './Button';
import { Card } from './Card';
import { Columns } from './Columns';
import { IconTile, type ColoredIcon } from './IconTile';
import { Text } from './Text';

const TONE_ICONS: Record<PendingConfirmation['tone'], ColoredIcon> = {
  destructive: { icon: 'trash', color: 'negative' },
  warning: { icon: 'warning', color: 'warning' },
  success: { icon: 'checkmark-circle', color: 'positive' },
};

export function ConfirmationDialog({
  tone,
  title,
  message,
  details,
  confirmLabel,
  cancelLabel,
  onResponse,
}: PendingConfirmation): ReactNode {
  const styles = useStyles();
  const { common } = useMessages();
  const isCancellable = cancelLabel !== null;

  return (
    <View accessibilityViewIsModal style={[StyleSheet.absoluteFill, styles.scrim]}>
      <ScrollView contentContainerStyle={styles.scrollContent} keyboardShouldPersistTaps="handled">
        <Card role="alertdialog" aria-label={title} style={styles.dialog}>
          <IconTile {...TONE_ICONS[tone]} size="large" />
          <Text role="heading" variant="metric">
            {title}
          </Text>
          <Text color="textMuted">{message}</Text>
          {details}
          <Columns minColumnWidth={110}>
            {isCancellable && (
              <Button
                variant="secondary"
                size="medium"
                label={cancelLabel ?? common.cancel}
                onPress={() => onResponse(false)}
              />
            )}
            <Button
              variant={isCancellable && tone !== 'success' ? 'destructive' : 'primary'}
              size="medium"
              label={confirmLabel}
              onPress={() => onResponse(true)}
            />
          </Columns>
        </Card>
      </ScrollView>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  scrim: { backgroundColor: colors.scrim },
  scrollContent: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.lg,
    paddingVertical: 2 * SPACING.xxl,
  },
  dialog: { width: '100%', maxWidth: 400, borderRadius: RADIUS.sheet, padding: SPACING.xl },
}));
