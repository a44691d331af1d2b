import { createContext } from 'react';

export const ConfirmationContext = createContext(null);
