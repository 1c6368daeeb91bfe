import {useIntl, type MessageDescriptor} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {commonMessages} from '../../components/messages';
import {useNavigation} from '../../components/navigation/useNavigation';
import {useTopBar} from '../../components/navigation/useTopBar';
import {Screen, ScrollContent} from '../../components/Screen';
import {Text} from '../../components/Text';
import {SCREEN_MARGIN} from '../../theme/theme';

interface LegalText {
  title: MessageDescriptor;
  summary: MessageDescriptor;
  sections: Record<'heading' | 'body', MessageDescriptor>[];
}

export const LegalDocument = ({title, summary, sections}: LegalText) => {
  const {formatMessage} = useIntl();
  const {closeScreen} = useNavigation();
  useTopBar({
    title: formatMessage(title),
    leftButton: {
      label: formatMessage(commonMessages.close),
      onPress: closeScreen,
    },
  });
  return (
    <Screen>
      <ScrollContent contentContainerStyle={styles.content}>
        <Text variant="cardTitle">{formatMessage(summary)}</Text>
        {sections.map(({heading, body}) => (
          <View key={heading.id} style={styles.section}>
            <Text role="heading" variant="section">
              {formatMessage(heading)}
            </Text>
            <Text>{formatMessage(body)}</Text>
          </View>
        ))}
      </ScrollContent>
    </Screen>
  );
};

const styles = StyleSheet.create({
  content: {paddingHorizontal: SCREEN_MARGIN + 4, paddingTop: 12, gap: 22},
  section: {gap: 6},
});
