import Share from 'lucide-react-native/icons/share';
import {useRef} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../components/Button';
import {CountdownCard} from '../../components/cruises/CountdownCard';
import {formatNights} from '../../components/cruises/countdownText';
import {useCountdown} from '../../components/cruises/useCountdown';
import {useScreenCruise} from '../../components/cruises/useScreenCruise';
import {useVoyage} from '../../components/cruises/useVoyage';
import {commonMessages} from '../../components/messages';
import {useNavigation} from '../../components/navigation/useNavigation';
import {useTopBar} from '../../components/navigation/useTopBar';
import {SEA_COLOR} from '../../components/OceanScene';
import {Screen, ScrollContent} from '../../components/Screen';
import {useShare} from '../../components/sharing/useShare';
import {Text} from '../../components/Text';
import {joinDetails} from '../../helpers/joinDetails';
import {type Cruise} from '../../store/cruises';
import {radii} from '../../theme/theme';
import {FinishedCruisePoster} from './FinishedCruisePoster';
import {captionMessages, messages} from './messages';

const SharePreview = ({cruise}: {cruise: Cruise}) => {
  const intl = useIntl();
  const share = useShare();
  const imageRef = useRef<View>(null);
  const {countdown} = useCountdown(cruise);
  const {voyage} = useVoyage(cruise);
  const summary = joinDetails([
    formatNights(intl, cruise),
    voyage?.distanceNm
      ? intl.formatMessage(messages.miles, {
          distance: voyage.distanceNm,
          hasGaps: voyage.hasGaps,
        })
      : null,
  ]);
  const caption = intl.formatMessage(captionMessages[countdown.phase], {
    ...countdown,
    shipName: cruise.shipName,
    summary,
  });
  return (
    <Screen
      footer={
        <Button
          icon={Share}
          label={intl.formatMessage(messages.shareImage)}
          onPress={() =>
            share(sharing => sharing.shareViewImage(imageRef, caption))
          }
        />
      }>
      <ScrollContent>
        <View style={styles.frame}>
          {/* Square and opaque, since chat apps fill transparent corners with black or white. */}
          <View ref={imageRef} collapsable={false} style={styles.image}>
            {countdown.phase === 'after' ? (
              <FinishedCruisePoster
                cruise={cruise}
                voyage={voyage}
                summary={summary}
              />
            ) : (
              <CountdownCard cruise={cruise} isSquare />
            )}
            <Text variant="overline" color="onImage" style={styles.brand}>
              {intl.formatMessage(messages.brand)}
            </Text>
          </View>
        </View>
        <Text align="center">{caption}</Text>
        <Text variant="caption" color="textMuted" align="center">
          {intl.formatMessage(messages.privacy)}
        </Text>
      </ScrollContent>
    </Screen>
  );
};

export const ShareCruise = ({cruiseId}: {cruiseId: string}) => {
  const {formatMessage} = useIntl();
  const {closeScreen} = useNavigation();
  const cruise = useScreenCruise(cruiseId);
  useTopBar({
    title: formatMessage(messages.title),
    leftButton: {
      label: formatMessage(commonMessages.close),
      onPress: closeScreen,
    },
  });
  return cruise && <SharePreview cruise={cruise} />;
};

const styles = StyleSheet.create({
  frame: {borderRadius: radii.hero, overflow: 'hidden'},
  image: {backgroundColor: SEA_COLOR},
  brand: {paddingHorizontal: 18, paddingBottom: 16, opacity: 0.8},
});
