import { waitFor } from '@testing-library/react-native';

/** Waits until the fake server's records of `type` match, in order. */
export const expectServerRecords = (server, type, expectedRecords) =>
  waitFor(() => expect(server.getRecords(type)).toMatchObject(expectedRecords));
