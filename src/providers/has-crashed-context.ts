import { createContext } from 'react';

/** Whether the error boundary has caught a render error since the app was launched. */
export const HasCrashedContext = createContext(false);
