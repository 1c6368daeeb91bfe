import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import {useIntl} from 'react-intl';
import {AddCruiseCard} from '../../components/cruises/AddCruiseCard';
import {cruiseMessages} from '../../components/cruises/messages';
import {NextCruiseCard} from '../../components/cruises/NextCruiseCard';
import {useCountdown} from '../../components/cruises/useCountdown';
import {useSplitCruises} from '../../components/cruises/useSplitCruises';
import {useNavigation} from '../../components/navigation/useNavigation';
import {hasJustEnded} from '../../helpers/countdown';
import type {Cruise} from '../../store/cruises';
import {ActionCard} from './ActionCard';
import {messages} from './messages';

const AfterLastCruise = ({cruise}: {cruise: Cruise}) => {
  const {formatMessage} = useIntl();
  const {openScreen} = useNavigation();
  const {today} = useCountdown(cruise);
  if (!hasJustEnded(cruise, today)) {
    return <AddCruiseCard />;
  }
  return (
    <>
      <NextCruiseCard cruise={cruise} />
      <ActionCard
        icon={CalendarPlus}
        title={formatMessage(cruiseMessages.addTitle)}
        subtitle={formatMessage(messages.addCruiseBody)}
        onPress={() => openScreen('CruiseEditor')}
      />
    </>
  );
};

export const CountdownSection = () => {
  const {
    upcoming: [nextCruise],
    past: [lastCruise],
  } = useSplitCruises();
  if (nextCruise) {
    return <NextCruiseCard cruise={nextCruise} />;
  }
  return lastCruise ? (
    <AfterLastCruise cruise={lastCruise} />
  ) : (
    <AddCruiseCard />
  );
};
