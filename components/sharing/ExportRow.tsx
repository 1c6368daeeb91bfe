import Download from 'lucide-react-native/icons/download';
import {IconTile} from '../IconTile';
import {ListRow} from '../ListRow';
import {useExport} from './useExport';

export const ExportRow = () => {
  const {label, requestExport} = useExport();
  return (
    <ListRow
      hasChevron
      leading={<IconTile icon={Download} />}
      title={label}
      onPress={requestExport}
    />
  );
};
