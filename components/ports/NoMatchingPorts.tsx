import SearchX from 'lucide-react-native/icons/search-x';
import {type PropsWithChildren} from 'react';
import {useIntl} from 'react-intl';
import {EmptyState} from '../EmptyState';
import {portMessages} from './messages';

export const NoMatchingPorts = ({
  query,
  children,
}: PropsWithChildren<{query: string}>) => {
  const {formatMessage} = useIntl();
  return (
    <EmptyState
      icon={SearchX}
      title={formatMessage(portMessages.noMatchesTitle, {query: query.trim()})}
      body={formatMessage(portMessages.noMatchesBody)}>
      {children}
    </EmptyState>
  );
};
