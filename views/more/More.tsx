import Compass from 'lucide-react-native/icons/compass';
import Info from 'lucide-react-native/icons/info';
import KeyRound from 'lucide-react-native/icons/key-round';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Ruler from 'lucide-react-native/icons/ruler';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Star from 'lucide-react-native/icons/star';
import {useIntl} from 'react-intl';
import {DeleteAllDataRow} from '../../components/account/DeleteAllDataRow';
import {SyncStatusRow} from '../../components/account/SyncStatusRow';
import {ListCard} from '../../components/Card';
import {Field} from '../../components/forms/Field';
import {NotificationsRow} from '../../components/notifications/NotificationsRow';
import {Screen, ScreenTitle, ScrollContent} from '../../components/Screen';
import {ScreenLinkRow} from '../../components/ScreenLinkRow';
import {ExportRow} from '../../components/sharing/ExportRow';
import {ManageSubscriptionRow} from '../../components/subscription/ManageSubscriptionRow';
import {AppearanceField} from './AppearanceField';
import {messages} from './messages';

export const More = () => {
  const {formatMessage} = useIntl();
  return (
    <Screen>
      <ScreenTitle title={formatMessage(messages.title)} />
      <ScrollContent>
        <AppearanceField />
        <ListCard>
          <ScreenLinkRow
            title={formatMessage(messages.quoteRequest)}
            icon={Compass}
            color="accent"
            route={['QuoteRequest']}
          />
          <ScreenLinkRow
            title={formatMessage(messages.favourites)}
            icon={Star}
            route={['Favourites']}
          />
          <ScreenLinkRow
            title={formatMessage(messages.checklists)}
            icon={ListChecks}
            route={['Checklists']}
          />
          <ScreenLinkRow
            title={formatMessage(messages.widget)}
            icon={LayoutGrid}
            route={['WidgetSettings']}
          />
        </ListCard>
        <ListCard>
          <NotificationsRow />
          <ManageSubscriptionRow />
          <ScreenLinkRow
            title={formatMessage(messages.units)}
            icon={Ruler}
            route={['Units']}
          />
          <ScreenLinkRow
            title={formatMessage(messages.about)}
            icon={Info}
            route={['About']}
          />
        </ListCard>
        <Field label={formatMessage(messages.yourData)}>
          <ListCard>
            <SyncStatusRow />
            <ScreenLinkRow
              title={formatMessage(messages.linkDevice)}
              icon={Smartphone}
              route={['LinkDevice']}
            />
            <ScreenLinkRow
              title={formatMessage(messages.recoveryCode)}
              icon={KeyRound}
              route={['RecoveryCode']}
            />
            <ExportRow />
          </ListCard>
        </Field>
        <ListCard>
          <DeleteAllDataRow />
        </ListCard>
      </ScrollContent>
    </Screen>
  );
};
