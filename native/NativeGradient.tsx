import LinearGradient from 'react-native-linear-gradient';
import type {GradientView} from '../services/gradient';

export const NativeGradient: GradientView = props => (
  <LinearGradient {...props} />
);
