import {useIntl} from 'react-intl';
import {createCsvFiles, createJsonFile} from '../../helpers/logbookExport';
import {selectAllChecklistItems} from '../../store/checklistItems';
import {selectChecklists} from '../../store/checklists';
import {selectCruises} from '../../store/cruises';
import {useAppStore} from '../../store/hooks';
import {selectPortsById} from '../../store/ports';
import {useDialogs} from '../useDialogs';
import {sharingMessages as messages} from './messages';
import {useShare} from './useShare';

/** Asks for a format, and hands the logbook and checklists to the share sheet. */
export const useExport = () => {
  const {formatMessage} = useIntl();
  const {requestChoice} = useDialogs();
  const store = useAppStore();
  const share = useShare();
  const label = formatMessage(messages.export);

  const requestExport = async (): Promise<void> => {
    const format = await requestChoice({
      title: label,
      message: formatMessage(messages.exportBody),
      buttons: [
        {choice: 'json', label: formatMessage(messages.json)},
        {choice: 'csv', label: formatMessage(messages.csv)},
      ],
    });
    if (format === null) {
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
