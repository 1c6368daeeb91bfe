import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Trash from 'lucide-react-native/icons/trash';
import X from 'lucide-react-native/icons/x';
import {useEffect, useState} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {
  Directions,
  Gesture,
  GestureDetector,
} from 'react-native-gesture-handler';
import {IconButton} from '../../components/IconButton';
import {commonMessages} from '../../components/messages';
import {useNavigation} from '../../components/navigation/useNavigation';
import {PhotoImage} from '../../components/photos/PhotoImage';
import {Screen} from '../../components/Screen';
import {Text} from '../../components/Text';
import type {RouteParams} from '../../services/routes';
import {useAppSelector} from '../../store/hooks';
import {selectPhotoUri} from '../../store/photoFiles';
import {selectCruisePhotos} from '../../store/photos';
import {selectUploadResult} from '../../store/photoUploads';
import {themes} from '../../theme/theme';
import {ThemeContext} from '../../theme/useTheme';
import {messages} from './messages';
import {useDeletePhoto} from './useDeletePhoto';

const BackupStatus = ({photoId}: {photoId: string}) => {
  const status = useAppSelector(state =>
    selectPhotoUri(state, photoId)
      ? selectUploadResult(state, photoId)
      : 'missing',
  );
  return (
    <Text
      variant="caption"
      color="textMuted"
      align="center"
      style={styles.fill}>
      {useIntl().formatMessage(messages.status, {status: status ?? 'waiting'})}
    </Text>
  );
};

const createFling = (direction: Directions, onFling: () => void) =>
  Gesture.Fling().direction(direction).runOnJS(true).onStart(onFling);

export const PhotoViewer = (params: RouteParams['PhotoViewer']) => {
  const {formatMessage} = useIntl();
  const {closeScreen} = useNavigation();
  const requestDeletion = useDeletePhoto();
  const photos = useAppSelector(state =>
    selectCruisePhotos(state, params.cruiseId),
  );
  const [requestedIndex, setRequestedIndex] = useState(params.index);
  const index = Math.max(0, Math.min(requestedIndex, photos.length - 1));
  const photo = photos[index];

  useEffect(() => {
    if (!photo) {
      closeScreen();
    }
  }, [photo, closeScreen]);
  if (!photo) {
    return null;
  }

  const showPrevious = () => setRequestedIndex(index - 1);
  const showNext = () => setRequestedIndex(index + 1);
  return (
    <ThemeContext value={themes.dark}>
      <View style={styles.backdrop}>
        <Screen>
          <View style={styles.bar}>
            <IconButton
              icon={X}
              color="text"
              label={formatMessage(commonMessages.close)}
              onPress={closeScreen}
            />
            <Text variant="bodyStrong" align="center" style={styles.fill}>
              {formatMessage(messages.position, {
                number: index + 1,
                count: photos.length,
              })}
            </Text>
            <IconButton
              icon={Trash}
              color="text"
              label={formatMessage(messages.deletePhoto)}
              onPress={() => requestDeletion(photo)}
            />
          </View>
          <GestureDetector
            gesture={Gesture.Race(
              createFling(Directions.LEFT, showNext),
              createFling(Directions.RIGHT, showPrevious),
            )}>
            <View style={styles.fill}>
              <PhotoImage photoId={photo.id} resizeMode="contain" />
            </View>
          </GestureDetector>
          <View style={styles.bar}>
            <IconButton
              icon={ChevronLeft}
              color="text"
              label={formatMessage(messages.previous)}
              disabled={index === 0}
              onPress={showPrevious}
            />
            <BackupStatus photoId={photo.id} />
            <IconButton
              icon={ChevronRight}
              color="text"
              label={formatMessage(messages.next)}
              disabled={index === photos.length - 1}
              onPress={showNext}
            />
          </View>
        </Screen>
      </View>
    </ThemeContext>
  );
};

const styles = StyleSheet.create({
  backdrop: {flex: 1, backgroundColor: '#000000'},
  bar: {padding: 8, flexDirection: 'row', alignItems: 'center'},
  fill: {flex: 1},
});
