import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import {useIntl} from 'react-intl';
import {Card} from '../../components/Card';
import {IconTile} from '../../components/IconTile';
import {ListRow} from '../../components/ListRow';
import {useShare} from '../../components/sharing/useShare';
import {createCalendarFile} from '../../helpers/calendarExport';
import type {Cruise} from '../../store/cruises';
import {useAppSelector} from '../../store/hooks';
import {selectPortsById} from '../../store/ports';
import {messages} from './messages';

export const CalendarRow = ({cruise}: {cruise: Cruise}) => {
  const {formatMessage} = useIntl();
  const share = useShare();
  const portsById = useAppSelector(selectPortsById);
  return (
    <Card>
      <ListRow
        hasChevron
        leading={<IconTile icon={CalendarPlus} />}
        title={formatMessage(messages.addToCalendar)}
        onPress={() =>
          share(sharing =>
            sharing.shareFiles([createCalendarFile(cruise, portsById)]),
          )
        }
      />
    </Card>
  );
};
