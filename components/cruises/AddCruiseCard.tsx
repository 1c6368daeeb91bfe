import CirclePlus from 'lucide-react-native/icons/circle-plus';
import {useIntl} from 'react-intl';
import {StyleSheet} from 'react-native';
import {useNavigation} from '../navigation/useNavigation';
import {Text} from '../Text';
import {HeroCard} from './HeroCard';
import {HeroLine} from './HeroLine';
import {cruiseMessages} from './messages';

/** Shown instead of a countdown when no cruise is upcoming. */
export const AddCruiseCard = () => {
  const {formatMessage} = useIntl();
  const {openScreen} = useNavigation();
  return (
    <HeroCard
      onPress={() => openScreen('CruiseEditor')}
      footer={
        <HeroLine
          icon={CirclePlus}
          text={formatMessage(cruiseMessages.addAction)}
        />
      }>
      <Text
        variant="screenTitle"
        color="onImage"
        maxFontSizeMultiplier={1.3}
        style={styles.title}>
        {formatMessage(cruiseMessages.addTitle)}
      </Text>
    </HeroCard>
  );
};

const styles = StyleSheet.create({title: {maxWidth: 200, marginTop: 4}});
