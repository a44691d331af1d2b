import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { priceDraft } from '../../../../backend/domain/pricing';
import useConfirmation from '../../../hooks/useConfirmation';
import useToast from '../../../hooks/useToast';
import { usePlatform } from '../../../platform/PlatformContext';
import {
  useActions,
  useCompany,
  useMeasurements,
  useRecord,
} from '../../../store';
import { DOCUMENT_TYPES } from '../documentTypes';

/**
 * Edits the draft `id`, or a new one for `clientId` and `propertyId`. A new
 * draft is stored at its first change, and deleted if it is left without lines.
 * `draft` is undefined once the record has been deleted.
 */
const useDraftEditor = (
  type,
  { id: existingId, clientId, propertyId = null },
) => {
  const navigation = useNavigation();
  const company = useCompany();
  const { createId } = usePlatform();
  const { saveRecord, deleteRecord } = useActions();
  const requestConfirmation = useConfirmation();
  const showToast = useToast();

  const [newId] = useState(createId);
  const id = existingId ?? newId;
  const record = useRecord(type, id);
  const parentIds = record ?? { clientId, propertyId };
  const client = useRecord('clients', parentIds.clientId);
  const { measurements, isLoading } = useMeasurements(parentIds.propertyId);
  const isNew = !existingId;
  // Stays on display while the screen slides away.
  const [deletedDraft, setDeletedDraft] = useState(null);

  const isLeftEmpty = isNew && record?.items.length === 0;
  useEffect(
    () =>
      isLeftEmpty
        ? navigation.addListener('beforeRemove', () => deleteRecord(type, id))
        : undefined,
    [isLeftEmpty, navigation, deleteRecord, type, id],
  );

  const createEmptyDraft = () => ({
    id,
    clientId,
    propertyId,
    status: 'draft',
    ...priceDraft({ items: [] }, { company, client }),
  });

  /** `options.base` is the draft that `fields` were derived from, if not the current one. */
  const saveDraft = (fields, options) =>
    saveRecord(type, { id, ...(!record && parentIds), ...fields }, options);

  const deleteDraft = async () => {
    const isConfirmed = await requestConfirmation({
      title: `Delete this ${DOCUMENT_TYPES[type].draftNoun}?`,
      message:
        'Its items and notes will be deleted. The client and measurements stay.',
      confirmLabel: 'Delete',
    });
    if (isConfirmed) {
      setDeletedDraft(record);
      navigation.goBack();
      await deleteRecord(type, id);
      showToast('Draft deleted');
    }
  };

  return {
    type,
    draft:
      record ??
      deletedDraft ??
      (isNew && client ? createEmptyDraft() : undefined),
    isStored: Boolean(record),
    isLoading,
    client,
    measurements,
    saveDraft,
    deleteDraft,
  };
};

export const formatDraftSubtitle = ({ client, isStored }) =>
  [client?.name, isStored && 'Saved'].filter(Boolean).join(' · ');

export default useDraftEditor;
