import { array, lazy, mixed } from 'yup';
import {
  clientSchema,
  propertySchema,
} from '../../../../backend/domain/clientSchemas';

export const NO_LOCATION = { lat: null, lng: null, placeId: null };

export const createPropertyRow = id => ({
  id,
  isSaved: false,
  address: '',
  ...NO_LOCATION,
});

const convertToPropertyRow = ({ id, address, lat, lng, placeId }) => ({
  id,
  isSaved: true,
  address,
  lat,
  lng,
  placeId,
});

export const isUnusedRow = row => !row.isSaved && row.address.trim() === '';

/** `client` is undefined for a new one; `newPropertyId` adds a blank property row. */
export const getInitialValues = ({
  client,
  properties,
  newPropertyId,
  initialName = '',
}) => ({
  name: client?.name ?? initialName,
  email: client?.email ?? '',
  phone: client?.phone ?? '',
  billingAddress: client?.billingAddress ?? '',
  notes: client?.notes ?? '',
  isTaxExempt: client?.isTaxExempt ?? false,
  properties: [
    ...properties.map(convertToPropertyRow),
    ...(newPropertyId ? [createPropertyRow(newPropertyId)] : []),
  ],
});

/** An unused property row is valid unless its id is `requiredPropertyId`. */
export const createFormSchema = requiredPropertyId =>
  clientSchema.shape({
    properties: array(
      lazy(row =>
        isUnusedRow(row) && row.id !== requiredPropertyId
          ? mixed()
          : propertySchema,
      ),
    ),
  });

export const hasLocationChanged = (row, base) =>
  base?.lat !== row.lat || base?.lng !== row.lng;

/** Returns the fields to save for `row`, or null when it equals the `base` record. */
export const getPropertyChanges = ({ isSaved, ...fields }, base) => {
  if (hasLocationChanged(fields, base)) {
    return { ...fields, boundary: null, boundarySource: null };
  }
  return base.address === fields.address ? null : fields;
};
