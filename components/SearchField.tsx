import CircleX from 'lucide-react-native/icons/circle-x';
import Search from 'lucide-react-native/icons/search';
import {useIntl} from 'react-intl';
import {TextBox, type TextBoxProps} from './forms/TextBox';
import {IconButton} from './IconButton';
import {commonMessages} from './messages';

interface Props extends TextBoxProps {
  placeholder: string;
  value: string;
  onChangeText: (text: string) => void;
}

export const SearchField = (props: Props) => {
  const {formatMessage} = useIntl();
  return (
    <TextBox
      role="searchbox"
      aria-label={props.placeholder}
      icon={Search}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      control={
        props.value !== '' && (
          <IconButton
            icon={CircleX}
            size={18}
            color="textMuted"
            label={formatMessage(commonMessages.clearSearch)}
            onPress={() => props.onChangeText('')}
          />
        )
      }
      {...props}
    />
  );
};
