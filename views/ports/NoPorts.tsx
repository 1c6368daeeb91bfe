import Anchor from 'lucide-react-native/icons/anchor';
import Star from 'lucide-react-native/icons/star';
import {useIntl} from 'react-intl';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {NoMatchingPorts} from '../../components/ports/NoMatchingPorts';
import {regionMessages} from '../../components/ports/regions';
import {messages} from './messages';
import type {PortFilter} from './usePortResults';

interface Props {
  filter: PortFilter;
  onChange: (changes: Partial<PortFilter>) => void;
}

/** Says why the list is empty, and offers to widen the filter. */
export const NoPorts = ({
  filter: {query, segment, region},
  onChange,
}: Props) => {
  const {formatMessage} = useIntl();
  if (query.trim() !== '') {
    return (
      <NoMatchingPorts query={query}>
        {(region !== null || segment === 'favourites') && (
          <Button
            variant="tinted"
            label={formatMessage(messages.searchAllPorts)}
            onPress={() => onChange({segment: 'all', region: null})}
          />
        )}
      </NoMatchingPorts>
    );
  }
  if (region) {
    return (
      <EmptyState
        icon={Anchor}
        title={formatMessage(messages.noneInRegionTitle, {
          segment,
          region: formatMessage(regionMessages[region]),
        })}
        body={formatMessage(messages.noneInRegionBody)}>
        <Button
          variant="tinted"
          label={formatMessage(messages.showAllRegions)}
          onPress={() => onChange({region: null})}
        />
      </EmptyState>
    );
  }
  return (
    <EmptyState
      icon={Star}
      title={formatMessage(messages.noFavouritesTitle)}
      body={formatMessage(messages.noFavouritesBody)}>
      <Button
        variant="tinted"
        label={formatMessage(messages.browsePorts)}
        onPress={() => onChange({segment: 'all'})}
      />
    </EmptyState>
  );
};
