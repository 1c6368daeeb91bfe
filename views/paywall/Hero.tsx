import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {OceanScene} from '../../components/OceanScene';
import {Text} from '../../components/Text';
import {messages} from './messages';

export const Hero = () => {
  const {formatMessage} = useIntl();
  return (
    <View style={styles.hero}>
      <OceanScene layout="centred" />
      <View style={styles.texts}>
        <Text variant="overline" color="onImage">
          {formatMessage(messages.appName)}
        </Text>
        <Text
          role="heading"
          variant="screenTitle"
          color="onImage"
          maxFontSizeMultiplier={1.3}>
          {formatMessage(messages.headline)}
        </Text>
      </View>
      <View style={styles.shipClearance} />
    </View>
  );
};

const styles = StyleSheet.create({
  // Takes the height that the offer leaves free.
  hero: {flexGrow: 1},
  texts: {paddingHorizontal: 24, paddingTop: 12, gap: 4},
  shipClearance: {width: '100%', aspectRatio: 2.3},
});
