import {useEffect, useState} from 'react';
import {useIntl} from 'react-intl';
import {useTopBar} from '../../components/navigation/useTopBar';
import {useAppDispatch} from '../../store/hooks';
import {createQuote, refreshQuotes, type QuoteFields} from '../../store/quotes';
import {messages} from './messages';
import {QuoteConfirmation} from './QuoteConfirmation';
import {QuoteForm} from './QuoteForm';

export const QuoteRequest = () => {
  const dispatch = useAppDispatch();
  const [submittedEmail, setSubmittedEmail] = useState<string | null>(null);
  useTopBar({title: useIntl().formatMessage(messages.title)});
  useEffect(() => {
    dispatch(refreshQuotes());
  }, [dispatch]);

  const submitQuote = (fields: QuoteFields) => {
    dispatch(createQuote(fields));
    setSubmittedEmail(fields.email);
  };

  return submittedEmail ? (
    <QuoteConfirmation
      email={submittedEmail}
      onRequestAnother={() => setSubmittedEmail(null)}
    />
  ) : (
    <QuoteForm onSubmit={submitQuote} />
  );
};
