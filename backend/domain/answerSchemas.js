import { object } from 'yup';
import { createOptionalTextSchema, createTextSchema } from './fieldSchemas.js';

export const acceptanceSchema = object({
  acceptedName: createTextSchema(200).required('Type your name to accept.'),
});

export const declineSchema = object({
  declineReason: createOptionalTextSchema(2_000),
});
