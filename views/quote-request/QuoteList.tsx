import {useState} from 'react';
import {useIntl} from 'react-intl';
import {Button} from '../../components/Button';
import {ListCard} from '../../components/Card';
import {useAppSelector} from '../../store/hooks';
import {selectQuotes} from '../../store/quotes';
import {messages} from './messages';
import {QuoteRow} from './QuoteRow';

const COLLAPSED_ROW_COUNT = 3;

export const QuoteList = () => {
  const {formatMessage} = useIntl();
  const quotes = useAppSelector(selectQuotes);
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleQuotes = isExpanded
    ? quotes
    : quotes.slice(0, COLLAPSED_ROW_COUNT);
  return (
    <ListCard>
      {visibleQuotes.map(quote => (
        <QuoteRow key={quote.id} quote={quote} />
      ))}
      {visibleQuotes.length < quotes.length && (
        <Button
          variant="plain"
          label={formatMessage(messages.showAll, {count: quotes.length})}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </ListCard>
  );
};
