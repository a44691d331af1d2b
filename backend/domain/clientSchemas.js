import { object } from 'yup';
import {
  createOptionalTextSchema,
  createTextSchema,
  optionalEmailSchema,
} from './fieldSchemas.js';

export const clientSchema = object({
  name: createTextSchema(200).required('Enter a name.'),
  email: optionalEmailSchema,
  phone: createOptionalTextSchema(50),
  billingAddress: createOptionalTextSchema(500),
  notes: createTextSchema(20_000),
});

export const propertySchema = object({
  address: createTextSchema(500).required('Enter an address.'),
});

export const measurementSchema = object({
  label: createTextSchema(60).required('Enter a label.'),
  name: createOptionalTextSchema(100),
});

export const activitySchema = object({
  text: createTextSchema(20_000).required('Enter a note.'),
});
