import Trash2 from 'lucide-react-native/icons/trash-2';
import {IconTile} from '../IconTile';
import {ListRow} from '../ListRow';
import {useDeleteAllData} from './useDeleteAllData';

export const DeleteAllDataRow = () => {
  const {label, isDeleting, requestDeletion} = useDeleteAllData();
  return (
    <ListRow
      leading={<IconTile icon={Trash2} color="danger" />}
      title={label}
      titleColor="danger"
      disabled={isDeleting}
      onPress={requestDeletion}
    />
  );
};
