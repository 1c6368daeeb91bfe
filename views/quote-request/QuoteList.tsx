import {useIntl} from 'react-intl';
import {CollapsibleListCard} from '../../components/CollapsibleListCard';
import {useAppSelector} from '../../store/hooks';
import {selectQuotes} from '../../store/quotes';
import {messages} from './messages';
import {QuoteRow} from './QuoteRow';

const COLLAPSED_ROW_COUNT = 3;

export const QuoteList = () => {
  const {formatMessage} = useIntl();
  const quotes = useAppSelector(selectQuotes);
  return (
    <CollapsibleListCard
      collapsedRowCount={COLLAPSED_ROW_COUNT}
      expandLabel={formatMessage(messages.showAll, {count: quotes.length})}>
      {quotes.map(quote => (
        <QuoteRow key={quote.id} quote={quote} />
      ))}
    </CollapsibleListCard>
  );
};
