import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Share from 'lucide-react-native/icons/share';
import X from 'lucide-react-native/icons/x';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import type {Ship} from '../../api/generated';
import {FavouriteStar} from '../../components/favourites/FavouriteStar';
import {IconButton} from '../../components/IconButton';
import {commonMessages} from '../../components/messages';
import {useShareShipButton} from '../../components/sharing/useShareShipButton';
import {ShipIcon} from '../../components/ships/ShipIcon';
import {formatLineAndAge} from '../../components/ships/shipText';
import {Text} from '../../components/Text';
import {useNow} from '../../components/useNow';
import {SCREEN_MARGIN} from '../../theme/theme';
import {messages} from './messages';

interface Props {
  ship: Ship;
  isExpanded: boolean;
  onBack: () => void;
}

export const ShipSheetHeader = ({ship, isExpanded, onBack}: Props) => {
  const intl = useIntl();
  const now = useNow();
  const shareButton = useShareShipButton(ship);
  return (
    <View style={styles.header}>
      <ShipIcon ship={ship} />
      <View style={styles.titles}>
        <Text role="heading" variant="section" maxFontSizeMultiplier={1.5}>
          {ship.name}
        </Text>
        {!isExpanded && (
          <Text variant="caption" color="textMuted" maxFontSizeMultiplier={1.5}>
            {formatLineAndAge(intl, ship, now)}
          </Text>
        )}
      </View>
      {isExpanded && (
        <IconButton
          icon={Share}
          size={22}
          color="textMuted"
          label={shareButton.label}
          onPress={shareButton.onPress}
        />
      )}
      <FavouriteStar kind="ship" refId={ship.id} name={ship.name} />
      <IconButton
        icon={isExpanded ? ChevronDown : X}
        size={22}
        color="textMuted"
        label={intl.formatMessage(
          isExpanded ? messages.collapse : commonMessages.close,
        )}
        onPress={onBack}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  header: {
    paddingLeft: SCREEN_MARGIN,
    paddingRight: 4,
    paddingBottom: 10,
    flexDirection: 'row',
    alignItems: 'center',
  },
  titles: {flex: 1, paddingLeft: 12},
});
