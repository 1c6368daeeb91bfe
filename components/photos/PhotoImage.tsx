import CloudDownload from 'lucide-react-native/icons/cloud-download';
import {Image, StyleSheet, View} from 'react-native';
import {useAppSelector} from '../../store/hooks';
import {selectPhotoUri} from '../../store/photoFiles';
import {useTheme} from '../../theme/useTheme';

interface Props {
  photoId: string;
  resizeMode: 'cover' | 'contain';
}

/** Fills its parent with the photo, or with a cloud icon until the file has been downloaded. */
export const PhotoImage = ({photoId, resizeMode}: Props) => {
  const {colors} = useTheme();
  const uri = useAppSelector(state => selectPhotoUri(state, photoId));
  return uri ? (
    <Image
      accessibilityIgnoresInvertColors
      testID="photo-image"
      source={{uri}}
      resizeMode={resizeMode}
      style={styles.fill}
    />
  ) : (
    <View style={[styles.fill, {backgroundColor: colors.fill}]}>
      <CloudDownload size={24} color={colors.textMuted} />
    </View>
  );
};

const styles = StyleSheet.create({
  fill: {flex: 1, alignItems: 'center', justifyContent: 'center'},
});
