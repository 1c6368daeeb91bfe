import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {useNavigation} from '../../components/navigation/useNavigation';
import {PhotoImage} from '../../components/photos/PhotoImage';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {useAppSelector} from '../../store/hooks';
import {selectCruisePhotos} from '../../store/photos';
import {messages} from './messages';

const MAX_THUMBNAIL_COUNT = 9;

export const PhotoGrid = ({cruiseId}: {cruiseId: string}) => {
  const {formatMessage} = useIntl();
  const {openScreen} = useNavigation();
  const photos = useAppSelector(state => selectCruisePhotos(state, cruiseId));
  const hiddenCount = photos.length - MAX_THUMBNAIL_COUNT;
  return (
    photos.length > 0 && (
      <View style={styles.grid}>
        {photos.slice(0, MAX_THUMBNAIL_COUNT).map(({id}, index) => (
          <Touchable
            key={id}
            aria-label={formatMessage(messages.photo, {
              number: index + 1,
              count: photos.length,
            })}
            style={styles.cell}
            onPress={() => openScreen('PhotoViewer', {cruiseId, index})}>
            <View style={styles.thumbnail}>
              <PhotoImage photoId={id} resizeMode="cover" />
              {hiddenCount > 0 && index === MAX_THUMBNAIL_COUNT - 1 && (
                <View style={styles.scrim}>
                  <Text variant="figure" color="onImage">
                    {`+${hiddenCount}`}
                  </Text>
                </View>
              )}
            </View>
          </Touchable>
        ))}
      </View>
    )
  );
};

const styles = StyleSheet.create({
  grid: {
    padding: 10,
    marginBottom: -18,
    flexDirection: 'row',
    flexWrap: 'wrap',
  },
  cell: {width: '33.33%', padding: 4},
  thumbnail: {aspectRatio: 1.3, borderRadius: 12, overflow: 'hidden'},
  scrim: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: 'rgba(7, 19, 31, 0.6)',
  },
});
