import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type {PropsWithChildren} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {EmptyState} from '../../components/EmptyState';
import {commonMessages} from '../../components/messages';
import {useBackInterceptor} from '../../components/navigation/useBackInterceptor';
import {Sheet} from '../../components/Sheet';
import {Text} from '../../components/Text';
import type {Coordinate} from '../../helpers/geo';
import {NEARBY_RADIUS_NM} from '../../helpers/nearbyShips';
import {useServices} from '../../services/useServices';
import {SCREEN_MARGIN} from '../../theme/theme';
import {messages} from './messages';
import type {NearMe} from './useNearMe';

/** Leaves the map's attribution visible below the card. */
const CARD_BOTTOM_MARGIN = 36;

const StepCard = ({
  title,
  onCancel,
  children,
}: PropsWithChildren<{title: string; onCancel: () => void}>) => {
  const {formatMessage} = useIntl();
  const bottom = useSafeAreaInsets().bottom + CARD_BOTTOM_MARGIN;
  useBackInterceptor(true, onCancel);
  return (
    <Card style={[styles.card, {bottom}]}>
      <Text role="alert" variant="section" align="center">
        {title}
      </Text>
      <View style={styles.actions}>
        {children}
        <Button
          variant="plain"
          label={formatMessage(commonMessages.cancel)}
          onPress={onCancel}
        />
      </View>
    </Card>
  );
};

const NoLocationSheet = ({nearMe}: {nearMe: NearMe}) => {
  const {formatMessage} = useIntl();
  const {location} = useServices();
  const isDenied = nearMe.status === 'denied';
  const openSettings = () => {
    nearMe.stop();
    location.openSettings();
  };
  return (
    <Sheet onClose={nearMe.stop}>
      <EmptyState
        icon={MapPinOff}
        title={formatMessage(
          isDenied ? messages.deniedTitle : messages.failedTitle,
        )}
        body={formatMessage(messages.locationBody, {
          radiusNm: NEARBY_RADIUS_NM,
        })}>
        <Button
          label={formatMessage(messages.pickPoint)}
          onPress={nearMe.startPicking}
        />
        <Button
          variant="plain"
          label={formatMessage(
            isDenied ? messages.openSettings : commonMessages.retry,
          )}
          onPress={isDenied ? openSettings : nearMe.requestLocation}
        />
      </EmptyState>
    </Sheet>
  );
};

/** The steps of Near me that come before it has an origin. */
export const NearMePrompt = ({
  nearMe,
  mapCenter,
}: {
  nearMe: NearMe;
  mapCenter: Coordinate;
}) => {
  const {formatMessage} = useIntl();
  switch (nearMe.status) {
    case 'locating':
      return (
        <StepCard
          title={formatMessage(messages.locating)}
          onCancel={nearMe.stop}
        />
      );
    case 'picking':
      return (
        <StepCard
          title={formatMessage(messages.pickHint)}
          onCancel={nearMe.stop}>
          <Button
            variant="plain"
            label={formatMessage(messages.pickCenter)}
            onPress={() => nearMe.pickPoint(mapCenter)}
          />
        </StepCard>
      );
    case 'denied':
    case 'failed':
      return <NoLocationSheet nearMe={nearMe} />;
    default:
      return null;
  }
};

const styles = StyleSheet.create({
  card: {
    position: 'absolute',
    left: SCREEN_MARGIN,
    right: SCREEN_MARGIN,
    paddingHorizontal: 14,
    paddingTop: 16,
    paddingBottom: 4,
  },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: 24,
  },
});
