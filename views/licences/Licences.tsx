import {FlashList} from '@shopify/flash-list';
import {useState} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet} from 'react-native';
import licences from '../../assets/licences.json';
import {CardSegment} from '../../components/Card';
import {ListRow} from '../../components/ListRow';
import {useTopBar} from '../../components/navigation/useTopBar';
import {Screen} from '../../components/Screen';
import {Text} from '../../components/Text';
import {SCREEN_MARGIN} from '../../theme/theme';
import {messages} from './messages';

export const Licences = () => {
  const {formatMessage} = useIntl();
  const [expandedName, setExpandedName] = useState<string | null>(null);
  useTopBar({title: formatMessage(messages.title)});
  return (
    <Screen>
      <FlashList
        data={licences}
        extraData={expandedName}
        keyExtractor={licence => licence.name}
        contentContainerStyle={styles.list}
        ListHeaderComponent={
          <Text color="textMuted" style={styles.introduction}>
            {formatMessage(messages.introduction)}
          </Text>
        }
        renderItem={({item: {name, identifier, text}, index}) => {
          const isExpanded = name === expandedName;
          return (
            <CardSegment
              isFirst={index === 0}
              isLast={index === licences.length - 1}>
              <ListRow
                title={name}
                subtitle={identifier}
                hasChevron={!!text && !isExpanded}
                aria-expanded={isExpanded}
                onPress={
                  text
                    ? () => setExpandedName(isExpanded ? null : name)
                    : undefined
                }
              />
              {isExpanded && (
                <Text variant="caption" color="textMuted" style={styles.text}>
                  {text}
                </Text>
              )}
            </CardSegment>
          );
        }}
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  list: {padding: SCREEN_MARGIN, paddingTop: 4},
  introduction: {paddingHorizontal: 4, paddingBottom: 12},
  text: {paddingHorizontal: 14, paddingBottom: 14},
});
