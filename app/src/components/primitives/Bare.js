// For what is redrawn many times a second. A phone's own View and Text are already bare.
export { View as BareView } from 'react-native';
export { Text as BareText } from './Text';
