import {useIntl} from 'react-intl';
import {Figure} from '../Figure';
import {figureMessages} from './messages';

interface Props {
  name: keyof typeof figureMessages;
  count: number;
}

export const CountFigure = ({name, count}: Props) => {
  const {formatMessage, formatNumber} = useIntl();
  return (
    <Figure
      value={formatNumber(count)}
      label={formatMessage(figureMessages[name], {count})}
    />
  );
};
