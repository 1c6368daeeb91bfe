import {useIntl} from 'react-intl';
import type {Ship} from '../../api/generated';
import {Button} from '../../components/Button';
import {FigureRow} from '../../components/Figure';
import {useShipVoyage} from '../../components/ships/useShipVoyage';
import {messages} from './messages';
import {ArrivalFigure, HeadingFigure, SpeedFigure} from './ShipFigures';

/** The content of the map's ship sheet while it is collapsed. */
export const ShipPreview = ({
  ship,
  onExpand,
}: {
  ship: Ship;
  onExpand: () => void;
}) => {
  const {formatMessage} = useIntl();
  const {leg} = useShipVoyage(ship);
  return (
    <>
      <FigureRow>
        <SpeedFigure ship={ship} />
        <HeadingFigure ship={ship} />
        <ArrivalFigure leg={leg} />
      </FigureRow>
      <Button label={formatMessage(messages.viewShip)} onPress={onExpand} />
    </>
  );
};
