import { createStylesHook } from '@/theme/create-styles-hook';
import { RADIUS, SPACING } from '@/theme/dimensions';
import { FONT_FAMILY } from '@/theme/typography';

/** The look that text inputs and picker buttons share. */
export const useInputStyles = createStylesHook((colors) => ({
  frame: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS.control,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.negative },
  content: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  // The frame's border shows the focus, so the input draws no outline.
  text: {
    fontFamily: FONT_FAMILY.regular,
    fontSize: 16,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
}));
