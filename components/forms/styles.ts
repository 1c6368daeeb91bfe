import {radii} from '../../theme/theme';
import {fonts} from '../../theme/typography';
import {createThemedStyles} from '../../theme/useTheme';

export const useInputStyles = createThemedStyles(({colors}) => ({
  box: {
    minHeight: 48,
    paddingLeft: 14,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    borderWidth: 1,
    borderRadius: radii.input,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  focused: {borderColor: colors.primary},
  invalid: {borderColor: colors.danger},
  value: {
    flex: 1,
    minWidth: 0,
    paddingVertical: 12,
    paddingLeft: 0,
    paddingRight: 12,
    fontFamily: fonts.regular,
    fontSize: 16,
    color: colors.text,
    // The box's border shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  placeholder: {color: colors.textMuted},
  multiline: {minHeight: 116, textAlignVertical: 'top'},
}));
