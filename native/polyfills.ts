import 'react-native-get-random-values';
import '../i18n/polyfills';
