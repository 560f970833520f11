import type { ReactNode } from 'react';
import { View } from 'react-native';
import Markdown, { type RenderRules } from 'react-native-markdown-display';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { createStylesHook } from '@/theme/create-styles-hook';
import { RADIUS, SPACING } from '@/theme/dimensions';
import { FONT_FAMILY, TYPOGRAPHY } from '@/theme/typography';

const RULES: RenderRules = {
  // The library would render each line break of the source text.
  softbreak: () => ' ',
  heading2: (node, children, _parents, styles) => (
    <View key={node.key} accessible role="heading" style={styles.headingBlock}>
      {children}
    </View>
  ),
  list_item: (node, children, [parent], styles) => (
    <View key={node.key} style={styles.listRow}>
      <View style={styles.listMarker}>
        {parent?.type === 'ordered_list' ? (
          <Text variant="heading" color="accent" align="center">
            {node.index + 1}
          </Text>
        ) : (
          <Icon name="checkmark-circle" color="positive" size={22} />
        )}
      </View>
      <View style={styles.listContent}>{children}</View>
    </View>
  ),
};

export function GuideMarkdown({ children }: { children: string }): ReactNode {
  const styles = useStyles();

  // Without mergeStyle, each key replaces the library's default, which hard-codes light colors.
  return (
    <Markdown style={styles} mergeStyle={false} rules={RULES}>
      {children}
    </Markdown>
  );
}

const useStyles = createStylesHook((colors) => ({
  body: {
    gap: SPACING.md,
    color: colors.text,
    fontFamily: FONT_FAMILY.regular,
    fontSize: 17,
    lineHeight: 27,
  },
  heading2: TYPOGRAPHY.metric,
  heading3: { ...TYPOGRAPHY.label, color: colors.accent },
  paragraph: {},
  strong: { fontFamily: FONT_FAMILY.semibold },
  blockquote: {
    gap: SPACING.xs,
    padding: SPACING.lg,
    borderWidth: 1,
    borderColor: colors.summaryBorder,
    borderRadius: RADIUS.card,
    backgroundColor: colors.summaryCard,
  },
  bullet_list: { gap: SPACING.sm },
  ordered_list: { gap: SPACING.sm },
  headingBlock: { marginTop: SPACING.md, marginBottom: -SPACING.xs },
  listRow: { flexDirection: 'row', gap: SPACING.sm },
  listMarker: { minWidth: 22, paddingTop: 2 },
  listContent: { flex: 1 },
}));
