import ListChecks from 'lucide-react-native/icons/list-checks';
import {useIntl} from 'react-intl';
import {View} from 'react-native';
import {selectCruiseProgress} from '../../store/checklistProgress';
import type {Cruise} from '../../store/cruises';
import {useAppSelector} from '../../store/hooks';
import {checklistMessages} from '../checklists/messages';
import {useNavigation} from '../navigation/useNavigation';
import {CountdownCard} from './CountdownCard';
import {HeroLine} from './HeroLine';
import {cruiseMessages} from './messages';
import {OnBoardLines} from './OnBoardLines';
import {useCountdown} from './useCountdown';

const ChecklistCount = ({cruiseId}: {cruiseId: string}) => {
  const {formatMessage} = useIntl();
  const counts = useAppSelector(state => selectCruiseProgress(state, cruiseId));
  return (
    counts.totalCount > 0 && (
      <View
        role="img"
        aria-label={formatMessage(cruiseMessages.checklistProgress, counts)}>
        <HeroLine
          icon={ListChecks}
          text={formatMessage(checklistMessages.progress, counts)}
        />
      </View>
    )
  );
};

/** The countdown with checklist progress and, on board, the ship's live state. Opens the cruise. */
export const NextCruiseCard = ({cruise}: {cruise: Cruise}) => {
  const {formatMessage} = useIntl();
  const {openScreen} = useNavigation();
  const {phase} = useCountdown(cruise).countdown;
  const isOnBoard = phase === 'today' || phase === 'during';
  return (
    <CountdownCard
      cruise={cruise}
      overline={formatMessage(cruiseMessages.overline, {
        phase,
        shipName: cruise.shipName,
      })}
      trailing={phase !== 'after' && <ChecklistCount cruiseId={cruise.id} />}
      onPress={() => openScreen('CruiseDetail', {cruiseId: cruise.id})}>
      {isOnBoard && cruise.shipId !== null && (
        <OnBoardLines shipId={cruise.shipId} />
      )}
    </CountdownCard>
  );
};
