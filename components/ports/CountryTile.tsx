import {useTheme} from '../../theme/useTheme';
import {Tile} from '../IconTile';
import {Text} from '../Text';

export const CountryTile = ({countryCode}: {countryCode: string}) => (
  <Tile backgroundColor={useTheme().colors.fill}>
    <Text
      aria-hidden
      variant="label"
      color="textMuted"
      maxFontSizeMultiplier={1.5}>
      {countryCode}
    </Text>
  </Tile>
);
