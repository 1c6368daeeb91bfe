import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {useListPortWebcamsQuery, type Webcam} from '../../api/generated';
import {EmptyCard} from '../../components/EmptyCard';
import {InlineError} from '../../components/InlineError';
import {useNavigation} from '../../components/navigation/useNavigation';
import {OceanScene, SEA_COLOR, SKY_COLOR} from '../../components/OceanScene';
import {Section} from '../../components/Section';
import {SkeletonList} from '../../components/Skeleton';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {radii, themes} from '../../theme/theme';
import {messages} from './messages';

/** The tile shows artwork: a camera's host is contacted only once the user opens it. */
const WebcamTile = ({webcam}: {webcam: Webcam}) => {
  const {formatMessage} = useIntl();
  const {openScreen} = useNavigation();
  const {title, kind} = webcam;
  return (
    <View style={styles.cell}>
      <Touchable
        aria-label={formatMessage(messages.webcamLabel, {title})}
        style={styles.tile}
        onPress={() => openScreen('Webcam', {webcam})}>
        <View style={styles.picture}>
          <OceanScene layout={kind === 'hls' ? 'centred' : 'corner'} />
          <View style={[styles.badge, kind === 'image' && styles.stillsBadge]}>
            <Text variant="overline" color="onImage">
              {formatMessage(messages.webcamBadge, {kind})}
            </Text>
          </View>
        </View>
        <Text variant="label" color="onImage" style={styles.title}>
          {title}
        </Text>
      </Touchable>
    </View>
  );
};

export const Webcams = ({portId}: {portId: string}) => {
  const {formatMessage} = useIntl();
  const {data, error, isFetching, refetch} = useListPortWebcamsQuery({portId});

  const renderWebcams = () => {
    if (data?.length) {
      return (
        <View style={styles.grid}>
          {data.map(webcam => (
            <WebcamTile key={webcam.id} webcam={webcam} />
          ))}
        </View>
      );
    }
    if (data) {
      return <EmptyCard text={formatMessage(messages.noWebcams)} />;
    }
    return error && !isFetching ? (
      <InlineError
        text={formatMessage(messages.webcamsUnavailable)}
        onRetry={refetch}
      />
    ) : (
      <SkeletonList rowCount={1} />
    );
  };

  return (
    <Section title={formatMessage(messages.webcams)}>{renderWebcams()}</Section>
  );
};

const HALF_GAP = 5;

const styles = StyleSheet.create({
  grid: {margin: -HALF_GAP, flexDirection: 'row', flexWrap: 'wrap'},
  cell: {width: '50%', padding: HALF_GAP},
  tile: {
    flexGrow: 1,
    borderRadius: radii.input,
    overflow: 'hidden',
    backgroundColor: SEA_COLOR,
  },
  picture: {minHeight: 92, padding: 10, alignItems: 'flex-start'},
  badge: {
    paddingHorizontal: 8,
    paddingVertical: 3,
    borderRadius: radii.pill,
    backgroundColor: themes.light.colors.danger,
  },
  stillsBadge: {backgroundColor: SKY_COLOR},
  title: {paddingHorizontal: 10, paddingBottom: 9},
});
