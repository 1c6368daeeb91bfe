import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import {useTheme} from '../theme/useTheme';

export const RadioMark = ({isSelected}: {isSelected: boolean}) => {
  const {colors} = useTheme();
  return isSelected ? (
    <CircleCheck size={24} color={colors.primary} />
  ) : (
    <Circle size={24} color={colors.textMuted} />
  );
};
