import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import type {Port} from '../../api/generated';
import {useNavigation} from '../../components/navigation/useNavigation';
import {ProgressBar} from '../../components/ProgressBar';
import {shipMessages} from '../../components/ships/messages';
import {usePortTime} from '../../components/ships/usePortTime';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import type {
  LegDestination,
  LegOrigin,
  VoyageLeg,
} from '../../helpers/voyageLeg';
import {messages} from './messages';

interface LegEndProps {
  name: string;
  caption: string;
  port: Port | undefined;
  align?: 'right';
}

const LegEnd = ({name, caption, port, align}: LegEndProps) => {
  const {openScreen} = useNavigation();
  const content = (
    <>
      <Text variant="cardTitle" align={align}>
        {name}
      </Text>
      <Text variant="caption" color="textMuted" align={align}>
        {caption}
      </Text>
    </>
  );
  return port ? (
    <Touchable
      style={styles.end}
      onPress={() => openScreen('PortDetail', {portId: port.id})}>
      {content}
    </Touchable>
  ) : (
    <View accessible style={styles.end}>
      {content}
    </View>
  );
};

/** Where the ship is coming from and going to, and how far along it is. */
export const LegSummary = ({
  leg: {origin, destination, progress},
}: {
  leg: VoyageLeg;
}) => {
  const {formatMessage} = useIntl();
  const describeTime = usePortTime();

  const getOriginCaption = ({time, timeZone, isInPort}: LegOrigin) =>
    time === null
      ? formatMessage(messages.inPort)
      : formatMessage(
          isInPort ? messages.arrivedAt : messages.leftAt,
          describeTime(time, timeZone),
        );

  const getDestinationCaption = ({eta, port}: LegDestination) =>
    eta === null
      ? formatMessage(messages.destination)
      : formatMessage(shipMessages.eta, describeTime(eta, port?.timeZone));

  const align = origin ? 'right' : undefined;
  return (
    <View style={styles.summary}>
      <View style={styles.ends}>
        {origin && <LegEnd {...origin} caption={getOriginCaption(origin)} />}
        {destination ? (
          <LegEnd
            {...destination}
            name={
              origin
                ? destination.name
                : formatMessage(shipMessages.toDestination, {
                    destination: destination.name,
                  })
            }
            caption={getDestinationCaption(destination)}
            align={align}
          />
        ) : (
          <Text
            variant="caption"
            color="textMuted"
            align={align}
            style={[styles.end, styles.noDestination]}>
            {formatMessage(messages.noDestination)}
          </Text>
        )}
      </View>
      {progress !== null && (
        <ProgressBar
          fraction={progress}
          label={formatMessage(messages.progress)}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  summary: {gap: 8},
  ends: {flexDirection: 'row', flexWrap: 'wrap', columnGap: 12, rowGap: 6},
  end: {flexGrow: 1, maxWidth: '100%'},
  noDestination: {alignSelf: 'flex-end'},
});
