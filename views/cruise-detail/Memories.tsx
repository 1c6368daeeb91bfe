import {useState} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet} from 'react-native';
import {Card} from '../../components/Card';
import {useNavigation} from '../../components/navigation/useNavigation';
import {Section} from '../../components/Section';
import {Text} from '../../components/Text';
import {showToast} from '../../components/toast/toast';
import {Touchable} from '../../components/Touchable';
import type {Cruise} from '../../store/cruises';
import {useAppDispatch} from '../../store/hooks';
import {addPhotosFromLibrary} from '../../store/photoTransfers';
import {MIN_TOUCH_SIZE} from '../../theme/theme';
import {messages} from './messages';
import {PhotoGrid} from './PhotoGrid';

export const Memories = ({cruise}: {cruise: Cruise}) => {
  const {formatMessage} = useIntl();
  const {openScreen} = useNavigation();
  const dispatch = useAppDispatch();
  const [isPicking, setIsPicking] = useState(false);

  const addPhotos = async () => {
    setIsPicking(true);
    try {
      await dispatch(addPhotosFromLibrary(cruise.id));
    } catch {
      showToast({text: formatMessage(messages.photoFailed)});
    }
    setIsPicking(false);
  };

  return (
    <Section
      title={formatMessage(messages.memories)}
      action={{
        label: formatMessage(messages.addPhoto),
        isLoading: isPicking,
        onPress: addPhotos,
      }}>
      <Card>
        <PhotoGrid cruiseId={cruise.id} />
        <Touchable
          style={styles.notes}
          onPress={() => openScreen('CruiseEditor', {cruiseId: cruise.id})}>
          <Text color={cruise.memories ? 'text' : 'textMuted'}>
            {cruise.memories || formatMessage(messages.writeMemories)}
          </Text>
        </Touchable>
      </Card>
    </Section>
  );
};

const styles = StyleSheet.create({
  notes: {minHeight: MIN_TOUCH_SIZE, padding: 14},
});
