import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {Card} from '../../components/Card';
import {TEMPLATES} from '../../components/checklists/templates';
import {useChecklistProgress} from '../../components/checklists/useChecklistProgress';
import {formatCountdown} from '../../components/cruises/countdownText';
import {cruiseMessages} from '../../components/cruises/messages';
import {useCountdown} from '../../components/cruises/useCountdown';
import {IconTile} from '../../components/IconTile';
import {ProgressBar} from '../../components/ProgressBar';
import {Text} from '../../components/Text';
import {formatDate} from '../../helpers/dateFormat';
import {joinDetails} from '../../helpers/joinDetails';
import type {Checklist} from '../../store/checklists';
import {selectCruiseById, type Cruise} from '../../store/cruises';
import {useAppSelector} from '../../store/hooks';
import {messages} from './messages';

const CruiseCaption = ({cruise}: {cruise: Cruise}) => {
  const intl = useIntl();
  const {countdown} = useCountdown(cruise);
  const formatTiming = () => {
    switch (countdown.phase) {
      case 'before':
        return intl.formatMessage(cruiseMessages.daysToGo, countdown);
      case 'after':
        return formatDate(cruise.departDate, 'monthYear');
      default:
        return formatCountdown(intl, countdown);
    }
  };
  return joinDetails([cruise.shipName, formatTiming()]);
};

export const ProgressCard = ({list}: {list: Checklist}) => {
  const {formatMessage} = useIntl();
  const {counts, fraction, label} = useChecklistProgress(list);
  const cruise = useAppSelector(state =>
    list.cruiseId ? selectCruiseById(state, list.cruiseId) : undefined,
  );
  return (
    <Card isPadded style={styles.card}>
      <View style={styles.row}>
        <View accessible style={styles.texts}>
          <Text variant="cardTitle">
            {formatMessage(messages.progress, {
              ...counts,
              template: list.template,
            })}
          </Text>
          <Text variant="caption" color="textMuted">
            {cruise ? (
              <CruiseCaption cruise={cruise} />
            ) : (
              formatMessage(messages.remaining, {
                count: counts.totalCount - counts.doneCount,
              })
            )}
          </Text>
        </View>
        <IconTile
          icon={TEMPLATES[list.template].icon}
          color={fraction === 1 ? 'success' : 'primary'}
        />
      </View>
      <ProgressBar fraction={fraction} label={label} />
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {gap: 9},
  row: {flexDirection: 'row', alignItems: 'center', gap: 12},
  texts: {flex: 1},
});
