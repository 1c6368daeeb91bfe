import {useIntl} from 'react-intl';
import {createCsvFiles, createJsonFile} from '../../helpers/logbookExport';
import {useServices} from '../../services/useServices';
import {selectAllChecklistItems} from '../../store/checklistItems';
import {selectChecklists} from '../../store/checklists';
import {selectCruises} from '../../store/cruises';
import {useAppStore} from '../../store/hooks';
import {selectPortsById} from '../../store/ports';
import {commonMessages} from '../messages';
import {sharingMessages as messages} from './messages';
import {useShare} from './useShare';

/** Asks for a format, and hands the logbook and checklists to the share sheet. */
export const useExport = () => {
  const {formatMessage} = useIntl();
  const {dialogs} = useServices();
  const store = useAppStore();
  const share = useShare();
  const label = formatMessage(messages.export);

  const requestExport = async (): Promise<void> => {
    const format = await dialogs.showDialog({
      title: label,
      message: formatMessage(messages.exportBody),
      buttons: [
        {
          choice: 'cancel',
          label: formatMessage(commonMessages.cancel),
          style: 'cancel',
        },
        {choice: 'json', label: formatMessage(messages.json)},
        {choice: 'csv', label: formatMessage(messages.csv)},
      ],
    });
    if (format !== 'json' && format !== 'csv') {
      return;
    }
    const state = store.getState();
    const logbook = {
      cruises: selectCruises(state),
      checklists: selectChecklists(state),
      items: selectAllChecklistItems(state),
      portsById: selectPortsById(state),
    };
    await share(sharing =>
      sharing.shareFiles(
        format === 'json' ? [createJsonFile(logbook)] : createCsvFiles(logbook),
      ),
    );
  };
  return {label, requestExport};
};
