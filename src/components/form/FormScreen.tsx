import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useLayout } from '@/hooks/use-layout';
import { useOpeningEffect } from '@/hooks/use-opening-effect';
import { useMessages } from '@/i18n/LocaleProvider';
import { useFeedback } from '@/providers/FeedbackProvider';

import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { Screen } from '../ui/Screen';
import { ScrollArea } from '../ui/ScrollArea';
import { SpacedRow } from '../ui/SpacedRow';
import type { LabeledAction } from '../ui/TextButton';

interface Props {
  title: string;
  isSaveDisabled: boolean;
  onSave: () => void;
  onDelete?: (() => void) | null;
  secondaryAction?: LabeledAction | null;
  children: ReactNode;
}

export function FormScreen({
  title,
  isSaveDisabled,
  onSave,
  onDelete,
  secondaryAction,
  children,
}: Props): ReactNode {
  const { common } = useMessages();
  const { isLargeText } = useLayout();
  const { hideToast } = useFeedback();

  // A toast from the previous screen would read as the result of this form.
  useOpeningEffect(hideToast);

  // With large text, two buttons in the footer would leave no room above the keyboard.
  const secondaryButton = secondaryAction && (
    <Button
      variant="secondary"
      size="medium"
      disabled={isSaveDisabled}
      style={styles.secondary}
      {...secondaryAction}
    />
  );

  return (
    <Screen
      title={title}
      accessory={
        onDelete && (
          <IconButton
            icon="trash-outline"
            color="negative"
            label={common.delete}
            onPress={onDelete}
          />
        )
      }
      footer={
        <SpacedRow style={styles.actions}>
          {!isLargeText && secondaryButton}
          <Button
            label={common.save}
            disabled={isSaveDisabled}
            onPress={onSave}
            style={styles.save}
          />
        </SpacedRow>
      }
    >
      <ScrollArea>
        {children}
        {isLargeText && secondaryButton}
      </ScrollArea>
    </Screen>
  );
}

const styles = StyleSheet.create({
  actions: { flexWrap: 'nowrap', alignItems: 'stretch' },
  secondary: { flexShrink: 1 },
  save: { flexGrow: 1, minWidth: 120 },
});
