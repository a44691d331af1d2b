// Installs crypto.getRandomValues, which uuid requires and Hermes lacks.
import 'react-native-get-random-values';
import { v4 as createUuid } from 'uuid';

export const createId = () => createUuid();
