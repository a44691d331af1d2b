import { useState } from 'react';
import useForm from '../../../hooks/useForm';
import { usePlatform } from '../../../platform/PlatformContext';
import { useActions, useChildRecords, useRecord } from '../../../store';
import {
  createFormSchema,
  getInitialValues,
  getPropertyChanges,
  isUnusedRow,
} from './clientFormValues';

/** Calls `onSaved({ clientId, propertyId })`, where `propertyId` is the blank row that the form opened with. */
const useClientForm = ({
  clientId: existingClientId,
  initialName,
  isAddingProperty,
  isPropertyRequired,
  onSaved,
}) => {
  const { createId } = usePlatform();
  const { saveRecord, deleteRecord } = useActions();
  const [clientId] = useState(() => existingClientId ?? createId());
  const client = useRecord('clients', clientId);
  const properties = useChildRecords('properties', { clientId });

  // The records as copied into the form, against which a teammate's edit is merged.
  const [base] = useState(() => ({
    client,
    properties,
    newPropertyId:
      isAddingProperty || properties.length === 0 ? createId() : undefined,
  }));
  const requiredPropertyId = isPropertyRequired
    ? base.newPropertyId
    : undefined;

  const saveProperty = async row => {
    const baseProperty = base.properties.find(
      property => property.id === row.id,
    );
    const changes = getPropertyChanges(row, baseProperty);
    if (changes) {
      await saveRecord(
        'properties',
        { ...changes, clientId },
        { base: baseProperty },
      );
    }
  };

  const saveClient = async ({ properties: rows, ...clientFields }) => {
    const removedProperties = base.properties.filter(
      property => !rows.some(row => row.id === property.id),
    );
    await saveRecord(
      'clients',
      { id: clientId, ...clientFields },
      { base: base.client },
    );
    await Promise.all(rows.filter(row => !isUnusedRow(row)).map(saveProperty));
    await Promise.all(
      removedProperties.map(property =>
        deleteRecord('properties', property.id),
      ),
    );
    onSaved({ clientId, propertyId: base.newPropertyId });
  };

  const form = useForm({
    initialValues: getInitialValues({ ...base, initialName }),
    schema: createFormSchema(requiredPropertyId),
    onSubmit: saveClient,
  });

  return { form, newPropertyId: base.newPropertyId, requiredPropertyId };
};

export default useClientForm;
