import Globe from 'lucide-react-native/icons/globe';
import type {ReactNode} from 'react';
import {useIntl} from 'react-intl';
import type {Ship} from '../../api/generated';
import {IconTile} from '../../components/IconTile';
import {ListRow} from '../../components/ListRow';
import {RadioMark} from '../../components/RadioMark';
import {ShipTile} from '../../components/ships/ShipIcon';
import {getLineColorName} from '../../helpers/lineColors';
import {filterByLines, listLines, toggleLine} from './lineFilter';
import {ListSheet} from './ListSheet';
import {messages} from './messages';

interface RowProps {
  title: string;
  shipCount: number;
  icon: ReactNode;
  isChecked: boolean;
  onPress: () => void;
}

const LineRow = ({title, shipCount, icon, isChecked, onPress}: RowProps) => {
  const {formatMessage} = useIntl();
  return (
    <ListRow
      role="checkbox"
      aria-checked={isChecked}
      leading={icon}
      title={title}
      subtitle={formatMessage(messages.shipCount, {shipCount})}
      mark={<RadioMark isSelected={isChecked} />}
      onPress={onPress}
    />
  );
};

interface Props {
  ships: Ship[];
  selectedLines: string[];
  collapsedHeight: number;
  onChange: (lines: string[]) => void;
  onClose: () => void;
}

export const LineFilterSheet = ({
  ships,
  selectedLines,
  onChange,
  ...sheetProps
}: Props) => {
  const {formatMessage} = useIntl();
  const shownCount = filterByLines(ships, selectedLines).length;
  return (
    <ListSheet
      title={formatMessage(messages.filterTitle)}
      subtitle={formatMessage(messages.filterSubtitle, {shipCount: shownCount})}
      {...sheetProps}>
      <LineRow
        title={formatMessage(messages.allLines)}
        shipCount={ships.length}
        icon={<IconTile icon={Globe} />}
        isChecked={selectedLines.length === 0}
        onPress={() => onChange([])}
      />
      {listLines(ships).map(({line, shipCount}) => (
        <LineRow
          key={line}
          title={line}
          shipCount={shipCount}
          icon={<ShipTile colorName={getLineColorName(line)} />}
          isChecked={selectedLines.includes(line)}
          onPress={() => onChange(toggleLine(selectedLines, line))}
        />
      ))}
    </ListSheet>
  );
};
