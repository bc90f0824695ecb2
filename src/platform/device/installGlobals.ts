import { install } from 'react-native-quick-crypto';

// nanoid needs the global `crypto`. An entry point imports this module before any other.
install();
